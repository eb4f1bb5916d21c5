import { readReceiptImages } from '../../../src/services/receiptService';

/** The images that exist in the app's storage. */
let storedUris;
let read, deleteReceiptImages;

async function readStoredImage(uri) {
  if (!storedUris.has(uri)) {
    throw new Error(`uri=${uri} does not exist`);
  }
  return [`text of ${uri}`];
}

beforeEach(() => {
  storedUris = new Set();
  read = jest.fn(readStoredImage);
  deleteReceiptImages = jest.fn(async () => storedUris.clear());
});

afterEach(() => jest.restoreAllMocks());

function startRead(uris, overrides = {}) {
  return readReceiptImages(
    { receiptReader: { read }, receiptImageStore: { deleteReceiptImages } },
    {
      async acquireImages() {
        uris.forEach(uri => storedUris.add(uri));
        return { status: 'picked', uris };
      },
      maxImageCount: 3,
      isCancelled: () => false,
      onProgress() {},
      ...overrides,
    },
  );
}

/** Suspends the next call of `mockFunction` and returns the function that resumes it. */
function suspendNextCall(mockFunction) {
  const implementation = mockFunction.getMockImplementation();
  let resumeCall;
  const resumed = new Promise(resolve => (resumeCall = resolve));
  mockFunction.mockImplementationOnce((...args) =>
    resumed.then(() => implementation(...args)),
  );
  return resumeCall;
}

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

describe('one request', () => {
  it('reads up to maxImageCount images in order, reports progress and deletes them', async () => {
    const onProgress = jest.fn();
    expect(await startRead(['a', 'b', 'c'], { onProgress })).toEqual({
      status: 'read',
      pages: [['text of a'], ['text of b'], ['text of c']],
      unreadImageCount: 0,
    });
    expect(onProgress.mock.calls.flat()).toEqual(
      [1, 2, 3].map(imageNumber => ({ imageNumber, imageCount: 3 })),
    );
    expect(storedUris.size).toBe(0);
  });

  it('deletes more than maxImageCount images without reading them', async () => {
    expect(await startRead(['a', 'b', 'c', 'd'])).toEqual({
      status: 'tooManyImages',
    });
    expect(read).not.toHaveBeenCalled();
    expect(storedUris.size).toBe(0);
  });

  it('counts the images that fail or have no text', async () => {
    read
      .mockRejectedValueOnce(new Error('decode failed'))
      .mockResolvedValueOnce([]);
    expect(await startRead(['a', 'b', 'c'])).toEqual({
      status: 'read',
      pages: [['text of c']],
      unreadImageCount: 2,
    });
    expect(storedUris.size).toBe(0);
  });

  it.each([
    ['returns no text', async () => []],
    ['rejects', () => Promise.reject(new Error('decode failed'))],
    [
      'throws',
      () => {
        throw new Error('module not linked');
      },
    ],
  ])(
    'fails and deletes the image when the reader %s',
    async (_, implementation) => {
      read.mockImplementation(implementation);
      expect(await startRead(['a'])).toEqual({ status: 'failed' });
      expect(storedUris.size).toBe(0);
    },
  );

  it.each([
    ['cancelled', 'is cancelled', async () => ({ status: 'cancelled' })],
    ['denied', 'is denied', async () => ({ status: 'denied' })],
    ['failed', 'fails', async () => ({ status: 'failed' })],
    ['failed', 'rejects', () => Promise.reject(new Error('capture failed'))],
  ])(
    'returns %s and deletes partial files when the picker %s',
    async (status, _, acquireImages) => {
      storedUris.add('partial');
      expect(await startRead([], { acquireImages })).toEqual({ status });
      expect(storedUris.size).toBe(0);
    },
  );

  it('finishes the current image when cancelled, skips the rest and then deletes all', async () => {
    let isCancelled = false;
    const resumeRead = suspendNextCall(read);
    const result = startRead(['a', 'b'], { isCancelled: () => isCancelled });
    await flushPromises();
    isCancelled = true;
    await flushPromises();
    expect(storedUris.size).toBe(2);
    resumeRead();
    expect(await result).toEqual({ status: 'cancelled' });
    expect(read.mock.calls).toEqual([['a']]);
    expect(storedUris.size).toBe(0);
  });

  it('returns the text when deletion fails, and the next request deletes the image', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    deleteReceiptImages.mockRejectedValueOnce(new Error('unlink failed'));
    expect(await startRead(['a'])).toMatchObject({ status: 'read' });
    expect(storedUris.size).toBe(1);
    expect(await startRead(['b'])).toMatchObject({ status: 'read' });
    expect(storedUris.size).toBe(0);
  });
});

describe('overlapping requests', () => {
  it.each([
    [0, 1],
    [1, 0],
  ])(
    'delete nothing when request %d ends while request %d reads',
    async (firstIndex, lastIndex) => {
      const resumeReads = [suspendNextCall(read), suspendNextCall(read)];
      const results = [startRead(['a']), startRead(['b'])];
      resumeReads[firstIndex]();
      await results[firstIndex];
      expect(deleteReceiptImages).not.toHaveBeenCalled();
      resumeReads[lastIndex]();
      expect(await results[lastIndex]).toMatchObject({ status: 'read' });
      expect(storedUris.size).toBe(0);
    },
  );

  it('do not lose an image to a deletion that is still running', async () => {
    const resumeDeletion = suspendNextCall(deleteReceiptImages);
    const earlierResult = startRead(['a']);
    await flushPromises();
    const resumeRead = suspendNextCall(read);
    const laterResult = startRead(['b']);
    await flushPromises();
    resumeDeletion();
    await earlierResult;
    resumeRead();
    expect(await laterResult).toMatchObject({
      status: 'read',
      pages: [['text of b']],
    });
    expect(storedUris.size).toBe(0);
  });
});
