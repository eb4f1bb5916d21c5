import { screen } from '@testing-library/react-native';
import {
  fixture,
  flushUpdates,
  renderApp,
  resumeApp,
  t,
} from './support/appFixture';
import {
  expectFooterTotal,
  expectNoText,
  expectText,
  getButton,
  getReviewRow,
  measureList,
  openAddPurchase,
  pickImages,
  pressButton,
  typeText,
} from './support/interactions';
import { createReceipt, readTables } from './support/records';

const READ_FAILURE_MESSAGE = "Couldn't read text — add items by hand";
const OVERLAPPING_IMAGES = [
  createReceipt('두부 2,500 1 2,500', '양파 3,000 1 3,000'),
  ['양파 3,000 1 3,000', '감자 4,000 1 4,000'],
  ['감자 4,000 1 4,000', '우유 2,800 1 2,800', '합계 12,300'],
];
const [FIRST_IMAGE, SECOND_IMAGE, THIRD_IMAGE] = OVERLAPPING_IMAGES;

/** Returns an image whose read stays pending until `completeRead` is called. */
function createPendingImage(rows) {
  let resolveImage;
  const image = new Promise(resolve => {
    resolveImage = resolve;
  });
  const completeRead = () => {
    resolveImage(rows);
    return flushUpdates();
  };
  return { image, completeRead };
}

it('deletes images left by an earlier run at startup', async () => {
  fixture.device.imageCopies.set('file:///cache/stale.jpg', FIRST_IMAGE);
  await renderApp();

  expect(fixture.device.imageCopies.size).toBe(0);
});

describe('the photo library', () => {
  beforeEach(() => openAddPurchase());

  it('joins overlapping images into one purchase and deletes them', async () => {
    await pickImages(...OVERLAPPING_IMAGES);
    await measureList();
    expect(fixture.device.imageCopies.size).toBe(0);
    expect(
      screen.getAllByText(t('exclusions.overlap'), { exact: false }),
    ).toHaveLength(2);

    await pressButton('Save');
    expect(await readTables()).toMatchObject({
      purchases: [{ total: 12300 }],
      ingredients: ['두부', '양파', '감자', '우유'].map(name => ({ name })),
    });
  });

  it('keeps edits and removals when another image is added', async () => {
    await pickImages(FIRST_IMAGE);
    expectText(t('totalCheck.unread'));
    await typeText(t('purchase.store'), '동네 가게');
    await typeText(t('purchase.amount'), '3,300', getReviewRow('양파'));
    await typeText(t('purchase.itemName'), '햇양파', getReviewRow('양파'));
    await pressButton(t('common.remove', { name: '두부' }));

    await pickImages(SECOND_IMAGE);
    await pressButton('Save');

    expect(await readTables()).toMatchObject({
      purchases: [{ store: '동네 가게' }],
      ingredients: [
        { name: '햇양파', price: 3300 },
        { name: '감자', price: 4000 },
      ],
    });
  });

  it('shows progress, and discards the result and the images on cancel', async () => {
    const first = createPendingImage(FIRST_IMAGE);
    const second = createPendingImage(SECOND_IMAGE);
    await pickImages(first.image, second.image, THIRD_IMAGE);
    expectText(t('purchase.readingMany', { imageNumber: 1, imageCount: 3 }));
    await first.completeRead();
    expectText(t('purchase.readingMany', { imageNumber: 2, imageCount: 3 }));

    await pressButton(t('common.cancel'));
    expect(getButton('Manual')).toBeEnabled();
    await second.completeRead();

    expect(screen.queryAllByTestId('review-row')).toHaveLength(0);
    expect(fixture.adapters.receiptReader.read).toHaveBeenCalledTimes(2);
    expect(fixture.device.imageCopies.size).toBe(0);
  });

  it.each([
    ['rejects', new Error('injected recognition failure')],
    ['returns no text', []],
    ['returns text without items', ['안녕하세요']],
  ])('opens an empty table when the reader %s', async (_outcome, image) => {
    await pickImages(image);

    expectText(READ_FAILURE_MESSAGE);
    expect(screen.getByLabelText(t('purchase.itemName'))).toHaveDisplayValue(
      '',
    );
    expect(fixture.device.imageCopies.size).toBe(0);
  });

  it('keeps the readable images when another one fails', async () => {
    await pickImages(FIRST_IMAGE, new Error('injected recognition failure'));

    expectText(t('importProblems.partlyFailed'));
    expectFooterTotal('5,500 won');
  });

  it('refuses 11 images without reading them', async () => {
    await pickImages(...Array(11).fill(FIRST_IMAGE));

    expectText(t('importProblems.tooManyImages', { maxImageCount: 10 }));
    expect(fixture.adapters.receiptReader.read).not.toHaveBeenCalled();
    expect(fixture.device.imageCopies.size).toBe(0);
  });

  it('counts the images of earlier picks towards the limit', async () => {
    await pickImages(...Array(9).fill(FIRST_IMAGE));
    await pickImages(SECOND_IMAGE);
    expectNoText(t('importProblems.tooManyImages'));

    await pickImages(THIRD_IMAGE);
    expectText(t('importProblems.tooManyImages'));
    expect(fixture.adapters.receiptImageStore.pickImages.mock.calls).toEqual([
      [10],
      [1],
    ]);
  });

  it('refuses 501 rows and accepts 500', async () => {
    const createImage = rowCount =>
      createReceipt(...Array(rowCount).fill('두부 1,000 1 1,000'));
    await pickImages(createImage(501));
    expectText(t('importProblems.tooManyRows', { maxRowCount: 500 }));

    await pickImages(createImage(500));
    expectNoText(t('importProblems.tooManyRows'));
    expectFooterTotal('500,000 won');
  });

  it('explains a denial, links to Settings and keeps Manual available', async () => {
    fixture.adapters.receiptImageStore.pickImages.mockResolvedValue({
      status: 'denied',
    });
    await pressButton('Photo library');
    expectText(t('importProblems.denied'));

    await pressButton(t('common.openSettings'));
    expect(fixture.adapters.permissions.openSettings).toHaveBeenCalledTimes(1);
    expect(getButton('Manual')).toBeEnabled();
  });

  it('shows no error when the picker is cancelled', async () => {
    fixture.adapters.receiptImageStore.pickImages.mockResolvedValue({
      status: 'cancelled',
    });
    await pressButton('Photo library');

    expectNoText(READ_FAILURE_MESSAGE);
    expect(getButton('Manual')).toBeEnabled();
  });
});

