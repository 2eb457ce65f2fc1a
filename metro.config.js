const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {readAppSettings, validateReleaseSettings} = require('./scripts/appSettings');

const defaultConfig = getDefaultConfig(__dirname);
const debugSettings = readAppSettings(__dirname, 'development', process.env);
const releaseSettings = readAppSettings(__dirname, 'production', process.env);

module.exports = mergeConfig(defaultConfig, {
  // Babel compiles the settings in, so a changed value must invalidate Metro's cache.
  cacheVersion: JSON.stringify([debugSettings, releaseSettings]),
  resolver: {
    // Without `module`, Victory, d3 and react-hook-form are bundled in two module formats each.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
  transformer: {
    // Metro calls this for each bundle, so the check covers Gradle, Xcode and `npm run bundle`.
    getTransformOptions: (entryFiles, options, getDependencies) => {
      if (!options.dev) {
        validateReleaseSettings(releaseSettings);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
