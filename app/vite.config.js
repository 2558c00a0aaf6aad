import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

export default defineConfig({
  base: '/app/',
  define: { __DEV__: false, global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.js', '.js', '.mjs', '.json'],
  },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false, importIsUndefined: false },
    },
  },
  plugins: [
    // The service worker is what lets the app open with no signal.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{js,css,html,svg,woff2}'],
        globIgnores: ['**/sentrySdk*'],
        clientsClaim: true,
        skipWaiting: true,
      },
      manifest: {
        name: 'Putlog',
        short_name: 'Putlog',
        description: 'Clocking and timesheets for scaffolders',
        lang: 'en-GB',
        theme_color: '#226854',
        background_color: '#226854',
        icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
      },
    }),
    compression({ include: /\.(js|css)$/ }),
  ],
});
