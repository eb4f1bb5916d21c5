import { screen } from '@testing-library/react-native';
import { createZip } from '../../dev/adapters/zipArchive';
import { openFakeArchive } from '../fakes/openFakeArchive';
import { createBackup } from '../../src/services/backupService';
import { fixture, renderApp, resumeApp, t } from './support/appFixture';
import {
  expectNoText,
  expectText,
  getButton,
  openTab,
  pressButton,
  pressSheetButton,
  setSwitch,
  typeText,
} from './support/interactions';
import { insertHomeMeal, insertPurchase, readTables } from './support/records';

const SAVE_FAILURE_MESSAGE = "Couldn't save, try again";
const DELETE_KEYWORD = t('deleteAll.keyword');
const DELETE_PROMPT = t('deleteAll.prompt', { keyword: DELETE_KEYWORD });

let initialTables;

beforeEach(async () => {
  const [porkId] = await insertPurchase([
    ['pork', 7000],
    ['할머니 선물', 0],
  ]);
  await insertHomeMeal('Stew', [[porkId, 20]]);
  initialTables = await readTables();
  await renderApp();
  await openTab('Settings');
});

async function deleteAllData() {
  await pressButton('Delete all data');
  await typeText(DELETE_PROMPT, DELETE_KEYWORD);
  await pressSheetButton(t('deleteAll.confirm'));
}

function importArchive(bytes) {
  fixture.adapters.backupArchive.pickArchive.mockResolvedValueOnce(
    openFakeArchive(bytes),
  );
  return pressButton('Import backup');
}

function expectSubstring(text) {
  expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
}

it('applies the rice bowls a kg to the next purchase', async () => {
  await pressButton(
    t('common.increase', { label: t('settings.riceBowlsPerKg') }),
  );
  await openTab('Fridge');
  await pressButton(t('purchase.addTitle'));
  await pressButton('Manual');
  await typeText(t('purchase.itemName'), '쌀 4kg');

  expect(screen.getByLabelText(t('rice.bowlsPerUnit'))).toHaveDisplayValue(
    '42',
  );
});

describe('reminders', () => {
  const label = t('settings.reminders');

  it('requests permission only when switched on, and cancels when switched off', async () => {
    const { requestNotifications } = fixture.adapters.permissions;
    expect(requestNotifications).not.toHaveBeenCalled();

    await setSwitch(label, true);
    const reminders = [...fixture.device.reminders.values()];
    expect(reminders).toMatchObject([
      { title: t('reminder.title', { name: 'pork' }) },
    ]);
    expect(reminders[0].date.toDateString()).toBe('Fri Mar 20 2026');

    await setSwitch(label, false);
    expect(fixture.device.reminders.size).toBe(0);
    expect(requestNotifications).toHaveBeenCalledTimes(1);
  });

  it('stays off after a refusal, and explains it until access is granted', async () => {
    fixture.device.areNotificationsGranted = false;
    await setSwitch(label, true);
    expect(screen.getByLabelText(label)).not.toBeChecked();
    expect(fixture.device.reminders.size).toBe(0);
    expectText(t('settings.notificationsDenied'));

    fixture.device.areNotificationsGranted = true;
    await resumeApp();
    expectNoText(t('settings.notificationsDenied'));
  });

  it('cancels the reminder of an ingredient that is used up', async () => {
    await setSwitch(label, true);
    await openTab('Fridge');
    await pressButton('pork');
    expect(fixture.device.reminders.size).toBe(1);

    await pressButton('Mark used up');
    expect(fixture.device.reminders.size).toBe(0);
  });

  it.each(['schedule', 'getScheduledIds'])(
    'does not fail a save when %s rejects',
    async methodName => {
      await setSwitch(label, true);
      const method = fixture.adapters.reminderScheduler[methodName];
      method
        .mockClear()
        .mockRejectedValue(new Error('injected scheduler failure'));
      await openTab('Fridge');
      await pressButton('pork');
      await typeText(t('ingredient.name'), 'pork belly');
      await pressButton('Save');

      expect(method).toHaveBeenCalled();
      expectText(t('common.saved'));
      expectText('pork belly');
    },
  );
});

