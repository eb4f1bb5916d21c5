import { strFromU8, unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import { RECEIPT_IMAGE_PATH } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const EMPTY_FRIDGE = 'Your fridge is empty — scan a receipt or add an item.';
const PORK = { name: 'pork', amount: '7,000' };
const KIMCHI = { name: 'kimchi', amount: '3333' };
const RICE = { name: 'rice', amount: '4400', bowlCount: '20' };

async function fillPorkMeal(app) {
  await app.openPreview();
  await app.addPurchase([PORK, KIMCHI, RICE]);
  await app.openTab('Meals');
  await app.openMealForm('New home meal');
  for (const { name } of [PORK, KIMCHI, RICE]) {
    await app.pickIngredient(name);
  }
  await app.tapButton('Decrease kimchi');
  await app.tapButton('2 bowls');
}

async function expectFridgeCard(app, name, text) {
  await app.openTab('Fridge');
  await expect(app.getElement('ingredient-card', name)).toContainText(text);
}

test('1. a fresh install shows the empty fridge', async ({ app }) => {
  await app.openPreview();
  await expect(app.getText(EMPTY_FRIDGE)).toBeVisible();
  await expect(app.getElement('ingredient-card')).toHaveCount(0);
  await app.openTab('Meals');
  await expect(app.getText(app.strings.meal.empty)).toBeVisible();
});

test('2. a manual purchase appears in the fridge and survives a reload', async ({
  app,
  page,
}) => {
  await app.openPreview();
  await app.addPurchase([PORK]);
  await expectFridgeCard(app, 'pork', /7,000 won.*100% left/);
  await page.reload();
  await expectFridgeCard(app, 'pork', /7,000 won.*100% left/);
});

test('3. a home meal costs the sum of its shares', async ({ app }) => {
  await fillPorkMeal(app);
  await expect(app.getElement('footer-total')).toHaveText('2,340 won');
  await app.saveForm();
  await app.tapElement(app.getElement('meal-card', '2,340 won'));
  await expect(app.getButton('pork 20% 1,400 won')).toBeVisible();
  await expect(app.getButton('kimchi 15% 500 won')).toBeVisible();
  await expect(app.getButton('rice 2 bowls 440 won')).toBeVisible();
  await expect(app.getElement('bill-total')).toHaveText('2,340 won');
});

test('4. a share above the remaining share is rejected', async ({ app }) => {
  await fillPorkMeal(app);
  await app.saveForm();
  await expectFridgeCard(app, 'pork', '80% left');
  await app.openTab('Meals');
  await app.openMealForm('New home meal');
  await app.pickIngredient('pork');
  await app.tapButton('90%');
  await expect(app.getText('Only 80% left')).toBeVisible();
  await expect(app.getElement('stepper-value')).toHaveText('20%');
  await app.tapButton('80%');
  await expect(app.getText('Only 80% left')).toBeHidden();
  await expect(app.getElement('footer-total')).toHaveText('5,600 won');
});

test('5. deleting a meal returns its shares', async ({ app }) => {
  await fillPorkMeal(app);
  await app.saveForm();
  await app.tapElement(app.getElement('meal-card'));
  await app.tapButton('Delete');
  await app.tapSheetButton('Delete');
  await expect(app.getText(app.strings.meal.empty)).toBeVisible();
  await expectFridgeCard(app, 'pork', '100% left');
  await expectFridgeCard(app, 'rice', '20 bowls left');
});

test('6. Compare floors both averages and subtracts them', async ({ app }) => {
  await app.openPreview();
  // 29 bowls at 2,800 won and 20% of 14,700 won make 30 meals for 84,140 won.
  await app.addPurchase([
    { name: 'rice', amount: '84000', bowlCount: '30' },
    { name: 'beef', amount: '14700' },
  ]);
  await app.openTab('Meals');
  for (const name of ['beef', ...Array(29).fill('rice')]) {
    await app.logHomeMeal([name]);
  }
  await app.logOutsideMeal({ amount: '9000' });
  await app.logOutsideMeal({ amount: '11000' });
  await app.logOutsideMeal({ kind: 'delivery', amount: '15500' });
  await app.logOutsideMeal({ kind: 'delivery', amount: '22000' });
  await app.openTab('Compare');
  await expect(app.getElement('home-card')).toContainText(
    /30 meals\s*2,804 won a meal.*84,140 won/,
  );
  await expect(app.getElement('outside-card')).toContainText(
    /4 meals\s*14,375 won a meal.*57,500 won/,
  );
  await expect(app.getElement('saving-card')).toContainText('11,571 won');
});

test('7. manual entry saves when camera access is denied', async ({ app }) => {
  await app.openPreview('?camera=denied');
  await app.tapButton('Add purchase');
  await app.tapSource('camera');
  await expect(app.getText('Bapsem needs camera access')).toBeVisible();
  await expect(app.getButton('Open Settings')).toBeVisible();
  await app.tapSource('manual');
  await app.typeItems([PORK]);
  await app.saveForm();
  await expectFridgeCard(app, 'pork', '7,000 won');
});

function recordObjectUrls() {
  const createObjectUrl = URL.createObjectURL;
  window.objectUrls = [];
  URL.createObjectURL = blob => {
    const url = createObjectUrl(blob);
    if (blob.type.startsWith('image/')) {
      window.objectUrls.push(url);
    }
    return url;
  };
  const revokeObjectUrl = URL.revokeObjectURL;
  window.revokedUrls = [];
  URL.revokeObjectURL = url => {
    window.revokedUrls.push(url);
    revokeObjectUrl(url);
  };
}

async function readBrowserStorage() {
  const getResult = request =>
    new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
  const values = [
    ...Object.values(localStorage),
    ...Object.values(sessionStorage),
    ...(await caches.keys()),
  ];
  for (const { name } of await indexedDB.databases()) {
    const database = await getResult(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const records = await getResult(
        database.transaction(storeName).objectStore(storeName).getAll(),
      );
      values.push(...records.map(bytes => new TextDecoder().decode(bytes)));
    }
  }
  return {
    values,
    objectUrls: window.objectUrls,
    revokedUrls: window.revokedUrls,
  };
}

test('8. a scan saves only ticked rows and stores no image', async ({
  app,
  page,
}) => {
  await page.addInitScript(recordObjectUrls);
  await page.setViewportSize({ width: 390, height: 2400 });
  await app.openPreview();
  await app.scanReceipt(RECEIPT_IMAGE_PATH);
  await expect(app.getText('Matches the printed')).toBeVisible();

  const tofuRow = app
    .getElement('review-row')
    .filter({ has: page.getByRole('checkbox', { name: /Include .*두부/ }) });
  await app.getField('Amount', tofuRow).fill('1234');
  await page.getByRole('checkbox', { name: /Include .*김치/ }).click();
  const totalToggle = page.getByRole('checkbox', { name: /Include 합계/ });
  const footerTotal = await app.getElement('footer-total').textContent();
  await expect(totalToggle).not.toBeChecked();
  await totalToggle.check();
  await expect(app.getElement('footer-total')).not.toHaveText(footerTotal);
  await totalToggle.uncheck();
  await expect(app.getElement('footer-total')).toHaveText(footerTotal);
  const foodRowCount = await page
    .getByRole('checkbox', { name: 'Not food', checked: false })
    .count();
  await app.saveForm();

  await expect(app.getElement('ingredient-card')).toHaveCount(foodRowCount);
  await expect(app.getElement('ingredient-card', '두부')).toContainText(
    '1,234 won',
  );
  await expect(
    app.getElement('ingredient-card', /김치|합계|부가세|할인|봉투/),
  ).toHaveCount(0);
  const { values, objectUrls, revokedUrls } =
    await page.evaluate(readBrowserStorage);
  expect(values.map(value => value.slice(0, 15))).toEqual(['SQLite format 3']);
  expect(
    values[0].includes('PNG\r\n') || values[0].includes('iVBORw0KGgo'),
  ).toBe(false);
  expect(objectUrls).toHaveLength(1);
  expect(revokedUrls).toContain(objectUrls[0]);
});

test('9. logging and Compare work offline', async ({ app, page, context }) => {
  await app.openPreview();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await app.addPurchase([PORK]);
  await app.openTab('Meals');
  await app.logHomeMeal(['pork']);
  await app.logOutsideMeal({
    kind: 'delivery',
    title: 'chicken',
    amount: '21000',
  });
  await app.openTab('Compare');
  await expect(app.getElement('saving-card')).toContainText('19,600 won');
});

test('10. Cook lists a dish under Missing 1 with the missing ingredient', async ({
  app,
}) => {
  await app.openPreview();
  await app.addPurchase([PORK, KIMCHI]);
  await app.openTab('Cook');
  const dish = app.getElement('dish-card', /Kimchi stew/);
  await expect(dish).toContainText('Missing: Tofu');
  await expect(
    dish.locator('xpath=preceding::*[@role="heading"][1]'),
  ).toHaveText('Missing 1');
});

test('11. an export holds every record and restores them after Delete all', async ({
  app,
  page,
}) => {
  await fillPorkMeal(app);
  await app.saveForm();
  await app.logOutsideMeal({ title: 'noodles', amount: '9000' });
  const exportBackup = async () => {
    await app.openTab('Settings');
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.tapButton('Export all data'),
    ]);
    const path = await download.path();
    const files = unzipSync(readFileSync(path));
    expect(Object.keys(files)).toEqual(['backup.json']);
    return { path, backup: JSON.parse(strFromU8(files['backup.json'])) };
  };
  const { path, backup } = await exportBackup();
  expect(backup).toMatchObject({
    schemaVersion: 1,
    purchases: [{ total: 14733 }],
    purchaseLines: [{ amount: 7000 }, { amount: 3333 }, { amount: 4400 }],
    ingredients: [
      { remainingPct: 80 },
      { remainingPct: 85 },
      { remainingBowls: 18 },
    ],
    meals: [{ total: 2340 }, { title: 'noodles', paid: 9000 }],
    mealLines: [{ cost: 1400 }, { cost: 500 }, { cost: 440 }],
    settings: { riceBowlsPerKg: 10, remindersOn: false },
  });

  await app.tapButton('Delete all data');
  await expect(app.getButton('Delete everything')).toBeDisabled();
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.tapSheetButton('Delete everything');
  await app.openTab('Fridge');
  await expect(app.getText(EMPTY_FRIDGE)).toBeVisible();

  await app.importBackup(path);
  await expectFridgeCard(app, 'pork', '80% left');
  expect((await exportBackup()).backup).toEqual({
    ...backup,
    exportedAt: expect.any(String),
  });
});
