import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

/** Runs the worklets Babel plugin, as babel.config.js does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: /['"]worklet['"]|useAnimated(Style|Props|Reaction)|useDerivedValue/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: /\.tsx?$/.test(filename) ? ['jsx', 'typescript'] : ['jsx'],
          },
          plugins: [
            ['react-native-worklets/plugin', {omitNativeOnlyData: true}],
          ],
        });
        return result?.code ? {code: result.code, map: result.map} : null;
      },
    },
  };
}

export default defineConfig({
  root: 'dev',
  plugins: [rnw(), createWorkletsPlugin()],
  // Dependencies are pre-bundled without the plugins above.
  optimizeDeps: {rolldownOptions: {plugins: [createWorkletsPlugin()]}},
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {checks: {bundlerTimings: false}},
  },
});
