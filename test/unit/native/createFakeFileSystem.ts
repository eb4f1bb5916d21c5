import { posix } from 'node:path';

const IOS_CONTAINER = '/var/mobile/Containers/Data/Application/7C1E';

const DIRECTORY_CONSTANTS = {
  android: {
    CachesDirectoryPath: '/data/user/0/app.bapsem/cache',
    TemporaryDirectoryPath: '/data/user/0/app.bapsem/cache',
  },
  ios: {
    CachesDirectoryPath: `${IOS_CONTAINER}/Library/Caches`,
    TemporaryDirectoryPath: `/private${IOS_CONTAINER}/tmp/`,
  },
};

/** An in-memory react-native-fs with its result shapes and rejections. */
export function createFakeFileSystem(platform: 'android' | 'ios') {
  const constants = DIRECTORY_CONSTANTS[platform];
  const files = new Map<string, Buffer>();
  const directories = new Set(['/']);

  const exists = path => files.has(path) || directories.has(path);
  const listPaths = () => [...directories, ...files.keys()];

  function addDirectory(path) {
    if (!directories.has(path)) {
      directories.add(path);
      addDirectory(posix.dirname(path));
    }
  }

  function getStat(path) {
    if (!exists(path)) {
      const message = `ENOENT: no such file or directory, open '${path}'`;
      throw Object.assign(new Error(message), { code: 'ENOENT' });
    }
    return {
      path,
      size: files.get(path)?.length ?? 4096,
      isFile: () => files.has(path),
      isDirectory: () => directories.has(path),
    };
  }

  Object.values(constants).forEach(path => addDirectory(posix.resolve(path)));

  const fileSystem = {
    ...constants,
    exists: async path => exists(path),
    mkdir: async path => addDirectory(path),
    stat: async path => getStat(path),
    readFile: async path => files.get(getStat(path).path).toString('utf8'),
    async readDir(directory) {
      const { path: parentPath } = getStat(posix.resolve(directory));
      return listPaths()
        .filter(path => posix.dirname(path) === parentPath)
        .map(path => ({ ...getStat(path), name: posix.basename(path) }));
    },
    async writeFile(path, text) {
      getStat(posix.dirname(path));
      files.set(path, Buffer.from(text));
    },
    unlink: jest.fn(async rootPath => {
      getStat(rootPath);
      for (const path of listPaths()) {
        if (path === rootPath || path.startsWith(`${rootPath}/`)) {
          files.delete(path);
          directories.delete(path);
        }
      }
    }),
  };

  return {
    fileSystem,
    files,
    listFileNames: () => [...files.keys()].map(path => posix.basename(path)),
    addFile(path, content: string | Uint8Array = 'data') {
      addDirectory(posix.dirname(posix.resolve(path)));
      files.set(posix.resolve(path), Buffer.from(content));
    },
  };
}
