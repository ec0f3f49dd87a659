import { fileURLToPath } from 'node:url';

import { tailwindTheme } from '../src/styles/tailwindTheme.js';

export default {
  content: [fileURLToPath(new URL('src/**/*.{js,jsx}', import.meta.url))],
  theme: {
    extend: {
      ...tailwindTheme,
      fontFamily: { sans: ['-apple-system', '"Segoe UI"', 'Roboto', 'Arial', 'sans-serif'] },
    },
  },
};
