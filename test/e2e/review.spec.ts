import { RECEIPT_IMAGE_PATH } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('the footer leads to a guessed bowl count that is out of view', async ({
  app,
}) => {
  await app.openPreview();
  await app.scanReceipt(RECEIPT_IMAGE_PATH);
  await expect(app.getButton('Set to 12 bowls')).not.toBeInViewport();
  await app.tapButton('1 item to check');
  await expect(app.getButton('Set to 12 bowls')).toBeInViewport();
  await app.tapButton('Set to 12 bowls');
  await expect(app.getButton('1 item to check')).toBeHidden();
});

test('a refused save scrolls to an invalid row that is not rendered', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.tapButton('Add purchase');
  await app.tapSource('manual');
  await app.typeItems(
    Array.from({ length: 40 }, (_, index) => ({
      name: `item ${index}`,
      amount: index === 8 ? '-1' : '1000',
    })),
  );
  await expect(
    page.getByRole('checkbox', { name: 'Include item 8' }),
  ).toHaveCount(0);
  await app.tapButton('Save');
  await expect(
    app.getText(app.strings.fieldErrors.amountNegative),
  ).toBeInViewport();
  await expect(app.getElement('footer-total')).toHaveText('39,000 won');
});
