import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

import tailwindConfig from './tailwind.config.js';

// The Host header is kept, so that the server sees the requests as same-origin.
const apiProxy = { target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:8080' };

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
  server: {
    host: '127.0.0.1',
    port: 5173,
    strictPort: true,
    proxy: { '/dispatch': apiProxy, '/dev': apiProxy },
  },
  build: {
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [
            { name: 'react', test: /node_modules.(react|react-dom|react-router|scheduler)[\\/]/ },
            { name: 'leaflet', test: /node_modules.leaflet/ },
            { name: 'phoneNumbers', test: /node_modules.libphonenumber-js/ },
            { name: 'libraries', test: /node_modules/ },
          ],
        },
      },
    },
  },
});
