import { deleteAllData } from '../../../src/services/backupService';
import { deleteIngredient } from '../../../src/services/ingredientService';
import { deleteMeal } from '../../../src/services/mealService';
import { reconcileReminders } from '../../../src/services/reminderService';
import { updateSettings } from '../../../src/services/settingsService';
import { createFileAdapters } from './support/backupArchives';
import {
  addHomeMeal,
  addIngredient,
  addPurchase,
  buildLine,
  editIngredient,
  markUsedUp,
} from './support/builders';
import { setClock, setUpDatabase } from './support/testEnvironment';

// Typical days in the fridge: 삼겹살 3 (120 frozen), 두부 5, 우유 7.
// The default purchase date is 10 March.
const database = setUpDatabase();
let pendingReminders, scheduler;

beforeEach(async () => {
  setClock('2026-03-10T09:00:00');
  await updateSettings(database, { remindersOn: true });
  pendingReminders = new Map();
  scheduler = {
    schedule: jest.fn(async (id, date, content) =>
      pendingReminders.set(id, { date, content }),
    ),
    cancel: jest.fn(async id => pendingReminders.delete(id)),
    getScheduledIds: jest.fn(async () => [...pendingReminders.keys()]),
  };
});

function createEnglishContent(name) {
  return {
    title: `Use ${name} soon`,
    body: 'About 1 day left',
    channelName: 'Reminders',
  };
}

function buildReminder(name, date) {
  return {
    date: new Date(`${date}T16:00:00`),
    content: createEnglishContent(name),
  };
}

/** Returns the reminders that are pending after a reconciliation. */
async function runReconciliation(createContent = createEnglishContent) {
  await reconcileReminders(database, scheduler, createContent);
  return [...pendingReminders.values()];
}

describe('scheduling', () => {
  it('sets one daytime reminder for the day on which an ingredient has 1 day left', async () => {
    await addIngredient(database, '우유', 2900, { purchasedAt: '2026-03-05' });
    await addPurchase(
      database,
      ['삼겹살', '삼겹살', 'xyz'].map(name => buildLine(name, 7000)),
    );
    expect(await runReconciliation()).toEqual([
      buildReminder('우유', '2026-03-11'),
      buildReminder('삼겹살', '2026-03-12'),
      buildReminder('삼겹살', '2026-03-12'),
    ]);
  });

  it.each([
    ['2026-03-12T15:59:59', 1],
    ['2026-03-12T16:00:00', 0],
    ['2026-03-13T09:00:00', 0],
  ])(
    'at %s sets %d reminders for 12 March 16:00',
    async (now, reminderCount) => {
      await addIngredient(database, '삼겹살', 7000);
      setClock(now);
      expect(await runReconciliation()).toHaveLength(reminderCount);
    },
  );

  it('leaves a reminder alone on later days and after unrelated edits', async () => {
    const pork = await addIngredient(database, '삼겹살', 7000);
    await runReconciliation();
    setClock('2026-03-11T23:00:00');
    await editIngredient(database, pork, { price: 8000, remainingShare: 50 });
    await runReconciliation();
    expect(scheduler.schedule).toHaveBeenCalledTimes(1);
    expect(scheduler.cancel).not.toHaveBeenCalled();
  });

  it('does not repeat a reminder that has fired, even after a rename', async () => {
    const pork = await addIngredient(database, '삼겹살', 7000);
    await runReconciliation();
    setClock('2026-03-12T16:00:01');
    pendingReminders.clear();
    expect(await runReconciliation()).toEqual([]);
    await editIngredient(database, pork, { name: '국내산 삼겹살' });
    setClock('2026-03-13T09:00:00');
    expect(await runReconciliation()).toEqual([]);
  });

  it('keeps a due reminder that the system has not delivered yet, until the day ends', async () => {
    await addIngredient(database, '삼겹살', 7000);
    const reminders = await runReconciliation();
    setClock('2026-03-12T16:10:00');
    expect(await runReconciliation()).toEqual(reminders);
    setClock('2026-03-13T00:00:00');
    expect(await runReconciliation()).toEqual([]);
    expect(scheduler.schedule).toHaveBeenCalledTimes(1);
  });

  it('keeps the 50 earliest reminders and adds the next when one is cancelled', async () => {
    await addIngredient(database, '우유', 2900);
    await runReconciliation();
    const { ingredientIds } = await addPurchase(
      database,
      Array(50).fill(buildLine('두부', 2000)),
    );
    const tofuReminders = Array(50).fill(buildReminder('두부', '2026-03-14'));
    expect(await runReconciliation()).toEqual(tofuReminders);
    // The limit also holds during the run only if cancellations come first.
    expect(scheduler.cancel.mock.invocationCallOrder[0]).toBeLessThan(
      scheduler.schedule.mock.invocationCallOrder[1],
    );
    await markUsedUp(database, ingredientIds[0]);
    expect(await runReconciliation()).toEqual([
      ...tofuReminders.slice(1),
      buildReminder('우유', '2026-03-16'),
    ]);
  });

  it('does not count reminders that have fired toward the limit', async () => {
    await addIngredient(database, '우유', 2900);
    await addPurchase(database, Array(50).fill(buildLine('두부', 2000)));
    setClock('2026-03-14T17:00:00');
    expect(await runReconciliation()).toEqual([
      buildReminder('우유', '2026-03-16'),
    ]);
  });
});

