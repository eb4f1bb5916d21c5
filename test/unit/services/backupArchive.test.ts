import { strToU8, zipSync } from 'fflate';
import { createZip, openZip } from '../../../dev/adapters/zipArchive';
import { createBackup, pickBackup } from '../../../src/services/backupService';
import { createTestDatabase } from '../../fakes/testDatabase';
import { pickZip, zipBackupJson } from './support/backupArchives';
import { insertSampleRecords } from './support/sampleRecords';

const MAX_SIZE = 100_000_000;
const APPLE_DOUBLE_BYTES = Uint8Array.of(0, 5, 22, 7);
// Offsets in a central directory header.
const FLAGS_OFFSET = 8;
const UNCOMPRESSED_SIZE_OFFSET = 24;

let backup, jsonBytes;

beforeAll(async () => {
  const database = await createTestDatabase();
  await insertSampleRecords(database);
  backup = await createBackup(database);
  jsonBytes = strToU8(JSON.stringify(backup));
  database.close();
});

afterEach(() => jest.restoreAllMocks());

/** Returns a zip with the backup at each path that ends in `.json`, except under `__MACOSX`. */
function zipPaths(paths, options) {
  const getContent = path => {
    if (path.endsWith('/')) {
      return new Uint8Array();
    }
    return /^(?!__MACOSX).*\.json$/.test(path) ? jsonBytes : APPLE_DOUBLE_BYTES;
  };
  return zipSync(
    Object.fromEntries(paths.map(path => [path, getContent(path)])),
    options,
  );
}

/** Returns an uncompressed zip after `changeHeader` has edited its central directory header. */
function createZipWithHeader(changeHeader) {
  const bytes = Buffer.from(zipPaths(['backup.json'], { level: 0 }));
  changeHeader(bytes.subarray(bytes.lastIndexOf('PK\x01\x02')));
  return bytes;
}

function createZipWithStatedSize(size) {
  return createZipWithHeader(header =>
    header.writeUInt32LE(size, UNCOMPRESSED_SIZE_OFFSET),
  );
}

function createZipWithChangedDigit() {
  const bytes = Buffer.from(zipPaths(['backup.json'], { level: 0 }));
  bytes.write('"remainingPct":90', bytes.indexOf('"remainingPct":80'));
  return bytes;
}

function createObservedArchive(bytes) {
  const { size, listEntries, readEntry, deleteCopy } = openZip(bytes);
  return {
    size,
    listEntries: jest.fn(listEntries),
    readEntry: jest.fn(readEntry),
    deleteCopy: jest.fn(deleteCopy),
  };
}

function pickArchive(archive) {
  return pickBackup({ pickArchive: async () => archive });
}

describe('accepted archives', () => {
  it.each([
    [
      'a file compressed by Finder',
      ['backup.json', '__MACOSX/', '__MACOSX/._backup.json'],
    ],
    [
      'a directory compressed by Finder',
      [
        '밥셈 백업/',
        '밥셈 백업/.DS_Store',
        '밥셈 백업/backup.json',
        '__MACOSX/밥셈 백업/._backup.json',
      ],
    ],
    [
      'a __MACOSX entry with the same name',
      ['__MACOSX/backup.json', 'backup.json'],
    ],
    [
      'a directory compressed by Explorer',
      [
        'bapsem-backup/',
        'bapsem-backup/desktop.ini',
        'bapsem-backup/backup.json',
      ],
    ],
    ['backslash separators', ['bapsem-backup\\backup.json']],
    ['other JSON files', ['a/b/backup.json', 'old-backup.json']],
  ])('include %s', async (_, paths) => {
    expect(await pickZip(zipPaths(paths))).toEqual(backup);
  });

  it('include one without compression', async () => {
    expect(await pickZip(zipPaths(['backup.json'], { level: 0 }))).toEqual(
      backup,
    );
  });

  it('include JSON with a byte order mark and CRLF, whether or not the adapter strips the mark', async () => {
    const text = `\ufeff${JSON.stringify(backup, null, 2)}\n`.replace(
      /\n/g,
      '\r\n',
    );
    const archive = openZip(createZip('backup.json', text));
    expect(await pickArchive(archive)).toEqual(backup);
    expect(
      await pickArchive({ ...archive, readEntry: async () => text }),
    ).toEqual(backup);
  });
});

