import { createRequire } from 'node:module';
import path from 'node:path';
import { defineConfig, type Plugin } from 'vite';

const require = createRequire(import.meta.url);
const { transformAsync } = require('@babel/core');

const repositoryDirectory = path.resolve(import.meta.dirname, '../..');
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const WORKLET_LIBRARY_FILE =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|sortables)|@shopify\/react-native-skia)\/.*\.js$/;
const WORKLET_USAGE =
  /['"]worklet['"]|react-native-reanimated|react-native-gesture-handler|useAnimated|useDerivedValue/;

/** Vite does not run Babel, and Reanimated needs the worklets plugin for the app and its libraries. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const isAppSource =
      filename.startsWith(`${repositoryDirectory}/src/`) && /\.tsx?$/.test(filename);
    if (!(isAppSource ? WORKLET_USAGE.test(code) : WORKLET_LIBRARY_FILE.test(filename))) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
      plugins: [[require.resolve('react-native-worklets/plugin'), { omitNativeOnlyData: true }]],
    });
    return result.code;
  },
};

const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' as const },
  // Skia requires this Flow module only for numeric asset ids, which Vite does not produce.
  external: ['react-native/Libraries/Image/AssetRegistry'],
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [workletsPlugin],
  clearScreen: false,
  oxc: { jsx: { runtime: 'automatic' } },
  define: { __DEV__: String(mode === 'development'), global: 'globalThis', 'process.env': '{}' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  optimizeDeps: {
    rolldownOptions: { ...rolldownOptions, resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    outDir: path.join(repositoryDirectory, 'build/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      ...rolldownOptions,
      input: ['index.html', 'phone.html'].map(name => path.join(import.meta.dirname, name)),
    },
  },
}));
