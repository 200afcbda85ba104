import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

import addresses from '../scripts/addresses.js';

// Libraries ship their own .web.js files; the app has none.
const extensions = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];

// Reanimated needs its Babel plugin in the app and in the libraries built on it.
const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.jsx?$/, exclude: /\/\.vite\//},
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(source, filename) {
      const {code, map} = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code, map};
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  logLevel: 'warn',
  plugins: [react(), workletsPlugin],
  define: {
    __DEV__: true,
    global: 'globalThis',
    'import.meta.env.URLS': JSON.stringify(addresses.urls),
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {resolve: {extensions}, plugins: [workletsPlugin]},
  },
  server: {host: '127.0.0.1', port: addresses.ports.preview, strictPort: true},
});
