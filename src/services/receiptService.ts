import type { Adapters, ImagePickResult } from '../types/adapters';

export interface ReadProgress {
  imageNumber: number;
  imageCount: number;
}

export interface ReadRequest {
  /** Captures or picks the images. */
  acquireImages(): Promise<ImagePickResult>;
  maxImageCount: number;
  isCancelled(): boolean;
  onProgress(progress: ReadProgress): void;
}

export type ReadResult =
  | { status: 'read'; pages: string[][]; unreadImageCount: number }
  | { status: 'cancelled' | 'denied' | 'failed' | 'tooManyImages' };

type ReceiptAdapters = Pick<Adapters, 'receiptReader' | 'receiptImageStore'>;

// A cancelled read continues inside the OCR engine and can overlap the next
// request. Deletion covers every image, so only the last request performs it.
let activeRequestCount = 0;
let lastDeletion: Promise<void> = Promise.resolve();

async function readPages(
  { receiptReader }: ReceiptAdapters,
  request: ReadRequest,
): Promise<ReadResult> {
  const images = await request.acquireImages();
  if (images.status !== 'picked') {
    return images;
  }
  const imageCount = images.uris.length;
  if (imageCount > request.maxImageCount) {
    return { status: 'tooManyImages' };
  }
  const pages: string[][] = [];
  for (const [index, uri] of images.uris.entries()) {
    if (request.isCancelled()) {
      break;
    }
    request.onProgress({ imageNumber: index + 1, imageCount });
    const lines = await receiptReader.read(uri).catch(() => []);
    if (lines.length > 0) {
      pages.push(lines);
    }
  }
  return pages.length > 0
    ? { status: 'read', pages, unreadImageCount: imageCount - pages.length }
    : { status: 'failed' };
}

/** Returns each image's text rows, and deletes the app's copies whatever the outcome. Never rejects. */
export async function readReceiptImages(
  adapters: ReceiptAdapters,
  request: ReadRequest,
): Promise<ReadResult> {
  activeRequestCount += 1;
  // A deletion that is still running would include the images of this request.
  await lastDeletion;
  const result = await readPages(adapters, request).catch((): ReadResult => ({
    status: 'failed',
  }));
  activeRequestCount -= 1;
  if (activeRequestCount === 0) {
    // The next read and the next start repeat a failed deletion.
    lastDeletion = adapters.receiptImageStore
      .deleteReceiptImages()
      .catch(console.warn);
    await lastDeletion;
  }
  return request.isCancelled() ? { status: 'cancelled' } : result;
}
