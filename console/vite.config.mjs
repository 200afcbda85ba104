import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const apiUrl = process.env.TUPPENCE_API_URL?.replace(/\/$/, '');
if (!apiUrl) {
  throw new Error('TUPPENCE_API_URL must be set to the address of the API.');
}

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define: {'import.meta.env.API_URL': JSON.stringify(apiUrl)},
  build: {
    outDir: '../build/console',
    emptyOutDir: true,
    chunkSizeWarningLimit: 800,
  },
});
