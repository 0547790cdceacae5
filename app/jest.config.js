const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify',
  '@reduxjs',
  'lucide-react-native',
  'react-redux',
  'immer',
  'geolib',
  'suncalc',
  'magvar',
];

const babel = {
  configFile: `${__dirname}/babel.config.js`,
  // Metro handles `import()` itself.
  plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
};

const project = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: __dirname,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: [`<rootDir>/__tests__/${tests}.test.ts?(x)`],
  setupFiles: ['<rootDir>/__tests__/nativeEdge.js'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', babel] },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  projects: [project('ios', '**/*'), project('android', 'wholeApp/*')],
  testTimeout: 60_000,
};
