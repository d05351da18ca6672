import { createContext, useContext } from 'react';

import { colors, toneColors, type Tone } from '@/constants/tokens';

export type Surface = 'light' | 'inverse';

/** A foreground colour by meaning; its value depends on the enclosing surface. */
export type ForegroundColor = 'primary' | 'secondary' | Tone;

export const SurfaceContext = createContext<Surface>('light');

export function useSurface(): Surface {
  return useContext(SurfaceContext);
}

export function useForegroundColor(color: ForegroundColor): string {
  const surface = useSurface();
  if (color === 'primary') return surface === 'light' ? colors.textPrimary : colors.textInverse;
  return toneColors[surface][color === 'secondary' ? 'neutral' : color].text;
}

export function getOppositeSurface(surface: Surface): Surface {
  return surface === 'light' ? 'inverse' : 'light';
}
