import { colors, summarySurfaceColors, toneColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([foreground, background]) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(foregrounds, backgrounds, minimumContrast = MIN_TEXT_CONTRAST) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter((pair) => getContrast(pair) < minimumContrast);
}

const getTexts = (surface) => Object.values(toneColors[surface]).map(({ text }) => text);
const getTints = (surface) => Object.values(toneColors[surface]).map(({ tint }) => tint);

describe('colour tokens', () => {
  it('measures black on white as 21:1', () => {
    expect(getContrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
  });

  it('keeps all text at 4.5:1 on light surfaces', () => {
    const backgrounds = [
      colors.background,
      colors.surface,
      colors.surfaceMuted,
      ...getTints('light'),
    ];

    expect(findLowContrastPairs([colors.textPrimary, ...getTexts('light')], backgrounds)).toEqual(
      [],
    );
  });

  it('keeps all text at 4.5:1 on dark surfaces', () => {
    const backgrounds = [
      colors.surfaceInverseRaised,
      ...Object.values(summarySurfaceColors),
      ...getTints('inverse'),
    ];

    expect(findLowContrastPairs([colors.textInverse, ...getTexts('inverse')], backgrounds)).toEqual(
      [],
    );
  });

  it('keeps inverse text at 4.5:1 on solid state colours', () => {
    expect(findLowContrastPairs([colors.textInverse], getTexts('light'))).toEqual([]);
  });

  it('keeps control borders at 3:1 on the page and on cards', () => {
    const backgrounds = [colors.background, colors.surface, colors.surfaceInverse];

    expect(findLowContrastPairs([colors.borderControl], backgrounds, MIN_CONTROL_CONTRAST)).toEqual(
      [],
    );
  });
});
