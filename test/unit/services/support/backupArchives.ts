import { strFromU8, unzipSync } from 'fflate';
import { createZip, openZip } from '../../../../dev/adapters/zipArchive';
import {
  exportBackup,
  pickBackup,
  restoreBackup,
} from '../../../../src/services/backupService';

export function createFileAdapters() {
  return {
    backupArchive: { deleteTemporaryFiles: jest.fn(async () => {}) },
    receiptImageStore: { deleteReceiptImages: jest.fn(async () => {}) },
  };
}

/** Returns the bytes of the zip that the share sheet would receive. */
export async function exportZip(database) {
  let bytes;
  await exportBackup(database, {
    async shareArchive(_archiveName, entryName, text) {
      bytes = createZip(entryName, text);
    },
  });
  return bytes;
}

export function pickZip(bytes) {
  return pickBackup({ pickArchive: async () => openZip(bytes) });
}

export async function importZip(database, bytes) {
  await restoreBackup(database, await pickZip(bytes));
}

export function readBackupJson(bytes) {
  return JSON.parse(strFromU8(unzipSync(bytes)['backup.json']));
}

export function zipBackupJson(content) {
  return createZip('backup.json', JSON.stringify(content));
}
