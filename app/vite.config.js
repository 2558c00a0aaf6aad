import { defineConfig, transformWithOxc } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';

const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const JSX_IN_JS = { '.js': 'jsx' };

// React Native writes JSX in .js files, which the dev server does not expect.
const jsxWhileServing = {
  name: 'jsx-in-js',
  apply: 'serve',
  enforce: 'pre',
  transform: {
    filter: { id: /\/app\/(src\/.*|index\.web)\.js$/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig({
  base: '/app/',
  define: { __DEV__: false, global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^lucide-react-native$/, replacement: 'lucide-react' },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: JSX_IN_JS,
      resolve: { extensions: EXTENSIONS },
      transform: { define: { __DEV__: 'false', global: 'globalThis' } },
    },
  },
  server: { proxy: { '^/(?!app/)': process.env.PUTLOG_SERVER ?? 'http://127.0.0.1:3000' } },
  build: {
    // index.html names these to anyone with an older browser.
    target: ['safari16.4', 'chrome109', 'firefox120'],
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      moduleTypes: JSX_IN_JS,
      checks: { moduleLevelDirective: false, importIsUndefined: false },
    },
  },
  plugins: [
    jsxWhileServing,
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
        icons: [
          { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
          { src: 'icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: 'icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: 'icon-maskable.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
    }),
    compression({ include: /\.(js|css)$/ }),
  ],
});
