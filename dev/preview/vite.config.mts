import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const previewDirectory = import.meta.dirname;
const repositoryDirectory = path.resolve(previewDirectory, '../..');

const API_BASE_URL = process.env.API_BASE_URL ?? 'http://localhost:5050';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

const SCRIPT_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SCRIPT_EXTENSIONS.map(extension => `.web${extension}`),
  ...SCRIPT_EXTENSIONS,
  '.json',
];

const define = {__DEV__: 'true', global: 'globalThis'};

/** Compiles worklets, as babel.config.js does for Metro. */
const workletsPlugin = {
  name: 'worklets',
  async transform(code, id) {
    const filename = id.split('?')[0];
    const isCandidate = filename.includes('/node_modules/')
      ? /\/node_modules\/react-native-(gesture-handler|reanimated|worklets)\//.test(
          filename,
        )
      : filename.includes('/src/');
    const hasWorklets =
      /['"]worklet['"]|useAnimatedStyle\(|from ['"]react-native-(reanimated|gesture-handler)/.test(
        code,
      );
    if (!isCandidate || !hasWorklets || !/\.[jt]sx?$/.test(filename)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      cwd: repositoryDirectory,
      sourceMaps: true,
      parserOpts: {plugins: ['jsx']},
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code ? {code: result.code, map: result.map} : null;
  },
} satisfies Plugin;

export default defineConfig({
  root: previewDirectory,
  cacheDir: path.join(repositoryDirectory, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [workletsPlugin],
  define: {...define, __API_BASE_URL__: JSON.stringify(API_BASE_URL)},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      transform: {define},
      plugins: [workletsPlugin],
    },
  },
  server: {port: PREVIEW_PORT, strictPort: true},
  preview: {port: PREVIEW_PORT, strictPort: true},
  build: {
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
    rolldownOptions: {checks: {pluginTimings: false}},
  },
});
