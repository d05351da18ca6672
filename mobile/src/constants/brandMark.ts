/** A carabiner whose gate is a check mark, in a 48 x 48 view box. The app icons use the same paths. */
export const BRAND_MARK = {
  bodyPath:
    'M32.5 10.5C30.5 6.5 27 4.5 22 4.5c-7.5 0-12.5 5-11.5 12.5l2.5 18c.8 5.5 4.5 8.5 9.5 8.5s8.7-3 9.5-8.5l.5-3.5',
  checkPath: 'M19 22l5.5 5.5L38 14.5',
  stroke: { fill: 'none', strokeWidth: 4.2, strokeLinecap: 'round', strokeLinejoin: 'round' },
} as const;
