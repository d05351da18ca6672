const { colors, fontFamilies, radii, sizes, typeScale } = require('./src/constants/tokens');

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}

const formatPixels = (value) => `${value}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The app has one colour scheme, so no style follows the system's.
  darkMode: 'class',
  // `font-bold` selects the bold family; a weight on top of it would be synthesized.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: fontFamilies,
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight, letterSpacing }) => [
      formatPixels(fontSize),
      { lineHeight: formatPixels(lineHeight), letterSpacing: formatPixels(letterSpacing) },
    ]),
    extend: {
      spacing: mapValues(sizes, formatPixels),
      borderRadius: mapValues(radii, formatPixels),
    },
  },
};
