import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

import addresses from '../scripts/addresses.js';

export default defineConfig({
  root: import.meta.dirname,
  // The preview's server would otherwise overwrite this one's optimized dependencies.
  cacheDir: '../../node_modules/.vite-console',
  logLevel: 'warn',
  plugins: [react()],
  define: {'import.meta.env.URLS': JSON.stringify(addresses.urls)},
  server: {host: '127.0.0.1', port: addresses.ports.console, strictPort: true},
});
