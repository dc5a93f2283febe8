import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // One bundle suits a few editors who come back daily: nothing is left to load after a new release.
  build: { chunkSizeWarningLimit: 1500 },
});
