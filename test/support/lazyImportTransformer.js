const babelJest = require('babel-jest').default;

// As with Metro's inline requires, a module loads on first use, so a test loads only its screens.
module.exports = babelJest.createTransformer({
  presets: [['module:@react-native/babel-preset', {lazyImportExportTransform: () => true}]],
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [{test: /node_modules/, sourceMaps: false, inputSourceMap: false}],
});
