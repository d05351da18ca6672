import { getOppositeSurface, useSurface, type Surface } from './surface';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const CLASS_NAMES: Record<Surface, Record<ButtonVariant, string>> = {
  light: {
    primary: 'bg-surfaceInverse',
    secondary: 'border border-borderControl bg-surface',
    danger: 'bg-danger',
    plain: '',
  },
  inverse: {
    primary: 'bg-background',
    secondary: 'border border-borderControl',
    danger: 'bg-danger',
    plain: '',
  },
};

/** Returns a button's background classes, and the surface that its content is drawn on. */
export function useButtonAppearance(variant: ButtonVariant) {
  const surface = useSurface();
  const contentSurfaces: Record<ButtonVariant, Surface> = {
    primary: getOppositeSurface(surface),
    secondary: surface,
    danger: 'inverse',
    plain: surface,
  };
  return { className: CLASS_NAMES[surface][variant], contentSurface: contentSurfaces[variant] };
}
