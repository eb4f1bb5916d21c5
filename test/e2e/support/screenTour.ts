import { RECEIPT_IMAGE_PATH } from './AppDriver';

const LONG_NAME = '국내산무항생제한돈냉장삼겹살구이용'.repeat(3).slice(0, 40);
const LONG_TITLE = 'W'.repeat(40);
const MAX_AMOUNT = '10,000,000';
const BROKEN_FILE = {
  name: 'broken.png',
  mimeType: 'image/png',
  buffer: Buffer.from('not an image'),
};

async function visitEmptyStates(app, inspectScreen) {
  const { purchase, meal, common, settings, deleteAll, backupErrors } =
    app.strings;
  await app.openPreview('?camera=denied&notifications=denied');
  for (const tab of ['Settings', 'Cook', 'Compare', 'Meals', 'Fridge']) {
    await app.openTab(tab);
    await inspectScreen(tab);
  }
  await app.tapButton(purchase.addTitle);
  await inspectScreen('sources');
  await app.tapSource('camera');
  await inspectScreen('camera-denied');
  await app.chooseFiles(BROKEN_FILE, () => app.tapSource('library'));
  await app.getText(app.strings.importProblems.failed).waitFor();
  await inspectScreen('read-failure');
  await app.goBack();

  await app.openTab('Meals');
  for (const form of ['newHome', 'newOutside']) {
    await app.openMealForm(meal[form]);
    await app.tapButton(common.save);
    await inspectScreen(`${form}-error`);
    await app.goBack();
  }
  await app.openTab('Compare');
  for (const testId of ['home-card', 'grocery-card']) {
    await app.tapElement(app.getElement(testId));
    await inspectScreen(`${testId}-list`);
    await app.goBack();
  }
  await app.pickBackup(BROKEN_FILE);
  await app.getText(backupErrors.notZip).waitFor();
  await app.tapElement(
    app.page.getByRole('switch', { name: settings.reminders }),
  );
  await inspectScreen('settings-errors');
  await app.tapButton(deleteAll.title);
  await inspectScreen('delete-all');

  await app.page.addInitScript(() => {
    IDBFactory.prototype.open = () => {
      throw new Error('injected failure');
    };
  });
  await app.page.reload();
  await app.getText(app.strings.recovery.openFailed).waitFor();
  await inspectScreen('recovery');
}

async function visitRecords(app, inspectScreen) {
  const { meal, common } = app.strings;
  await inspectScreen('Fridge');
  await app.tapElement(app.getElement('ingredient-card').first());
  await inspectScreen('ingredient-edit');
  await app.goBack();
  await app.openTab('Meals');
  await inspectScreen('Meals');
  await app.tapButton(meal.log);
  await inspectScreen('meal-sheet');
  await app.tapSheetButton(meal.newOutside);
  await inspectScreen('outside-meal');
  await app.goBack();
  await app.tapElement(app.getElement('meal-card').first());
  await inspectScreen('meal-detail');
  await app.tapButton(meal.logAgain);
  await inspectScreen('repeat-meal');
  await app.goBack();
  await app.goBack();
  await app.openTab('Compare');
  await inspectScreen('Compare');
  await app.tapElement(app.getElement('grocery-card'));
  await inspectScreen('purchases');
  await app.tapElement(app.getElement('purchase-card').first());
  await inspectScreen('purchase-detail');
  await app.tapButton(common.delete);
  await inspectScreen('purchase-delete');
  await app.tapSheetButton(common.cancel);
  await app.goBack();
  await app.goBack();
}

async function visitSampleData(app, inspectScreen) {
  const { purchase, camera, common } = app.strings;
  await app.openPreview('?sample');
  await app.tapButton(purchase.addTitle);
  await app.tapSource('camera');
  await inspectScreen('camera');
  // Holding the OCR model back keeps the progress state on screen.
  const modelRequest = new Promise(resolve =>
    app.page.context().route('**/kor.traineddata.gz', resolve),
  );
  await app.chooseFiles(RECEIPT_IMAGE_PATH, () =>
    app.tapButton(camera.shutter),
  );
  await app.getText(purchase.reading).waitFor();
  await inspectScreen('reading');
  await (await modelRequest).continue();
  await app.getElement('review-row').first().waitFor({ timeout: 90_000 });
  await inspectScreen('review');
  await app.saveForm();
  await visitRecords(app, inspectScreen);
  await app.tapElement(app.getElement('selected-month'));
  await inspectScreen('month-picker');
  await app.tapSheetButton(common.close);
  await app.openTab('Cook');
  await inspectScreen('Cook');
  await app.tapElement(app.getElement('dish-card').nth(1));
  await inspectScreen('dish-detail');
}

async function visitLimitValues(app, inspectScreen) {
  const { purchase, meal, common, shares } = app.strings;
  await app.openPreview();
  await app.tapButton(purchase.addTitle);
  await app.tapSource('manual');
  await app.typeItems([
    { name: LONG_NAME, amount: MAX_AMOUNT },
    { name: '햇반 210g*24', amount: '7.5' },
    { name: '대파' },
  ]);
  await app.getField(purchase.store).fill(LONG_TITLE);
  await app.tapButton(common.save);
  await inspectScreen('review-error');
  await app.getField(purchase.amount).nth(1).fill(MAX_AMOUNT);
  await app.saveForm();
  await app.tapElement(app.getElement('ingredient-card', '햇반'));
  await inspectScreen('rice-edit');
  await app.goBack();
  await app.openTab('Meals');
  await app.logOutsideMeal({
    kind: 'delivery',
    title: LONG_TITLE,
    amount: MAX_AMOUNT,
  });
  await app.openMealForm(meal.newHome);
  for (const name of [LONG_NAME, '햇반', '대파']) {
    await app.pickIngredient(name);
  }
  await app.tapButton(shares.useRest, app.getElement('meal-line', LONG_NAME));
  await inspectScreen('home-meal');
  await app.saveForm();
  await app.openTab('Fridge');
  await app.tapButton(app.strings.fridge.usedUp);
  await visitRecords(app, inspectScreen);
}

/** Each tour calls `inspectScreen(name)` on every screen and state that it reaches. */
export const SCREEN_TOURS = {
  empty: visitEmptyStates,
  sample: visitSampleData,
  limits: visitLimitValues,
};
