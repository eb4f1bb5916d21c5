import fc from 'fast-check';
import { createBackup } from '../../../src/services/backupService';
import { getComparison } from '../../../src/services/compareService';
import { createTestDatabase } from '../../fakes/testDatabase';
import { executeOperation } from './support/executeOperation';
import { createSequenceArbitrary } from './support/operationArbitraries';
import { ReferenceModel } from './support/referenceModel';
import { deriveComparison, deriveTables } from './support/referenceTables';

const SEED = 20260131;
const SEQUENCE_COUNT = 500;
const MAX_OPERATION_COUNT = 30;
const TREND_MONTHS = [
  '2025-09',
  '2025-10',
  '2025-11',
  '2025-12',
  '2026-01',
  '2026-02',
];
const MONTHS_WITH_DATA = TREND_MONTHS.slice(-3);

const MIN_PATH_COUNT = 10;
const REQUIRED_PATHS = [
  'home meal created',
  'home meal edited',
  'outside meal created',
  'outside meal edited',
  'share unchanged',
  'share of a deleted ingredient lowered',
  'returned share capped',
  'used up by a meal',
  'marked used up',
  'reactivated by a meal',
  'reactivated by an edit',
  'price corrected after a meal',
  'bowls corrected after a meal',
  'remaining bowls clamped to 0',
  'rice toggled',
  'unused ingredient deleted',
  'used ingredient kept',
  'savePurchase refused: invalid',
  'saveHomeMeal refused: invalid',
  'saveHomeMeal refused: notFound',
  'saveHomeMeal refused: shareExceeded',
  'saveOutsideMeal refused: invalid',
  'saveOutsideMeal refused: notFound',
  'updateIngredient refused: invalid',
  'updateIngredient refused: notFound',
  'updateIngredient refused: inUse',
  'positive saving',
  'negative saving',
  'unpriced meal',
];

/** Equivalent to `toEqual`, which is too slow to call for every row of every step. */
function expectSameJson(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    expect(actual).toEqual(expected);
  }
}

function sortMealLines(lines) {
  const getKey = line => line.mealId + line.ingredientId;
  lines.sort((left, right) => (getKey(left) < getKey(right) ? -1 : 1));
}

function expectTablesToMatch(tables, expectedTables) {
  sortMealLines(tables.mealLines);
  sortMealLines(expectedTables.mealLines);
  for (const [table, expectedRows] of Object.entries(expectedTables)) {
    const columns = Object.keys(expectedRows[0] ?? {});
    const rows = tables[table].map(row =>
      Object.fromEntries(columns.map(column => [column, row[column]])),
    );
    expectSameJson(rows, expectedRows);
  }
}

/** Returns the rows that contradict themselves or their lines, without consulting the model. */
function findInconsistentRows(tables) {
  const sumColumn = (rows, column) =>
    rows.reduce((sum, row) => sum + row[column], 0);
  return [
    ...tables.ingredients.filter(row => {
      const share = row.isRice ? row.remainingBowls : row.remainingPct;
      return (
        !(share >= 0 && share <= (row.bowlsPerUnit ?? 100)) ||
        share % (row.isRice ? 0.5 : 5) !== 0 ||
        row.status === (share > 0 ? 'usedUp' : 'active')
      );
    }),
    ...tables.purchases.filter(({ id, total }) => {
      const lines = tables.purchaseLines.filter(line => line.purchaseId === id);
      return total !== sumColumn(lines, 'amount');
    }),
    ...tables.meals.filter(({ id, paid, total }) => {
      const lines = tables.mealLines.filter(line => line.mealId === id);
      return total !== (paid ?? sumColumn(lines, 'cost'));
    }),
  ];
}

async function expectStateToMatch(database, model, month) {
  const tables = await createBackup(database);
  expectSameJson(findInconsistentRows(tables), []);
  expectTablesToMatch(tables, deriveTables(model));

  const comparison = await getComparison(database, month, TREND_MONTHS.at(-1));
  expectSameJson(comparison, deriveComparison(model, month, TREND_MONTHS));
  if (comparison.saving) {
    model.recordPath(
      comparison.saving > 0 ? 'positive saving' : 'negative saving',
    );
  }
  if (comparison.unpricedMealCount > 0) {
    model.recordPath('unpriced meal');
  }
}

it(`matches the reference model after each step of ${SEQUENCE_COUNT} random sequences`, async () => {
  const pathCounts = Object.fromEntries(REQUIRED_PATHS.map(path => [path, 0]));
  const runSequence = async operations => {
    const database = await createTestDatabase();
    // File locking and journal writes are a large part of the time in sql.js.
    await database.execute('PRAGMA locking_mode = EXCLUSIVE');
    await database.execute('PRAGMA journal_mode = MEMORY');
    const model = new ReferenceModel(path => pathCounts[path]++);
    try {
      for (const [index, operation] of operations.entries()) {
        await executeOperation(database, model, operation);
        await expectStateToMatch(
          database,
          model,
          MONTHS_WITH_DATA[index % MONTHS_WITH_DATA.length],
        );
      }
    } finally {
      database.close();
    }
  };

  await fc.assert(
    fc.asyncProperty(
      createSequenceArbitrary(0, MAX_OPERATION_COUNT),
      runSequence,
    ),
    { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
  );

  const rarePaths = Object.entries(pathCounts).filter(
    ([, count]) => !(count >= MIN_PATH_COUNT),
  );
  expect(rarePaths).toEqual([]);
}, 180_000);