describe('the camera', () => {
  const getCameraView = () => screen.getByTestId('camera-view');

  beforeEach(() => openAddPurchase());

  it('requests access on tap, reads the photo and deletes it', async () => {
    fixture.device.nextImages = [FIRST_IMAGE];
    expect(fixture.adapters.permissions.requestCamera).not.toHaveBeenCalled();

    await pressButton('Camera');
    await pressButton(t('camera.shutter'));

    expectFooterTotal('5,500 won');
    expect(fixture.device.imageCopies.size).toBe(0);
  });

  it('explains a denial and checks again on return from Settings', async () => {
    fixture.device.isCameraGranted = false;
    await pressButton('Camera');
    await pressButton(t('common.openSettings'));
    await resumeApp();
    expectText(t('camera.denied'));

    fixture.device.isCameraGranted = true;
    await resumeApp();

    expect(getButton(t('camera.shutter'))).toBeEnabled();
    expect(fixture.adapters.permissions.requestCamera).toHaveBeenCalledTimes(1);
  });

  it('offers manual entry on a device without a camera', async () => {
    fixture.device.camera = null;
    await pressButton('Camera');
    expectText(t('camera.unavailable'));
    expectNoText(t('common.openSettings'));

    await pressButton('Manual');
    expect(screen.getByLabelText(t('purchase.itemName'))).toBeOnTheScreen();
  });

  it('switches the torch on and off', async () => {
    await pressButton('Camera');
    await pressButton(t('camera.torchOn'));
    expect(getCameraView()).toHaveProp('isTorchOn', true);

    await pressButton(t('camera.torchOff'));
    expect(getCameraView()).toHaveProp('isTorchOn', false);
  });

  it('has no torch button when the camera has no torch', async () => {
    fixture.device.camera = { hasTorch: false };
    await pressButton('Camera');

    expect(getButton(t('camera.shutter'))).toBeEnabled();
    expect(screen.queryByLabelText(t('camera.torchOn'))).not.toBeOnTheScreen();
  });

  it('returns to the filled table on Back', async () => {
    await pickImages(FIRST_IMAGE);
    await pressButton('Camera');
    await pressButton(t('common.back'));

    expectNoText(t('discard.title'));
    expectFooterTotal('5,500 won');
  });
});
