import {
  strFromU8,
  strToU8,
  unzipSync,
  zipSync,
  type UnzipFileInfo,
} from 'fflate';
import type { ArchiveEntry, PickedArchive } from '../../src/types/adapters';

// Fields of a central directory header. fflate reports neither the flags nor the CRC-32.
const HEADER_SIGNATURE = 0x02014b50;
const MIN_HEADER_SIZE = 46;
const FLAGS_OFFSET = 8;
const CHECKSUM_OFFSET = 16;

interface ZipEntry extends ArchiveEntry {
  checksum: number;
}

export function createZip(entryName: string, text: string): Uint8Array {
  return zipSync({ [entryName]: strToU8(text) });
}

/** Searches backwards, because the central directory ends the file. */
function findHeaderOffsets(view: DataView, headerCount: number): number[] {
  const offsets: number[] = [];
  let offset = view.byteLength - MIN_HEADER_SIZE;
  for (; offsets.length < headerCount; offset--) {
    if (view.getUint32(offset, true) === HEADER_SIGNATURE) {
      offsets.push(offset);
    }
  }
  return offsets.reverse();
}

function readCentralDirectory(bytes: Uint8Array): ZipEntry[] {
  const files: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter(file) {
      files.push(file);
      return false;
    },
  });
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return findHeaderOffsets(view, files.length).map((offset, index) => ({
    path: files[index].name,
    size: files[index].originalSize,
    isEncrypted: view.getUint8(offset + FLAGS_OFFSET) % 2 === 1,
    checksum: view.getUint32(offset + CHECKSUM_OFFSET, true),
  }));
}

/** fflate calculates a CRC-32 only when it writes an archive. */
function calculateChecksum(content: Uint8Array): number {
  return readCentralDirectory(zipSync({ content }, { level: 0 }))[0].checksum;
}

export function openZip(bytes: Uint8Array): PickedArchive {
  return {
    size: bytes.length,
    async listEntries() {
      return readCentralDirectory(bytes).filter(
        entry => !entry.path.endsWith('/'),
      );
    },
    async readEntry(path, maxSize) {
      const entry = readCentralDirectory(bytes).find(
        candidate => candidate.path === path,
      );
      if (!entry || entry.size > maxSize) {
        throw new Error(
          `path=${path} is missing or exceeds maxSize=${maxSize}`,
        );
      }
      const files = unzipSync(bytes, { filter: file => file.name === path });
      if (calculateChecksum(files[path]) !== entry.checksum) {
        throw new Error(
          `path=${path} does not match checksum=${entry.checksum}`,
        );
      }
      return strFromU8(files[path]);
    },
    // The archive exists only in memory.
    deleteCopy: () => Promise.resolve(),
  };
}
