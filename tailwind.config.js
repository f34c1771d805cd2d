const { COLORS, FONT_FAMILIES, MAX_CONTENT_WIDTH, RADII } = require('./src/constants/theme');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function buildColorVariables(colors) {
  return mapEntries(colors, ([token, color]) => [`--color-${token}`, color]);
}

module.exports = {
  content: ['./App.js', './src/**/*.js', './dev/{browser,fakes,panel}/**/*.js'],
  presets: [require('nativewind/preset')],
  // Each weight is its own font family, so font-medium and font-bold must not also set font-weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: mapEntries(COLORS.light, ([token]) => [token, `var(--color-${token})`]),
      fontFamily: FONT_FAMILIES,
      borderRadius: mapEntries(RADII, ([name, radius]) => [name, `${radius}px`]),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(COLORS.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(COLORS.dark) },
      }),
  ],
};
