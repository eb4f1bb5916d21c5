// The child process of timeZones.test.ts, which sets TZ and reads the JSON on stdout.
// Usage: timeZoneProcess.ts create|read, with a base64 database on stdin for `read`.
import { readFileSync } from 'node:fs';
import { mock } from 'node:test';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getCurrentTimestamp,
  getToday,
  replaceLocalTime,
  toLocalDate,
  toTimestamp,
} from '../../../src/dates';
import { calculateDaysLeft } from '../../../src/fridge/freshness';
import { createBackup } from '../../../src/services/backupService';
import { getComparison } from '../../../src/services/compareService';
import { listActiveIngredients } from '../../../src/services/ingredientQueries';
import { getMealDetail, listMeals } from '../../../src/services/mealQueries';
import { reconcileReminders } from '../../../src/services/reminderService';
import { updateSettings } from '../../../src/services/settingsService';
import { createTestDatabase } from '../../fakes/testDatabase';
import {
  addHomeMeal,
  addIngredient,
  editHomeMeal,
} from '../services/support/builders';

function setClock(time) {
  mock.timers.setTime(Date.parse(time));
}

async function describeDatabase(database) {
  const { purchases, ingredients, meals } = await createBackup(database);
  const months = {};
  for (const month of ['2026-01', '2026-02']) {
    const { home, groceryTotal } = await getComparison(database, month);
    const { items } = await listMeals(database, { month, group: 'home' }, 0);
    months[month] = {
      homeTotal: home.total,
      groceryTotal,
      titles: items.map(meal => meal.title),
    };
  }
  return {
    months,
    purchasedAt: purchases.map(purchase => purchase.purchasedAt),
    createdAt: purchases.map(purchase => purchase.createdAt),
    addedAt: ingredients.map(ingredient => ingredient.addedAt),
    eatenAt: meals.map(meal => meal.eatenAt),
  };
}

/** Milk keeps for 7 days, so its reminder is due 6 days after `purchasedAt`. */
async function getMilkReminderTime(purchasedAt) {
  const database = await createTestDatabase();
  setClock(`${purchasedAt}T23:30:00`);
  await updateSettings(database, { remindersOn: true });
  await addIngredient(database, '우유', 2900, { purchasedAt });
  let reminderTime;
  const scheduler = {
    getScheduledIds: async () => [],
    async schedule(_id, date) {
      reminderTime = toTimestamp(date);
    },
  };
  await reconcileReminders(database, scheduler, title => ({ title }));
  return reminderTime;
}

function getYesterdayAt(localTime) {
  setClock(localTime);
  return addDays(getToday(), -1);
}

async function createData() {
  const database = await createTestDatabase();
  for (const [title, localTime, price] of [
    ['late dinner', '2026-01-31T23:30:00', 7000],
    ['night snack', '2026-02-01T00:30:00', 5000],
  ]) {
    setClock(localTime);
    const id = await addIngredient(database, '우유', price, {
      purchasedAt: getToday(),
    });
    await addHomeMeal(
      database,
      { [id]: 20 },
      { title, eatenAt: getCurrentTimestamp() },
    );
  }
  return {
    databaseBase64: Buffer.from(database.exportBytes()).toString('base64'),
    saved: await describeDatabase(database),
    reminderTimes: [
      await getMilkReminderTime('2026-03-02'),
      await getMilkReminderTime('2026-10-26'),
    ],
    transitionTimestamps: [
      '2026-03-08T09:59:59Z',
      '2026-03-08T10:00:00Z',
      '2026-11-01T08:30:00Z',
      '2026-11-01T09:30:00Z',
    ].map(instant => toTimestamp(new Date(instant))),
    calendar: {
      yesterdays: [
        '2026-03-09T00:30:00',
        '2026-11-01T23:30:00',
        '2028-03-01T00:00:00',
      ].map(getYesterdayAt),
      dayCounts: [
        countDaysBetween('2026-03-07', '2026-03-09'),
        countDaysBetween('2026-10-31', '2026-11-02'),
      ],
      months: [
        addMonths('2026-01', -1),
        addMonths('2026-03', 1),
        addMonths('2026-12', 1),
      ],
      localDates: [
        '2026-03',
        '2026-03-08',
        '2026-03-08T02:30:00+09:00',
        '2026-11-01T01:30:00+09:00',
      ].map(value => toLocalDate(value).toDateString()),
    },
  };
}

/** Moves each meal to minute 45 of its hour, as the date picker would. */
async function editMealTimes(database) {
  for (const { id, title, eatenAt } of (await listMeals(database, null, 0))
    .items) {
    const [{ ingredientId, pct }] = (await getMealDetail(database, id)).lines;
    const pickedDate = toLocalDate(eatenAt);
    pickedDate.setMinutes(45);
    await editHomeMeal(
      database,
      id,
      { [ingredientId]: pct },
      { title, eatenAt: replaceLocalTime(eatenAt, pickedDate) },
    );
  }
}

async function readData() {
  const database = await createTestDatabase(
    Buffer.from(readFileSync(0, 'utf8'), 'base64'),
  );
  setClock('2026-02-03T00:10:00');
  const stored = await describeDatabase(database);
  const daysLeft = (await listActiveIngredients(database)).map(ingredient =>
    calculateDaysLeft(ingredient, getToday()),
  );
  await editMealTimes(database);
  return { stored, daysLeft, edited: await describeDatabase(database) };
}

mock.timers.enable({ apis: ['Date'] });
const COMMANDS = { create: createData, read: readData };
COMMANDS[process.argv[2]]().then(result => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  console.log(JSON.stringify({ timeZone, ...result }));
});
