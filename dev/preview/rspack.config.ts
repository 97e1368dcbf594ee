import {rspack, type Configuration} from '@rspack/core';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

// These packages ship JSX, Flow or worklets that only Babel compiles.
const UNCOMPILED_PACKAGES =
  /node_modules[\\/](react-native-(calendars|swipe-gestures|flash-message|reanimated|worklets|gesture-handler|mask-input)|@rneui|@shopify[\\/]react-native-skia)[\\/]/;

export function createPreviewConfiguration(serverUrl: string): Configuration {
  return {
    mode: 'development',
    context: ROOT_DIRECTORY,
    devtool: 'cheap-module-source-map',
    entry: {panel: './dev/preview/panel.tsx', app: './dev/preview/main.ts'},
    output: {path: path.join(ROOT_DIRECTORY, 'out/preview'), publicPath: '/'},
    lazyCompilation: false,
    stats: 'errors-warnings',
    resolve: {
      alias: {'react-native$': 'react-native-web'},
      // Libraries have `.web` files; the app has none.
      extensions: [
        '.web.tsx',
        '.web.ts',
        '.web.js',
        '.tsx',
        '.ts',
        '.js',
        '.json',
      ],
    },
    // Optional require() calls for icon sets that are not installed.
    ignoreWarnings: [{module: /getIconType|vector-icons/}],
    module: {
      // canvaskit.js requires fs and path in a branch that runs only under Node.
      noParse: /canvaskit\.js$/,
      rules: [
        {test: /\.(ttf|png|wasm)$/, type: 'asset/resource'},
        {test: /\.m?js$/, resolve: {fullySpecified: false}},
        {
          test: /\.[jt]sx?$/,
          include: [{not: /node_modules/}, UNCOMPILED_PACKAGES],
          type: 'javascript/auto',
          loader: 'babel-loader',
          options: {
            cacheDirectory: true,
            configFile: false,
            presets: [
              [
                'module:@react-native/babel-preset',
                {disableImportExportTransform: true, enableBabelRuntime: false},
              ],
            ],
            plugins: ['react-native-worklets/plugin'],
          },
        },
      ],
    },
    plugins: [
      new rspack.HtmlRspackPlugin({
        template: 'dev/preview/panel.html',
        filename: 'index.html',
        chunks: ['panel'],
      }),
      new rspack.HtmlRspackPlugin({
        template: 'dev/preview/app.html',
        filename: 'app.html',
        chunks: ['app'],
      }),
      new rspack.DefinePlugin({
        __DEV__: true,
        PREVIEW_SERVER_URL: JSON.stringify(serverUrl),
      }),
    ],
  };
}
