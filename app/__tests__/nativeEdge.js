// The native libraries that nearly every module reaches. A test mocks any other one itself.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest')
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-config', () => ({ BACKEND_URL: 'http://127.0.0.1:1' }));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  const contentOf = (path) => {
    if (!files.has(path)) throw new Error(`ENOENT: ${path}`);
    return files.get(path);
  };
  return {
    files,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    mkdir: jest.fn(async () => undefined),
    exists: jest.fn(async (path) => files.has(path)),
    readFile: jest.fn(async (path) => contentOf(path)),
    stat: jest.fn(async (path) => ({ size: contentOf(path).length })),
    writeFile: jest.fn(async (path, text) => void files.set(path, text)),
    unlink: jest.fn(async (path) => void (contentOf(path), files.delete(path))),
    moveFile: jest.fn(async (from, to) => {
      if (files.has(to)) throw new Error(`EEXIST: ${to}`);
      files.set(to, contentOf(from));
      files.delete(from);
    }),
  };
});
