module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    // The plugin also inlines `process.env`, so it is limited to the directory that imports `@env`.
    {
      test: filename =>
        /src[\\/]native[\\/]/.test(filename ?? '') && !filename.includes('node_modules'),
      plugins: [['module:react-native-dotenv', {path: `${__dirname}/.env`}]],
    },
  ],
};
