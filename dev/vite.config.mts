import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// '.web.js' selects the files that libraries ship; the project has no platform twins.
const extensions = ['.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  // Animated calls global.cancelAnimationFrame when it stops.
  define: { global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Without 'jsnext:main', moment and its locale share one module.
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    // tesseract.js finds its language data by file name.
    rolldownOptions: {
      moduleTypes,
      output: { assetFileNames: 'assets/[name][extname]' },
    },
  },
});
