import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import { logo } from '../../packages/design-tokens/src/logo.ts';

const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Reanimated finds the dependencies of an animated style through this Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler|worklets)/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result!.code!, map: result!.map };
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  base: '/app/',
  publicDir: `${import.meta.dirname}/public`,
  plugins: [
    react(),
    workletsPlugin,
    // The service worker holds only the app's own files, so that it starts offline.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{html,js,css,ttf,svg}'],
        globIgnores: ['**/map-tiles-*'],
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        clientsClaim: true,
      },
      manifest: {
        name: 'Nightdome',
        short_name: 'Nightdome',
        description: 'Live views, nights and meteors from your all-sky camera.',
        theme_color: logo.background,
        background_color: logo.background,
        icons: [{ src: 'icon-512.png', sizes: '512x512', type: 'image/png' }],
      },
    }),
  ],
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  build: { chunkSizeWarningLimit: 2000, reportCompressedSize: false },
}));
