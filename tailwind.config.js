const { colors, radii, sizes } = require('./src/lib/theme/tokens');

const inPixels = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, `${value}px`]));

module.exports = {
  content: ['./src/**/*.tsx', './bench/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: inPixels(radii),
      spacing: inPixels(sizes),
      // On phones the preset has a width of this name, which would thin every border of that colour.
      borderWidth: { hairline: undefined },
    },
  },
};
