import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { posix } from 'node:path';
import { createBackupArchive } from '../../../src/native/backupArchive';
import { createFakeFileSystem } from './createFakeFileSystem';

const BACKUP_TEXT = '{"name":"삼겹살"}';
const BACKUP_SIZE = Buffer.byteLength(BACKUP_TEXT);
const BACKUP_ZIP = zipSync({ 'backup.json': strToU8(BACKUP_TEXT) });
const PICKED_URI =
  'content://com.android.providers.downloads.documents/document/msf%3A42';

function createFakeZipArchive({ files, addFile }) {
  const readArchive = path => unzipSync(files.get(path));
  return {
    // Appends to an existing target, as the Android implementation does.
    zip: jest.fn(async ([sourcePath], targetPath) => {
      const entries = files.has(targetPath) ? readArchive(targetPath) : {};
      entries[posix.basename(sourcePath)] = files.get(sourcePath);
      addFile(targetPath, zipSync(entries));
      return targetPath;
    }),
    listContents: async sourcePath =>
      Object.entries(readArchive(sourcePath)).map(([path, content]) => ({
        path,
        size: content.length,
        compressedSize: content.length,
        isDirectory: path.endsWith('/'),
        isEncrypted: false,
      })),
    async unzip(sourcePath, targetPath, { entries }) {
      Object.entries(readArchive(sourcePath))
        .filter(([path]) => entries.includes(path))
        .forEach(([path, content]) =>
          addFile(`${targetPath}/${path}`, content),
        );
      return targetPath;
    },
  };
}

function createFakeDocumentPicker({ fileSystem, addFile }, content) {
  let copyCount = 0;
  return {
    errorCodes: {
      OPERATION_CANCELED: 'OPERATION_CANCELED',
      IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    },
    isErrorWithCode: error => 'code' in error,
    pick: jest.fn(async () => [
      {
        uri: PICKED_URI,
        name: '백업.zip',
        size: null,
        error: null,
        hasRequestedType: true,
      },
    ]),
    keepLocalCopy: jest.fn(async ({ files: [{ uri, fileName }] }) => {
      // The space makes the percent-encoded URI differ from the path.
      const path = `${fileSystem.CachesDirectoryPath}/copy ${++copyCount}/${fileName}`;
      addFile(path, content);
      return [
        {
          status: 'success',
          sourceUri: uri,
          localUri: `file://${encodeURI(path)}`,
        },
      ];
    }),
  };
}

function createTestArchive({
  platform = 'android',
  content = BACKUP_ZIP,
} = {}) {
  const storage = createFakeFileSystem(platform);
  const dependencies = {
    platform,
    fileSystem: storage.fileSystem,
    zipArchive: createFakeZipArchive(storage),
    documentPicker: createFakeDocumentPicker(storage, content),
    // A share sheet that the user dismisses.
    share: {
      open: jest.fn(async ({ failOnCancel = true }) => {
        if (failOnCancel) {
          throw new Error('User did not share');
        }
        return { dismissedAction: true, success: false, message: '' };
      }),
    },
  };
  return {
    ...storage,
    ...dependencies,
    archive: createBackupArchive(dependencies),
  };
}

const createPickerError = code => Object.assign(new Error(code), { code });

describe('shareArchive', () => {
  it.each(['android', 'ios'])(
    'shares a zip in the cache directory and keeps only it on %s',
    async platform => {
      const { archive, share, files, fileSystem } = createTestArchive({
        platform,
      });
      await archive.shareArchive('bapsem.zip', 'backup.json', BACKUP_TEXT);

      const expectedPath = `${fileSystem.CachesDirectoryPath}/bapsem-export/bapsem.zip`;
      expect(share.open).toHaveBeenCalledWith(
        expect.objectContaining({
          url: `file://${expectedPath}`,
          type: 'application/zip',
        }),
      );
      expect([...files.keys()]).toEqual([expectedPath]);
      expect(strFromU8(unzipSync(files.get(expectedPath))['backup.json'])).toBe(
        BACKUP_TEXT,
      );
    },
  );

  it('replaces the previous export', async () => {
    const { archive, files } = createTestArchive();
    await archive.shareArchive('first.zip', 'first.json', '1');
    await archive.shareArchive('bapsem.zip', 'second.json', '2');
    await archive.shareArchive('bapsem.zip', 'third.json', '3');
    const entryNames = [...files.values()].map(content =>
      Object.keys(unzipSync(content)),
    );
    expect(entryNames).toEqual([['third.json']]);
  });

  it('deletes the JSON file and shares nothing when zip fails', async () => {
    const { archive, zipArchive, share, listFileNames } = createTestArchive();
    zipArchive.zip.mockRejectedValueOnce(new Error('No space left on device'));
    await expect(
      archive.shareArchive('bapsem.zip', 'backup.json', BACKUP_TEXT),
    ).rejects.toThrow('No space');
    expect(share.open).not.toHaveBeenCalled();
    expect(listFileNames()).toEqual([]);
  });
});

