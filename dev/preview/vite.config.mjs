import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const require = createRequire(import.meta.url);
require('@babel/register');
const { pathAliases } = require('../../pathAliases');
const { handleTranscription } = require('./handleTranscription');

const projectDirectory = path.resolve(import.meta.dirname, '../..');
// Libraries ship their own browser builds as .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.json'];
const define = { global: 'globalThis', __DEV__: 'true' };

const appBabelPlugin = {
  name: 'app-babel',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules|\.cache/ } },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        presets: [['@babel/preset-react', { runtime: 'automatic' }]],
        plugins: [
          ['module-resolver', { cwd: projectDirectory, alias: pathAliases }],
        ],
      }),
  },
};

const transcriptionPlugin = {
  name: 'transcription',
  configureServer(server) {
    server.middlewares.use('/transcribe', handleTranscription);
  },
};

function moveSocketTokenToHeader(proxyRequest, request) {
  const token = request.headers.cookie?.match(/socketToken=([^;]+)/)?.[1];
  proxyRequest.setHeader('Authorization', `Bearer ${token}`);
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  // Two Vite processes cannot share a cache, and the tests can run beside `npm run dev`.
  cacheDir: path.join(projectDirectory, 'node_modules/.vite', mode),
  define,
  plugins: [appBabelPlugin, transcriptionPlugin],
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // The scan does not follow path aliases, so it is given every app file.
    entries: ['index.html', '../../src/**/*.js', '!../../src/device/**'],
    exclude: [...Object.keys(pathAliases), '@env'],
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions },
      transform: { define },
    },
  },
  server: {
    host: '127.0.0.1',
    proxy: {
      '/api': {
        target: process.env.DEV_SERVER_URL ?? 'http://127.0.0.1:8080',
        ws: true,
        rewrite: url => url.slice('/api'.length),
        configure: proxy => proxy.on('proxyReqWs', moveSocketTokenToHeader),
      },
    },
  },
}));
