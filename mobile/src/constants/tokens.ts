/** Design tokens. `tailwind.config.js` turns them into class names; nothing else defines a colour. */

export const colors = {
  background: '#F2F2F2',
  surface: '#FFFFFF',
  surfaceMuted: '#ECEDEF',
  surfaceSunken: '#E3E4E6',
  surfaceInverse: '#0B0E12',
  surfaceInverseRaised: '#1A1F29',
  surfaceInverseMuted: '#262C39',
  scrim: '#0B0E1299',

  textPrimary: '#0B0E12',
  textSecondary: '#4A5059',
  textInverse: '#F2F2F2',
  textSecondaryInverse: '#C3C7CD',

  border: '#DDDFE2',
  borderControl: '#7C838C',
  borderInverse: '#FFFFFF24',
  track: '#C9CCD1',

  success: '#2F5D3E',
  successTint: '#E3EDE6',
  successInverse: '#8FB09D',
  successTintInverse: '#1C3526',
  successSurface: '#06120C',

  warning: '#7A4E0E',
  warningTint: '#F6EBD9',
  warningInverse: '#E3B062',
  warningTintInverse: '#3A280C',
  warningSurface: '#100A03',

  danger: '#9E2B27',
  dangerTint: '#F7E3E2',
  dangerInverse: '#F09590',
  dangerTintInverse: '#441615',
  dangerSurface: '#100404',
} as const;

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

interface ToneColors {
  /** Text and icons, on the surface or on `tint`. */
  text: string;
  tint: string;
}

/** State colours for light and dark surfaces. */
export const toneColors: Record<'light' | 'inverse', Record<Tone, ToneColors>> = {
  light: {
    neutral: { text: colors.textSecondary, tint: colors.surfaceSunken },
    success: { text: colors.success, tint: colors.successTint },
    warning: { text: colors.warning, tint: colors.warningTint },
    danger: { text: colors.danger, tint: colors.dangerTint },
  },
  inverse: {
    neutral: { text: colors.textSecondaryInverse, tint: colors.surfaceInverseMuted },
    success: { text: colors.successInverse, tint: colors.successTintInverse },
    warning: { text: colors.warningInverse, tint: colors.warningTintInverse },
    danger: { text: colors.dangerInverse, tint: colors.dangerTintInverse },
  },
};

export const summarySurfaceColors: Record<Tone, string> = {
  neutral: colors.surfaceInverse,
  success: colors.successSurface,
  warning: colors.warningSurface,
  danger: colors.dangerSurface,
};

/** One family for each weight, because Android does not select a loaded font by `fontWeight`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
} as const;

export const typeScale = {
  tab: { fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  secondary: { fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  body: { fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  heading: { fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 29, letterSpacing: -0.7 },
  display: { fontSize: 30, lineHeight: 36, letterSpacing: -1.1 },
  verdict: { fontSize: 44, lineHeight: 52, letterSpacing: -1.6 },
  figure: { fontSize: 72, lineHeight: 80, letterSpacing: -3 },
} as const;

/** The system text size scales text up to this multiplier. */
export const MAX_FONT_SCALE = 1.6;

/** Four tab labels share one bar, and the largest sizes would break a word at 360 points. */
export const MAX_FONT_SCALE_OVERRIDES: Record<string, number> = {
  tab: 1.1,
  heading: 1.4,
  title: 1.25,
  display: 1.1,
  verdict: 1,
  figure: 1.1,
};

/** A search field's placeholder cannot wrap, and shares its line with a button. */
export const MAX_SEARCH_FONT_SCALE = 1.15;

export const sizes = { gutter: 20, target: 48, action: 56, answer: 60, tabBar: 64 } as const;

export const radii = { control: 14, card: 22, sheet: 28 } as const;

export const FLOATING_SHADOW = '0 8px 20px rgba(11, 14, 18, 0.22)';

export const durationsMs = { transition: 220, pulse: 900, toast: 2600 } as const;
