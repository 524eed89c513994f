const kebabCase = require('lodash/kebabCase');

const { COLORS } = require('./src/theme/tokens.ts');

const colorNames = Object.keys(COLORS.light).map(kebabCase);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])) },
};
