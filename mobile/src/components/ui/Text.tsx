import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, MAX_FONT_SCALE_OVERRIDES } from '@/constants/tokens';

import { joinClassNames } from './joinClassNames';
import { useForegroundColor, type ForegroundColor } from './surface';

const VARIANT_CLASS_NAMES = {
  figure: 'font-extrabold text-figure',
  verdict: 'font-extrabold text-verdict',
  display: 'font-extrabold text-display',
  title: 'font-extrabold text-title',
  heading: 'font-bold text-heading',
  bodyStrong: 'font-bold text-body',
  body: 'font-regular text-body',
  secondaryStrong: 'font-semibold text-secondary',
  secondary: 'font-regular text-secondary',
  label: 'font-bold text-label uppercase tracking-[0.8px]',
  captionStrong: 'font-bold text-label',
  caption: 'font-medium text-label',
  tab: 'font-semibold text-tab',
};

export type TextVariant = keyof typeof VARIANT_CLASS_NAMES;

const SECONDARY_VARIANTS: readonly TextVariant[] = ['secondary', 'label', 'caption'];

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  /** Defaults to `secondary` for the variants `secondary`, `label` and `caption`. */
  color?: ForegroundColor;
}

export function Text({ variant = 'body', color, className, ...textProps }: TextProps) {
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondary' : 'primary';
  const foregroundColor = useForegroundColor(color ?? defaultColor);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_OVERRIDES[variant] ?? MAX_FONT_SCALE}
      className={joinClassNames(VARIANT_CLASS_NAMES[variant], className)}
      style={{ color: foregroundColor }}
      {...textProps}
    />
  );
}
