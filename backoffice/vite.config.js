import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig, runnerImport } from 'vite';

// Vite loads it, because the app's tokens are ES modules in a package that Node reads as CommonJS.
const { module: tailwindConfig } = await runnerImport(
  fileURLToPath(new URL('tailwind.config.js', import.meta.url)),
);

// The Host header is kept, so that the server sees the requests as same-origin.
const apiProxy = { target: process.env.API_PROXY_TARGET ?? 'http://127.0.0.1:8080' };

export default defineConfig({
  base: '/backoffice/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(tailwindConfig.default)] } },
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
