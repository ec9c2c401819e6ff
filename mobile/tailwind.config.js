const path = require('node:path');
const { PALETTES } = require('./constants/colors');
const { FONTS } = require('./constants/fonts');

const toColorEntry = (name) => [name, `rgb(var(--${name}) / <alpha-value>)`];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components', 'context'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      ...Object.fromEntries(Object.keys(PALETTES.dark).map(toColorEntry)),
      transparent: 'transparent',
    },
    extend: { fontFamily: FONTS, borderRadius: { field: '16px', group: '22px', card: '28px' } },
  },
};
