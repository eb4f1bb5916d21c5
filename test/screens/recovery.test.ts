import { screen } from '@testing-library/react-native';
import { fixture, renderApp, t } from './support/appFixture';
import {
  expectText,
  openMealForm,
  openTab,
  pressButton,
  typeText,
} from './support/interactions';
import {
  insertOutsideMeal,
  insertPurchase,
  readTables,
} from './support/records';

beforeEach(() => insertPurchase([['pork', 7000]]));

it('offers a retry when the database fails to open', async () => {
  fixture.adapters.openDatabase.mockRejectedValueOnce(
    new Error('injected open failure'),
  );
  await renderApp();
  expectText(t('recovery.openFailed'));

  await pressButton(t('common.retry'));
  expectText('pork');
});

it('refuses a newer schemaVersion and leaves the database unchanged', async () => {
  await fixture.database.execute(
    "UPDATE meta SET value = value + 1 WHERE key = 'schemaVersion'",
  );
  const expectedTables = await readTables();
  await renderApp();

  expectText(t('recovery.newerDatabase'));
  expect(await readTables()).toEqual(expectedTables);
});

it('recovers from a render error with the data intact', async () => {
  fixture.adapters.DatePicker = () => {
    throw new Error('injected render failure');
  };
  await openMealForm('New meal out');
  expectText(t('recovery.renderFailed'));
  // React logs each error that a boundary catches.
  expect(fixture.consoleMessages.splice(0)).toEqual([
    expect.stringContaining('injected render failure'),
  ]);

  await pressButton(t('common.retry'));
  expectText('pork');
});

it('offers a retry when a read fails', async () => {
  await insertOutsideMeal('out', 'Noodles', 9000);
  await renderApp();
  const execute = jest
    .spyOn(fixture.database, 'execute')
    .mockRejectedValue(new Error('injected read failure'));
  await openTab('Meals');
  expectText(t('errors.loadFailed'));

  execute.mockRestore();
  await pressButton(t('common.retry'));
  expectText('Noodles');
});

it('keeps an open form when the refetch after a write fails', async () => {
  await openMealForm('New home meal');
  await typeText(t('meal.title'), 'Stew');
  await pressButton(t('picker.addNew'));
  await typeText(t('purchase.itemName'), 'tofu');
  jest
    .spyOn(fixture.database, 'execute')
    .mockRejectedValue(new Error('injected read failure'));
  await pressButton('Save');

  expect(screen.getByLabelText(t('meal.title'))).toHaveDisplayValue('Stew');
});
