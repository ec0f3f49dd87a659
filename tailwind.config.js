const { tailwindTheme } = require('./src/styles/tailwindTheme');

module.exports = {
  content: { relative: true, files: ['./App.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { extend: tailwindTheme },
};
