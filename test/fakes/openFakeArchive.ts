import { strFromU8, unzipSync } from 'fflate';

/** Uses no native stream, so it settles under fake timers. */
export function openFakeArchive(bytes) {
  return {
    size: bytes.length,
    listEntries: async () =>
      Object.entries(unzipSync(bytes)).map(([path, content]) => ({
        path,
        size: content.length,
        isEncrypted: false,
      })),
    readEntry: async path => strFromU8(unzipSync(bytes)[path]),
    deleteCopy: () => Promise.resolve(),
  };
}
