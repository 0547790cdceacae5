import react from '@vitejs/plugin-react';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { defineConfig } from 'vite';

const require = createRequire(import.meta.url);
const aliases: Record<string, string> = require('./aliases.js');
const extensions = ['.tsx', '.ts', '.mjs', '.js'];

export default defineConfig({
  root: join(import.meta.dirname, 'web'),
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [
      {
        find: /^react-native$/,
        replacement: dirname(require.resolve('react-native-web/package.json')),
      },
      ...Object.entries(aliases).map(([find, replacement]) => ({ find, replacement })),
    ],
    extensions: [...extensions.map((extension) => `.web${extension}`), ...extensions, '.json'],
  },
  build: {
    outDir: join(import.meta.dirname, '../dist/preview'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
  },
});
