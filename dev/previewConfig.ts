import path from 'node:path';

import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import type {InlineConfig, Plugin} from 'vite';

const PROJECT_DIRECTORY = path.join(__dirname, '..');

// Libraries ship their own browser implementations as `.web` files. The app has none.
const EXTENSIONS = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const GLOBALS = {__DEV__: 'true', global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined'};

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: /\.(js|tsx?)$/, code: /['"]worklet['"]|useAnimated[A-Z]|useDerivedValue/},
    handler: async (code, filename) => {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript']},
        plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

// react-native-svg forwards Victory's `accessibilityHint` to the DOM, which has no such attribute.
const victoryPlugin: Plugin = {
  name: 'victory',
  transform: {
    filter: {id: /victory-native/, code: 'accessibilityHint:'},
    handler: code => ({
      code: code.replaceAll('accessibilityHint:', "'aria-description':"),
      map: null,
    }),
  },
};

export const createPreviewConfig = (apiUrl: string, port: number): InlineConfig => ({
  configFile: false,
  root: path.join(__dirname, 'preview'),
  cacheDir: path.join(PROJECT_DIRECTORY, '.cache/vite'),
  logLevel: 'warn',
  plugins: [react(), workletsPlugin],
  define: GLOBALS,
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin, victoryPlugin],
      resolve: {extensions: EXTENSIONS},
      transform: {define: GLOBALS},
      moduleTypes: {'.js': 'jsx'},
    },
  },
  server: {
    host: '127.0.0.1',
    port,
    proxy: {'/api/': {target: apiUrl, rewrite: requestPath => requestPath.slice('/api'.length)}},
  },
});
