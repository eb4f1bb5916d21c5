import type {
  BackupArchive,
  ReceiptImageStore,
} from '../../src/types/adapters';
import { createZip, openZip } from './zipArchive';

/** Resolves to an empty array when the dialog is cancelled. */
function pickFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
      hidden: true,
    });
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

/** Object URLs stand in for the phone's temporary files. */
function createUrlStore(): {
  createUrl(blob: Blob): string;
  revokeUrls(): Promise<void>;
} {
  const urls: string[] = [];
  return {
    createUrl(blob) {
      const url = URL.createObjectURL(blob);
      urls.push(url);
      return url;
    },
    async revokeUrls() {
      urls.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
  };
}

const imageUrls = createUrlStore();
const archiveUrls = createUrlStore();

export const receiptImageStore: ReceiptImageStore = {
  async pickImages(selectionLimit) {
    const files = await pickFiles('image/*', selectionLimit > 1);
    return files.length > 0
      ? { status: 'picked', uris: files.map(imageUrls.createUrl) }
      : { status: 'cancelled' };
  },
  deleteReceiptImages: imageUrls.revokeUrls,
};

export const backupArchive: BackupArchive = {
  async shareArchive(archiveName, entryName, text) {
    const blob = new Blob([createZip(entryName, text) as BlobPart], {
      type: 'application/zip',
    });
    Object.assign(document.createElement('a'), {
      href: archiveUrls.createUrl(blob),
      download: archiveName,
    }).click();
  },
  async pickArchive() {
    const [file] = await pickFiles('.zip', false);
    return file ? openZip(new Uint8Array(await file.arrayBuffer())) : null;
  },
  deleteTemporaryFiles: archiveUrls.revokeUrls,
};