describe('backup', () => {
  it('shows the record counts and replaces data only after confirmation', async () => {
    await pressButton('Export all data');
    const [archive] = fixture.device.exportedArchives;
    await deleteAllData();

    await importArchive(archive);
    expectText(/1 purchase.*2 ingredients.*1 meal/);
    await pressSheetButton(t('common.cancel'));
    expect((await readTables()).ingredients).toEqual([]);

    await importArchive(archive);
    await pressSheetButton('Replace data');
    expect(await readTables()).toEqual(initialTables);
    await openTab('Fridge');
    expectText('pork');
  });

  it('names the cause of each invalid file and changes nothing', async () => {
    const backup = await createBackup(fixture.database);
    const [meal] = backup.meals;
    const zipBackup = changes =>
      createZip('backup.json', JSON.stringify({ ...backup, ...changes }));

    for (const [archive, code, path] of [
      [zipBackup().slice(0, 100), 'notZip'],
      [createZip('notes.txt', ''), 'entryMissing', 'backup.json'],
      [createZip('backup.json', '{'), 'notJson', 'backup.json'],
      [zipBackup({ schemaVersion: 99 }), 'newerVersion'],
      [zipBackup({ meals: [meal, meal] }), 'duplicateId', 'meals[1].id'],
      [zipBackup({ meals: [] }), 'danglingReference', 'mealLines[0].mealId'],
      [
        zipBackup({ meals: [{ ...meal, total: -1 }] }),
        'invalidValue',
        'meals[0].total',
      ],
    ]) {
      await importArchive(archive);
      expectSubstring(t(`backupErrors.${code}`, { path }));
      expectNoText('Replace data');
    }
    expect(await readTables()).toEqual(initialTables);
  });

  it('keeps the earlier data when the import fails midway, and succeeds on retry', async () => {
    await pressButton('Export all data');
    await importArchive(fixture.device.exportedArchives[0]);
    fixture.database.failStatement(5);
    await pressSheetButton('Replace data');
    expectText(SAVE_FAILURE_MESSAGE);
    expect(await readTables()).toEqual(initialTables);

    await importArchive(fixture.device.exportedArchives[0]);
    await pressSheetButton('Replace data');
    expectText(t('backup.imported'));
    expectNoText(SAVE_FAILURE_MESSAGE);
  });

  it('does not show the error of a failed import after a successful export', async () => {
    await pressButton('Export all data');
    await importArchive(fixture.device.exportedArchives[0]);
    fixture.database.failStatement(0);
    await pressSheetButton('Replace data');
    await pressButton('Export all data');

    expect(fixture.device.exportedArchives).toHaveLength(2);
    expectNoText(SAVE_FAILURE_MESSAGE);
  });

  it('reports a failed export and a failed picker, but not a cancelled picker', async () => {
    const { shareArchive, pickArchive } = fixture.adapters.backupArchive;
    shareArchive.mockRejectedValueOnce(new Error('injected share failure'));
    await pressButton('Export all data');
    expectText(t('backup.exportFailed'));

    pickArchive.mockRejectedValueOnce(new Error('injected picker failure'));
    await pressButton('Import backup');
    expectText(t('backup.importFailed'));

    await pressButton('Import backup');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('requires the typed keyword, then deletes records, reminders and exports', async () => {
    await setSwitch(t('settings.reminders'), true);
    await pressButton('Export all data');
    await pressButton('Delete all data');
    await typeText(DELETE_PROMPT, DELETE_KEYWORD.slice(0, -1));
    expect(getButton(t('deleteAll.confirm'))).toBeDisabled();

    await typeText(DELETE_PROMPT, DELETE_KEYWORD);
    await pressSheetButton(t('deleteAll.confirm'));

    expect(await readTables()).toMatchObject({
      purchases: [],
      ingredients: [],
      meals: [],
    });
    expect(fixture.device.reminders.size).toBe(0);
    expect(fixture.device.exportedArchives).toEqual([]);
    await openTab('Fridge');
    expectText('Your fridge is empty — scan a receipt or add an item.');
  });

  it('requires the keyword again after the sheet was closed', async () => {
    await pressButton('Delete all data');
    await typeText(DELETE_PROMPT, DELETE_KEYWORD);
    await pressSheetButton(t('common.close'));
    await pressButton('Delete all data');

    expect(getButton(t('deleteAll.confirm'))).toBeDisabled();
  });

  it('keeps the data when the write fails, and succeeds on retry', async () => {
    fixture.database.failStatement(2);
    await deleteAllData();
    expectText(SAVE_FAILURE_MESSAGE);
    expect(await readTables()).toEqual(initialTables);

    await pressSheetButton(t('deleteAll.confirm'));
    expect((await readTables()).ingredients).toEqual([]);
  });
});
