import {
  createBackup,
  deleteAllData,
  restoreBackup,
} from '../../../src/services/backupService';
import { deleteIngredient } from '../../../src/services/ingredientService';
import { deleteMeal, saveOutsideMeal } from '../../../src/services/mealService';
import { deletePurchase } from '../../../src/services/purchaseService';
import { updateSettings } from '../../../src/services/settingsService';
import { createTestDatabase, dumpTables } from '../../fakes/testDatabase';
import { createFileAdapters } from '../services/support/backupArchives';
import {
  addHomeMeal,
  addIngredient,
  addOutsideMeal,
  addPurchase,
  buildLine,
  buildOutsideMeal,
  editHomeMeal,
  editIngredient,
  markUsedUp,
} from '../services/support/builders';
import { insertSampleRecords } from '../services/support/sampleRecords';
import {
  captureRefusal,
  setUpDatabase,
} from '../services/support/testEnvironment';

const database = setUpDatabase();
let ids;
/** Has 501 ingredients, so that their import takes more than one statement. */
let largeBackup;

beforeAll(async () => {
  const source = await createTestDatabase();
  await addPurchase(source, Array(500).fill(buildLine('egg', 300)));
  await addHomeMeal(source, {
    [await addIngredient(source, 'milk', 2900)]: 50,
  });
  largeBackup = await createBackup(source);
  source.close();
});

beforeEach(async () => {
  ids = await insertSampleRecords(database);
});

/** Runs `write` on a copy of the database and returns the statement count of each of its transactions. */
async function countStatements(write) {
  const copy = await createTestDatabase(database.exportBytes());
  const statementCounts = [];
  await write({
    execute(sql, params) {
      expect(sql).toMatch(/^SELECT/);
      return copy.execute(sql, params);
    },
    transaction: callback =>
      copy.transaction(async transaction => {
        const execute = jest.fn(transaction.execute);
        await callback({ execute });
        statementCounts.push(execute.mock.calls.length);
      }),
  });
  copy.close();
  return statementCounts;
}

const WRITES = {
  'saving a purchase': target => addIngredient(target, 'egg', 7000),
  'deleting a purchase': target =>
    deletePurchase(target, ids.purchaseId, {
      shouldDeleteUnusedIngredients: false,
    }),
  'deleting a purchase with its unused ingredients': target =>
    deletePurchase(target, ids.purchaseId, {
      shouldDeleteUnusedIngredients: true,
    }),
  'saving a home meal': target =>
    addHomeMeal(target, { [ids.pork]: 80, [ids.rice]: 1 }),
  'editing a home meal': target =>
    editHomeMeal(target, ids.homeMealId, { [ids.pork]: 90, [ids.juice]: 50 }),
  'deleting a home meal': target => deleteMeal(target, ids.homeMealId),
  'saving an outside meal': target => addOutsideMeal(target, 12_000),
  'editing an outside meal': target =>
    saveOutsideMeal(target, buildOutsideMeal(12_000), ids.outsideMealId),
  'deleting an outside meal': target => deleteMeal(target, ids.outsideMealId),
  'correcting a name and price': target =>
    editIngredient(target, ids.pork, { name: '목살', price: 9000 }),
  'correcting bowlsPerUnit': target =>
    editIngredient(target, ids.rice, { bowlsPerUnit: 100 }),
  'marking an ingredient used up': target => markUsedUp(target, ids.pork),
  'deleting an ingredient': target => deleteIngredient(target, ids.pork),
  'changing a setting': target => updateSettings(target, { riceBowlsPerKg: 9 }),
  'importing a backup': target => restoreBackup(target, largeBackup),
  'deleting all data': target => deleteAllData(target, createFileAdapters()),
};

it.each(Object.entries(WRITES))(
  '%s is one transaction that changes nothing when any statement fails',
  async (_, write) => {
    const tablesBefore = await dumpTables(database);
    const statementCounts = await countStatements(write);
    expect(statementCounts).toHaveLength(1);
    expect(statementCounts[0]).toBeGreaterThan(0);

    for (let index = 0; index < statementCounts[0]; index++) {
      database.failStatement(index);
      const error = await captureRefusal(database, () => write(database));
      expect(error.message).toBe(`injected failure at statementIndex=${index}`);
    }

    await write(database);
    expect(await dumpTables(database)).not.toEqual(tablesBefore);
  },
);

it('keeps the earlier data when the disk fills during an import', async () => {
  // SQLite raises this limit to the current size of the database.
  await database.execute('PRAGMA max_page_count = 1');
  const error = await captureRefusal(database, () =>
    restoreBackup(database, largeBackup),
  );
  expect(error.message).toBe('database or disk is full');
});
