const colors = require('./constants/palette.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: { colors, borderRadius: { card: '22px', inner: '14px' } } },
};
