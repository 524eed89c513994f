const kebabCase = require('lodash/kebabCase');

const { COLORS_BY_SCHEME } = require('./src/theme/tokens.ts');

const colorNames = Object.keys(COLORS_BY_SCHEME.light).map(kebabCase);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])) },
};
