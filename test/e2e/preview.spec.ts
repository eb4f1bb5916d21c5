import { ORDER_IMAGE_PATH } from './support/AppDriver';
import { expect, test } from './support/fixtures';

test('the sample database is separate from the main database', async ({
  app,
}) => {
  await app.openPreview('?sample');
  await app.openTab('Compare');
  for (const month of ['December 2026', 'November 2026', 'October 2026']) {
    await app.tapButton('Previous month');
    await expect(app.page.getByRole('radio', { name: month })).toBeChecked();
    await expect(app.getElement('saving-card')).toContainText(
      app.strings.compare.saving,
    );
  }
  await app.openPreview();
  await expect(app.getText(app.strings.fridge.empty)).toBeVisible();
});

test('a desktop window shows the app and its sheets at phone width', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.openPreview();
  await app.openTab('Meals');
  await app.tapButton('Log a meal');
  expect((await page.locator('#root').boundingBox()).width).toBe(430);
  expect((await page.getByRole('dialog').boundingBox()).width).toBe(430);
});

test('the sample order screenshot is saved as an online order', async ({
  app,
}) => {
  await app.openPreview();
  await app.tapButton('Add purchase');
  await app.chooseFiles(ORDER_IMAGE_PATH, () => app.tapSource('library'));
  await expect(app.getText('Matches the printed')).toBeVisible({
    timeout: 90_000,
  });
  const total = await app.getElement('footer-total').textContent();
  await app.saveForm();
  await app.openTab('Compare');
  await app.tapElement(app.getElement('grocery-card', total));
  await expect(app.getElement('purchase-card')).toContainText('Online order');
});

test('a second browser tab does not overwrite a save from the first', async ({
  app,
  context,
}) => {
  await app.openPreview();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await secondPage.getByText(app.strings.fridge.empty).waitFor();
  await app.addPurchase([{ name: 'pork' }]);
  await expect(secondPage.getByTestId('ingredient-card')).toContainText('pork');
});

test('Hangul composition filters the fridge at each state and is not interrupted', async ({
  app,
  page,
  context,
}) => {
  await app.openPreview();
  await app.addPurchase([{ name: '삼겹살' }, { name: '두부' }]);
  const session = await context.newCDPSession(page);
  await page.getByRole('searchbox').focus();
  for (const states of [
    ['ㅅ', '사', '삼'],
    ['ㄱ', '겨', '겹'],
  ]) {
    for (const text of states) {
      await session.send('Input.imeSetComposition', {
        text,
        selectionStart: 1,
        selectionEnd: 1,
      });
      await expect(app.getElement('ingredient-card')).toHaveText([/삼겹살/]);
    }
    await session.send('Input.insertText', { text: states[2] });
  }
  await expect(page.getByRole('searchbox')).toHaveValue('삼겹');
});

test('a save that IndexedDB refuses is saved once on retry', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.openTab('Meals');
  await app.openMealForm('New meal out');
  await app.getField('Amount paid').fill('9000');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('injected failure', 'QuotaExceededError');
    };
  });
  await app.tapButton('Save');
  await expect(app.getText("Couldn't save, try again")).toBeVisible();
  await app.saveForm();
  await page.reload();
  await app.openTab('Meals');
  await expect(app.getElement('meal-card')).toHaveText([/9,000 won/]);
});
