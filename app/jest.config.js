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

const project = (platform, tests) => ({
  // With one id, the two projects share a cache.
  id: 'preflight',
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: __dirname,
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: [`<rootDir>/__tests__/${tests}.test.ts?(x)`],
  setupFiles: ['<rootDir>/__tests__/nativeEdge.js'],
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/jest.transform.js' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
});

module.exports = {
  projects: [project('ios', '**/*'), project('android', 'wholeApp/*')],
  // On a first run, each worker compiles React Native for itself.
  maxWorkers: 2,
  testTimeout: 60_000,
};
