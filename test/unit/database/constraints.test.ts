import { upsertRows } from '../../../src/database/tables';
import { TABLE_NAMES } from '../../../src/types/entities';
import { dumpTables } from '../../fakes/testDatabase';
import { createRange, EATEN_AT } from '../services/support/builders';
import { insertSampleRecords } from '../services/support/sampleRecords';
import { setUpDatabase } from '../services/support/testEnvironment';

const database = setUpDatabase();

beforeEach(() => insertSampleRecords(database));

/** An SQL expression for 41 characters. */
const LONG_TEXT = "printf('%.41c', 'a')";

describe.each([
  ['settings', 'id = 1', ['id = 2', 'riceBowlsPerKg = 0', 'remindersOn = 2']],
  [
    'purchases',
    'rowid = 1',
    ["store = ''", `store = ${LONG_TEXT}`, "source = 'gift'", 'total = -1'],
  ],
  [
    'purchaseLines',
    'rowid = 1',
    ["name = ''", `name = ${LONG_TEXT}`, 'amount = -1', 'amount = 10000001'],
  ],
  [
    'ingredients',
    "name = '삼겹살'",
    [
      "name = ''",
      `name = ${LONG_TEXT}`,
      'price = -1',
      'price = 10000001',
      'isRice = 1',
      'bowlsPerUnit = 10',
      'remainingBowls = 1',
      'remainingPct = 105',
      "remainingPct = -5, status = 'usedUp'",
      'remainingPct = NULL',
      'remainingPct = 0',
      "status = 'usedUp'",
      "status = 'expired', remainingPct = 0",
      "storage = 'cellar'",
    ],
  ],
  [
    'ingredients',
    'isRice',
    [
      'isRice = 0',
      'remainingPct = 50',
      'remainingBowls = 20.5',
      'remainingBowls = NULL',
      'remainingBowls = 0',
      'bowlsPerUnit = NULL',
      "bowlsPerUnit = 0, remainingBowls = 0, status = 'usedUp'",
    ],
  ],
  [
    'meals',
    "kind = 'home'",
    [
      "title = ''",
      `title = ${LONG_TEXT}`,
      'paid = total',
      'total = -1',
      "kind = 'out'",
    ],
  ],
  [
    'meals',
    "kind = 'out'",
    [
      "kind = 'snack'",
      'paid = NULL',
      'total = total + 1',
      'paid = 10000001, total = 10000001',
    ],
  ],
  [
    'mealLines',
    'pct > 0',
    [
      "nameSnapshot = ''",
      'pct = 0',
      'pct = 105',
      'pct = NULL',
      'bowls = 1',
      'cost = -1',
      'cost = 10000001',
    ],
  ],
  ['mealLines', 'bowls > 0', ['bowls = 0']],
])('%s where %s', (table, condition, assignments) => {
  it.each(assignments)('refuses %s', async assignment => {
    await expect(
      database.execute(`UPDATE ${table} SET ${assignment} WHERE ${condition}`),
    ).rejects.toThrow('CHECK constraint failed');
  });
});

it.each([
  ['UPDATE ingredients SET price = 7.5', 'cannot store REAL'],
  ["UPDATE mealLines SET cost = 'abc'", 'cannot store TEXT'],
  ['UPDATE meals SET eatenAt = NULL', 'NOT NULL'],
  ["UPDATE purchaseLines SET purchaseId = 'missing'", 'FOREIGN KEY'],
  [
    "UPDATE ingredients SET purchaseLineId = 'missing' WHERE isRice",
    'FOREIGN KEY',
  ],
  ["UPDATE mealLines SET mealId = 'missing' WHERE rowid = 1", 'FOREIGN KEY'],
  [
    "UPDATE mealLines SET ingredientId = 'missing' WHERE rowid = 1",
    'FOREIGN KEY',
  ],
  ['DELETE FROM ingredients WHERE isRice', 'FOREIGN KEY'],
  [
    'UPDATE ingredients SET purchaseLineId = (SELECT min(id) FROM purchaseLines)',
    'UNIQUE',
  ],
  [
    'UPDATE mealLines SET ingredientId = (SELECT min(id) FROM ingredients)',
    'UNIQUE',
  ],
  ...TABLE_NAMES.map(table => [`UPDATE ${table} SET id = 'same'`, 'UNIQUE']),
])('refuses "%s" with "%s"', async (sql, message) => {
  await expect(database.execute(sql)).rejects.toThrow(message);
});

it('deletes the lines of a deleted purchase and detaches their ingredients', async () => {
  const tables = await dumpTables(database);
  await database.execute('DELETE FROM purchases');
  expect(await dumpTables(database)).toEqual({
    ...tables,
    purchases: [],
    purchaseLines: [],
    ingredients: tables.ingredients.map(row => ({
      ...row,
      purchaseLineId: null,
    })),
  });
});

it('deletes the lines of a deleted meal', async () => {
  const tables = await dumpTables(database);
  await database.execute('DELETE FROM meals');
  expect(await dumpTables(database)).toEqual({
    ...tables,
    meals: [],
    mealLines: [],
  });
});

describe('upsertRows', () => {
  it('updates a row without moving it or deleting its lines', async () => {
    const tables = await dumpTables(database);
    tables.meals[0].title = 'stew';
    await upsertRows(database, 'meals', [tables.meals[0]]);
    expect(await dumpTables(database)).toEqual(tables);
  });

  it("inserts, in order, more values than SQLite's 32,766 parameters", async () => {
    const rows = createRange(5501).map(index => ({
      id: `meal${index}`,
      kind: 'out',
      title: 'bulk',
      eatenAt: EATEN_AT,
      paid: index,
      total: index,
    }));
    await upsertRows(database, 'meals', rows);
    const storedRows = await database.execute(
      "SELECT paid FROM meals WHERE title = 'bulk' ORDER BY rowid",
    );
    expect(storedRows.map(row => row.paid)).toEqual(createRange(5501));
  });
});
