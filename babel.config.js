const { pathAliases } = require('./pathAliases');

module.exports = api => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module:react-native-dotenv', { moduleName: '@env', quiet: true }],
    ['module-resolver', { cwd: __dirname, alias: pathAliases }],
    ...(api.env('production') ? ['transform-remove-console'] : []),
  ],
});
