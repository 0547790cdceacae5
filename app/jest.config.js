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

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/__tests__/nativeEdge.js'],
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: `${__dirname}/babel.config.js` }] },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  testTimeout: 60_000,
};
