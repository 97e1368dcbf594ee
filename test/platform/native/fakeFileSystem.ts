import {createNativeError} from './nativeError';

/** File contents by path. */
export const storedFiles = new Map<string, Buffer>();

function findPaths(path: string) {
  return [...storedFiles.keys()].filter(
    candidate => candidate === path || candidate.startsWith(`${path}/`),
  );
}

function getContents(path: string) {
  const contents = storedFiles.get(path);
  if (!contents) {
    throw createNativeError('ENOENT');
  }
  return contents;
}

/** The part of react-native-fs that the adapters use. As on Android, `moveFile` replaces an existing file. */
export const fakeFileSystem = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  MainBundlePath: '/bundle',
  mkdir: async () => undefined,
  exists: async path => findPaths(path).length > 0,
  stat: async path => ({size: getContents(path).length}),
  getFSInfo: async () => ({freeSpace: 1e9}),
  readFile: async (path, encoding) => getContents(path).toString(encoding),
  readFileAssets: async (path, encoding) =>
    getContents(`/assets/${path}`).toString(encoding),
  async writeFile(path, contents, encoding) {
    storedFiles.set(path, Buffer.from(contents, encoding));
  },
  async appendFile(path, contents, encoding) {
    storedFiles.set(
      path,
      Buffer.concat([getContents(path), Buffer.from(contents, encoding)]),
    );
  },
  async moveFile(path, destinationPath) {
    storedFiles.set(destinationPath, getContents(path));
    storedFiles.delete(path);
  },
  async unlink(path) {
    if (findPaths(path).length === 0) {
      throw createNativeError('EUNSPECIFIED', 'File does not exist');
    }
    findPaths(path).forEach(filePath => storedFiles.delete(filePath));
  },
  readDir: async path =>
    findPaths(path).map(filePath => ({
      name: filePath.slice(path.length + 1),
      size: getContents(filePath).length,
    })),
};

afterEach(() => {
  storedFiles.clear();
  jest.restoreAllMocks();
});
