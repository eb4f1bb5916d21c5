import {
  TextWriter,
  Uint8ArrayReader,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js';
import { strToU8, zipSync } from 'fflate';
import type { PickedArchive } from '../../src/types/adapters';

export function createZip(entryName: string, text: string): Uint8Array {
  return zipSync({ [entryName]: strToU8(text) });
}

/** Reads with zip.js, because fflate neither verifies the CRC-32 nor reports encryption. */
export function openZip(bytes: Uint8Array): PickedArchive {
  const listFiles = async (): Promise<FileEntry[]> => {
    const reader = new ZipReader(new Uint8ArrayReader(bytes), {
      checkCrc32: true,
      useWebWorkers: false,
    });
    return (await reader.getEntries()).filter(entry => !entry.directory);
  };
  return {
    size: bytes.length,
    async listEntries() {
      return (await listFiles()).map(file => ({
        path: file.filename,
        size: file.uncompressedSize,
        isEncrypted: file.encrypted,
      }));
    },
    async readEntry(path, maxSize) {
      const file = (await listFiles()).find(
        ({ filename }) => filename === path,
      );
      if (!file || file.uncompressedSize > maxSize) {
        throw new Error(
          `path=${path} is missing or exceeds maxSize=${maxSize}`,
        );
      }
      return file.getData(new TextWriter());
    },
    // The archive exists only in memory.
    deleteCopy: () => Promise.resolve(),
  };
}
