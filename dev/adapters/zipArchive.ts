import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, PickedArchive } from '../../src/types/adapters';

export function createZip(entryName: string, text: string): Uint8Array {
  return zipSync({ [entryName]: strToU8(text) });
}

export function openZip(bytes: Uint8Array): PickedArchive {
  return {
    size: bytes.length,
    async listEntries() {
      const entries: ArchiveEntry[] = [];
      unzipSync(bytes, {
        filter({ name, originalSize }) {
          // fflate does not report encryption; such an entry fails to extract.
          entries.push({ path: name, size: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries.filter(entry => !entry.path.endsWith('/'));
    },
    async readEntry(path, maxSize) {
      const files = unzipSync(bytes, {
        filter: file => file.name === path && file.originalSize <= maxSize,
      });
      if (!(path in files)) {
        throw new Error(
          `path=${path} is missing or exceeds maxSize=${maxSize}`,
        );
      }
      return strFromU8(files[path]);
    },
    // The archive exists only in memory.
    deleteCopy: () => Promise.resolve(),
  };
}