describe('refused archives', () => {
  it.each([
    ['notZip', 'an empty file', () => new Uint8Array()],
    ['notZip', 'the JSON itself', () => jsonBytes],
    [
      'notZip',
      'the first 500 bytes',
      () => zipBackupJson(backup).slice(0, 500),
    ],
    [
      'notZip',
      'a zip without its last byte',
      () => zipBackupJson(backup).slice(0, -1),
    ],
    [
      'notZip',
      'damaged compressed data',
      () => zipBackupJson(backup).fill(0xff, 41, 200),
    ],
    [
      'notZip',
      'a changed digit that only the checksum reveals',
      createZipWithChangedDigit,
    ],
    ['entryMissing', 'a zip without entries', () => zipPaths([])],
    [
      'entryMissing',
      'a zip of other files',
      () => zipPaths(['photo.jpg', 'data.json']),
    ],
    [
      'entryMissing',
      'a directory named backup.json',
      () => zipPaths(['backup.json/']),
    ],
    [
      'entryAmbiguous',
      'two backups',
      () => zipPaths(['march/backup.json', 'april/backup.json']),
    ],
    [
      'encrypted',
      'an encrypted entry',
      () =>
        createZipWithHeader(header => header.writeUInt16LE(1, FLAGS_OFFSET)),
    ],
    ['notJson', 'an empty entry', () => createZip('backup.json', '')],
    [
      'notJson',
      'truncated JSON',
      () => zipSync({ 'backup.json': jsonBytes.slice(0, -1) }),
    ],
  ])(
    'get code=%s for %s, and their copy is deleted',
    async (code, _, createBytes) => {
      const archive = createObservedArchive(createBytes());
      await expect(pickArchive(archive)).rejects.toMatchObject({
        code,
        path: 'backup.json',
      });
      expect(archive.deleteCopy).toHaveBeenCalledTimes(1);
    },
  );
});

describe('the size limit', () => {
  it('refuses more than 100 MB of JSON before extraction', async () => {
    const archive = createObservedArchive(
      createZipWithStatedSize(MAX_SIZE + 1),
    );
    await expect(pickArchive(archive)).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(archive.readEntry).not.toHaveBeenCalled();
  });

  it('refuses an archive of more than 100 MB before listing it', async () => {
    const archive = {
      ...createObservedArchive(zipBackupJson(backup)),
      size: MAX_SIZE + 1,
    };
    await expect(pickArchive(archive)).rejects.toMatchObject({
      code: 'tooLarge',
    });
    expect(archive.listEntries).not.toHaveBeenCalled();
  });

  it('allows exactly 100 MB and passes the limit to the extraction', async () => {
    const archive = {
      ...createObservedArchive(zipBackupJson(backup)),
      size: MAX_SIZE,
    };
    archive.listEntries.mockResolvedValue([
      { path: 'backup.json', size: MAX_SIZE, isEncrypted: false },
    ]);
    expect(await pickArchive(archive)).toEqual(backup);
    expect(archive.readEntry).toHaveBeenCalledWith('backup.json', MAX_SIZE);
  });

  it("is enforced by the preview's extraction", async () => {
    await expect(
      openZip(zipBackupJson(backup)).readEntry('backup.json', 100),
    ).rejects.toThrow('maxSize=100');
  });
});

it('resolves to null when the picker is cancelled', async () => {
  expect(await pickArchive(null)).toBeNull();
});

it('returns the backup when deleting its copy fails', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('unlink failed');
  const archive = createObservedArchive(zipBackupJson(backup));
  archive.deleteCopy.mockRejectedValue(error);
  expect(await pickArchive(archive)).toEqual(backup);
  expect(warn).toHaveBeenCalledWith(error);
});
