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

const GESTURE_HANDLER_PATH =
  /node_modules\/react-native-gesture-handler\/.*\.js$/;
const APP_SOURCE_PATH = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;
const WORKLET_CODE =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)/;

/** Compiles the worklets of matching files, as babel.config.js does for Metro. */
function createWorkletsPlugin(pathPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {id: pathPatterns, code: WORKLET_CODE},
      async handler(code, filename) {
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
    },
  };
}

export default defineConfig({
  root: previewDirectory,
  cacheDir: path.join(repositoryDirectory, 'node_modules/.vite'),
  clearScreen: false,
  plugins: [createWorkletsPlugin([APP_SOURCE_PATH, GESTURE_HANDLER_PATH])],
  define: {...define, __API_BASE_URL__: JSON.stringify(API_BASE_URL)},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions},
      transform: {define},
      plugins: [createWorkletsPlugin([GESTURE_HANDLER_PATH])],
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