describe('a pending reminder', () => {
  let pork;

  beforeEach(async () => {
    pork = await addIngredient(database, '삼겹살', 7000);
    await runReconciliation();
  });

  it.each([
    ['a meal uses the rest', () => addHomeMeal(database, { [pork]: 100 })],
    ['the ingredient is marked used up', () => markUsedUp(database, pork)],
    ['the ingredient is deleted', () => deleteIngredient(database, pork)],
    [
      'the new storage has no hint',
      () => editIngredient(database, pork, { storage: 'pantry' }),
    ],
    [
      'reminders are switched off',
      () => updateSettings(database, { remindersOn: false }),
    ],
    [
      'all data is deleted',
      () => deleteAllData(database, createFileAdapters()),
    ],
  ])('is cancelled when %s', async (_, write) => {
    await write();
    expect(await runReconciliation()).toEqual([]);
    expect(scheduler.cancel).toHaveBeenCalledTimes(1);
  });

  it('returns when the ingredient is reactivated', async () => {
    const mealId = await addHomeMeal(database, { [pork]: 100 });
    await runReconciliation();
    await deleteMeal(database, mealId);
    expect(await runReconciliation()).toEqual([
      buildReminder('삼겹살', '2026-03-12'),
    ]);
  });

  it.each([
    [{ name: '국내산 삼겹살' }, '국내산 삼겹살', '2026-03-12'],
    [{ name: '두부' }, '두부', '2026-03-14'],
    [{ storage: 'freezer' }, '삼겹살', '2026-07-07'],
  ])('is replaced after the edit %j', async (changes, name, date) => {
    await editIngredient(database, pork, changes);
    expect(await runReconciliation()).toEqual([buildReminder(name, date)]);
  });

  it('is replaced when the language changes', async () => {
    const reminders = await runReconciliation(name => ({
      title: `${name} 챙겨 드세요`,
    }));
    expect(reminders).toMatchObject([
      { content: { title: '삼겹살 챙겨 드세요' } },
    ]);
  });
});

describe('a scheduler error', () => {
  const error = new Error('scheduler unavailable');

  beforeEach(() =>
    addPurchase(database, [buildLine('삼겹살', 7000), buildLine('두부', 2000)]),
  );

  it('in schedule affects one reminder, which the next run retries', async () => {
    scheduler.schedule.mockRejectedValueOnce(error);
    expect(await runReconciliation()).toEqual([
      buildReminder('두부', '2026-03-14'),
    ]);
    expect(await runReconciliation()).toHaveLength(2);
  });

  it('in cancel affects one reminder, which the next run retries', async () => {
    pendingReminders.set('stale1', {}).set('stale2', {});
    scheduler.cancel.mockRejectedValueOnce(error);
    expect(await runReconciliation()).toHaveLength(3);
    expect(await runReconciliation()).toEqual([
      buildReminder('삼겹살', '2026-03-12'),
      buildReminder('두부', '2026-03-14'),
    ]);
  });

  it('in getScheduledIds rejects before anything is scheduled', async () => {
    scheduler.getScheduledIds.mockRejectedValueOnce(error);
    await expect(runReconciliation()).rejects.toBe(error);
    expect(scheduler.schedule).not.toHaveBeenCalled();
    expect(await runReconciliation()).toHaveLength(2);
  });
});
