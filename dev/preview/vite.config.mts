import { readFileSync } from 'node:fs';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** React Native libraries publish their browser code as `.web.js` files. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** They also leave JSX in `.js` files, and import names that react-native-web lacks. */
const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

/** Babel is slow, so it sees only the files that can contain a worklet. */
const getBabelOptions = (path: string): { plugins: string[] } => ({
  plugins: /worklet|reanimated|gesture-handler/.test(readFileSync(path, 'utf8'))
    ? ['react-native-worklets/plugin']
    : [],
});

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    plugins: [react({ babel: getBabelOptions })],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        ...rolldownOptions,
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      rolldownOptions: {
        ...rolldownOptions,
        checks: { bundlerTimings: false },
      },
      minify: false,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
    },
    cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
    clearScreen: false,
    logLevel: 'warn',
    server: {
      host: '127.0.0.1',
      strictPort: true,
      // The server sends no CORS headers, because a phone needs none.
      proxy: {
        '/server/': {
          target: process.env.SERVER_URL,
          rewrite: path => path.replace('/server', ''),
        },
      },
    },
  };
});
