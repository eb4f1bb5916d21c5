import { createReceiptImageStore } from '../../../src/native/receiptImageStore';
import { createFakeFileSystem } from './createFakeFileSystem';

function createAsset(id, width = 1080) {
  return {
    uri: `file:///data/user/0/app.bapsem/cache/rn_image_picker_lib_temp_${id}.jpg`,
    originalPath: `/storage/emulated/0/DCIM/Camera/${id}.jpg`,
    fileName: `${id}.jpg`,
    fileSize: 48213,
    type: 'image/jpeg',
    width,
    height: width,
  };
}

function createTestStore(platform, response = {}) {
  const storage = createFakeFileSystem(platform);
  const launchImageLibrary = jest.fn(async () => response);
  const store = createReceiptImageStore({
    platform,
    fileSystem: storage.fileSystem,
    launchImageLibrary,
  });
  const addTemporaryFile = name =>
    storage.addFile(`${storage.fileSystem.TemporaryDirectoryPath}/${name}`);
  return { ...storage, store, launchImageLibrary, addTemporaryFile };
}

describe('pickImages', () => {
  it('returns the URI of every copy in order, even above selectionLimit', async () => {
    const assets = ['c', 'a', 'b'].map(id => createAsset(id));
    const { store, launchImageLibrary } = createTestStore('android', {
      assets,
    });
    expect(await store.pickImages(2)).toEqual({
      status: 'picked',
      uris: assets.map(asset => asset.uri),
    });
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 2,
    });
  });

  it.each([
    ['a cancellation', 'cancelled', { didCancel: true }],
    ['a permission error', 'denied', { errorCode: 'permission' }],
    [
      'another error',
      'failed',
      { errorCode: 'others', errorMessage: 'Unsupported file type' },
    ],
    ['an empty selection', 'failed', { assets: [] }],
    [
      'an image that iOS did not load',
      'failed',
      { assets: [createAsset('a'), createAsset('b', 0)] },
    ],
    [
      'an image that Android did not decode',
      'failed',
      { assets: [createAsset('a', -1)] },
    ],
  ])('maps %s to %s', async (_description, status, response) => {
    const { store } = createTestStore('android', response);
    expect(await store.pickImages(10)).toEqual({ status });
  });
});

describe('deleteReceiptImages', () => {
  it.each([
    {
      platform: 'android',
      imageNames: [
        'VisionCamera_8391.jpg',
        'rn_image_picker_lib_temp_1f.png',
        'rn_image_picker_lib_temp_2e.null',
      ],
      otherNames: ['thumbnail.jpg', 'journal'],
    },
    {
      platform: 'ios',
      imageNames: ['1F.jpeg', '2E.jpg', '3D.png', '4C.gif', '5B.HEIC'],
      otherNames: ['CFNetworkDownload_1.tmp'],
    },
  ])(
    'deletes only camera and picker files on $platform',
    async ({ platform, imageNames, otherNames }) => {
      const { store, addTemporaryFile, listFileNames } =
        createTestStore(platform);
      [
        ...imageNames,
        ...otherNames,
        'VisionCamera_directory.jpg/nested',
      ].forEach(addTemporaryFile);
      await store.deleteReceiptImages();
      expect(listFileNames()).toEqual([...otherNames, 'nested']);
    },
  );

  it('keeps the original of a picked photo', async () => {
    const asset = createAsset('a');
    const { store, addFile, files } = createTestStore('android', {
      assets: [asset],
    });
    addFile(asset.originalPath);
    addFile(new URL(asset.uri).pathname);
    await store.pickImages(1);
    await store.deleteReceiptImages();
    expect([...files.keys()]).toEqual([asset.originalPath]);
  });

  it('deletes the other images and rejects when one deletion fails', async () => {
    const { store, fileSystem, addTemporaryFile, listFileNames } =
      createTestStore('ios');
    ['1F.jpg', '2E.jpg'].forEach(addTemporaryFile);
    fileSystem.unlink.mockRejectedValueOnce(new Error('EPERM'));
    await expect(store.deleteReceiptImages()).rejects.toThrow('EPERM');
    expect(listFileNames()).toEqual(['1F.jpg']);
  });
});
