import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries keep their browser halves in `.web.*` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode !== 'production'),
  };
  return {
    root: import.meta.dirname,
    publicDir: '../assets',
    plugins: [react()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, transform: { define } },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
    },
  };
});