describe('pickArchive', () => {
  it.each([
    ['android', 'application/x-zip-compressed'],
    ['ios', 'public.zip-archive'],
  ])('imports a copy on %s and accepts %s', async (platform, type) => {
    const { archive, documentPicker } = createTestArchive({ platform });
    expect((await archive.pickArchive()).size).toBe(BACKUP_ZIP.length);
    expect(documentPicker.pick).toHaveBeenCalledWith({
      mode: 'import',
      type: expect.arrayContaining([type]),
    });
    expect(documentPicker.keepLocalCopy).toHaveBeenCalledWith({
      files: [expect.objectContaining({ uri: PICKED_URI })],
      destination: 'cachesDirectory',
    });
  });

  it.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
    'resolves to null on %s',
    async code => {
      const { archive, documentPicker } = createTestArchive();
      documentPicker.pick.mockRejectedValueOnce(createPickerError(code));
      expect(await archive.pickArchive()).toBeNull();
    },
  );

  it('rejects on another picker error', async () => {
    const { archive, documentPicker } = createTestArchive();
    const error = createPickerError('UNABLE_TO_OPEN_FILE_TYPE');
    documentPicker.pick.mockRejectedValueOnce(error);
    await expect(archive.pickArchive()).rejects.toBe(error);
  });

  it('rejects when keepLocalCopy resolves with an error status', async () => {
    const { archive, documentPicker } = createTestArchive();
    const copyError = 'No data was copied to the destination file';
    documentPicker.keepLocalCopy.mockResolvedValueOnce([
      { status: 'error', sourceUri: PICKED_URI, copyError },
    ]);
    await expect(archive.pickArchive()).rejects.toThrow(copyError);
  });
});

describe('a picked archive', () => {
  it('lists the files of a Finder archive and extracts only the requested one', async () => {
    const { archive, listFileNames } = createTestArchive({
      content: zipSync({
        '밥셈 백업': { 'backup.json': strToU8(BACKUP_TEXT) },
        __MACOSX: { '._backup.json': strToU8('x') },
      }),
    });
    const pickedArchive = await archive.pickArchive();
    expect(await pickedArchive.listEntries()).toEqual([
      { path: '밥셈 백업/backup.json', size: BACKUP_SIZE, isEncrypted: false },
      { path: '__MACOSX/._backup.json', size: 1, isEncrypted: false },
    ]);
    expect(
      await pickedArchive.readEntry('밥셈 백업/backup.json', BACKUP_SIZE),
    ).toBe(BACKUP_TEXT);
    expect(listFileNames()).toEqual(['bapsem-import.zip', 'backup.json']);
  });

  it('rejects an entry larger than maxSize, and deleteCopy removes it', async () => {
    const { archive, listFileNames } = createTestArchive();
    const pickedArchive = await archive.pickArchive();
    await expect(
      pickedArchive.readEntry('backup.json', BACKUP_SIZE - 1),
    ).rejects.toThrow('exceeds maxSize');
    await pickedArchive.deleteCopy();
    expect(listFileNames()).toEqual([]);
    await expect(pickedArchive.deleteCopy()).resolves.toBeUndefined();
  });

  it('rejects listEntries for a truncated zip', async () => {
    const { archive } = createTestArchive({ content: BACKUP_ZIP.slice(0, 40) });
    const pickedArchive = await archive.pickArchive();
    await expect(pickedArchive.listEntries()).rejects.toThrow('invalid zip');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes exports and abandoned imports, and nothing else', async () => {
    const { archive, addFile, fileSystem, listFileNames } = createTestArchive();
    addFile(`${fileSystem.CachesDirectoryPath}/http-cache/journal`);
    addFile(`${fileSystem.CachesDirectoryPath}/other.zip`);
    await archive.shareArchive('bapsem.zip', 'backup.json', BACKUP_TEXT);
    await archive.pickArchive();
    await (await archive.pickArchive()).readEntry('backup.json', BACKUP_SIZE);

    await archive.deleteTemporaryFiles();
    expect(listFileNames()).toEqual(['journal', 'other.zip']);
  });

  it('resolves on a fresh install', async () => {
    await expect(
      createTestArchive().archive.deleteTemporaryFiles(),
    ).resolves.toBeUndefined();
  });
});
