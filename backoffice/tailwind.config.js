import { tailwindTheme } from '../src/styles/tailwindTheme.js';

export default {
  content: { relative: true, files: ['src/**/*.{js,jsx}'] },
  theme: {
    extend: {
      ...tailwindTheme,
      fontFamily: { sans: ['-apple-system', '"Segoe UI"', 'Roboto', 'Arial', 'sans-serif'] },
    },
  },
};
