import { RECEIPT_IMAGE_PATH } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const NAMES = ['pork', 'kimchi', 'tofu'];

async function logFirstMeal(app) {
  await app.openPreview();
  await app.addPurchase(NAMES.map(name => ({ name, amount: '2000' })));
  await app.openTab('Meals');
  await app.openMealForm('New home meal');
  for (const name of NAMES) {
    await app.pickIngredient(name);
    await app.tapButton('50%', app.getElement('meal-line', name));
  }
  await app.saveForm();
  app.tapCount = 0;
}

test('a receipt takes 4 taps', async ({ app }) => {
  await app.openPreview();
  await app.scanReceipt(RECEIPT_IMAGE_PATH);
  await expect(app.getText('Matches the printed')).toBeVisible();
  await app.saveForm();
  await expect(app.getElement('ingredient-card', '삼겹살')).toBeVisible();
  expect(app.tapCount).toBe(4);
});

test('a repeat meal takes 3 taps', async ({ app }) => {
  await logFirstMeal(app);
  await app.openMealForm(/3,000 won/);
  await app.saveForm();
  await expect(app.getElement('meal-card', '3,000 won')).toHaveCount(2);
  expect(app.tapCount).toBe(3);
});

test('a new meal of three previously used ingredients takes 6 taps', async ({
  app,
}) => {
  await logFirstMeal(app);
  await app.logHomeMeal(NAMES);
  await expect(app.getElement('meal-card', '3,000 won')).toHaveCount(2);
  expect(app.tapCount).toBe(6);
});
