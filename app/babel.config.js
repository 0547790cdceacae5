module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not cover.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', { alias: require('./aliases'), extensions: ['.ts', '.tsx', '.js'] }],
  ],
};
