import { SCHEMA_VERSION } from '../../../src/database/migrations';
import { createBackup } from '../../../src/services/backupService';
import { BackupError } from '../../../src/settings/backup/backupFormat';
import { parseBackup } from '../../../src/settings/backup/parseBackup';
import { TABLE_NAMES } from '../../../src/types/entities';
import { createTestDatabase } from '../../fakes/testDatabase';
import { importZip, zipBackupJson } from './support/backupArchives';
import { insertSampleRecords } from './support/sampleRecords';
import { captureRefusal } from './support/testEnvironment';

// In the sample, ingredients[0] is active, [1] deleted, [2] rice and [3] used up.
// meals[0] is a home meal with mealLines[0] to [2], the last rice; meals[2] is a meal out.
let database, backupText;

beforeAll(async () => {
  database = await createTestDatabase();
  await insertSampleRecords(database);
  backupText = JSON.stringify(await createBackup(database));
});

afterAll(() => database.close());

/** Returns the sample backup with `value` at `path`. Serialization omits `undefined`. */
function createChangedBackup(path, value) {
  const backup = JSON.parse(backupText);
  const keys = path.match(/\w+/g);
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], backup)[lastKey] = value;
  return backup;
}

async function expectRefusal(content, code, path) {
  const error = await captureRefusal(database, () =>
    importZip(database, zipBackupJson(content)),
  );
  expect(error).toBeInstanceOf(BackupError);
  expect({ code: error.code, path: error.path }).toEqual({ code, path });
}

const VALUES_BY_CODE = {
  newerVersion: { schemaVersion: [SCHEMA_VERSION + 1] },
  invalidValue: {
    schemaVersion: [0, -1, '1', null, undefined],
    exportedAt: ['yesterday', undefined],
    meals: [null, {}, '[]', undefined],
    'meals[0]': [null, 7, []],
    budgets: [[]],
    'meals[0].servingCount': [2],
    'purchases[0].id': ['', 7, 'a b', 'a'.repeat(65), null],
    'purchases[0].store': ['a'.repeat(41)],
    'purchases[0].purchasedAt': ['2026-02-30', '2026-03-10T00:00:00+09:00'],
    'purchases[0].source': ['gift'],
    'purchases[0].total': [-1, 7.5, '19013'],
    'purchases[0].createdAt': ['2026-03-10'],
    'purchaseLines[0].name': ['', ' ', null],
    'purchaseLines[0].amount': [-1, 10_000_001],
    'ingredients[0].name': ['', 'a'.repeat(41)],
    'ingredients[0].price': [-1, 0.5, 10_000_001, '7000', null],
    'ingredients[0].isRice': [0, 'false'],
    'ingredients[0].bowlsPerUnit': [100],
    'ingredients[0].remainingPct': [-5, 33, 105, null],
    'ingredients[0].remainingBowls': [1],
    'ingredients[0].storage': ['cellar'],
    'ingredients[0].addedAt': ['2026-03-10T25:00:00+09:00'],
    'ingredients[0].status': ['usedUp', 'expired'],
    'ingredients[2].bowlsPerUnit': [0, 20.3, 10_000.5, null],
    'ingredients[2].remainingPct': [50],
    'ingredients[2].remainingBowls': [-1, 0.3, 20.5, null],
    'ingredients[3].status': ['active'],
    'meals[0].kind': ['snack'],
    'meals[0].eatenAt': ['2026-03-10T19:00:00', 1773136800000],
    'meals[0].paid': [2340],
    'meals[2].paid': [-1, 10_000_001, null],
    'mealLines[0].nameSnapshot': [''],
    'mealLines[0].pct': [0, 7, 105, null],
    'mealLines[0].bowls': [1],
    'mealLines[0].cost': [-1, 1399.5, 10_000_001],
    'mealLines[2].pct': [10],
    'mealLines[2].bowls': [0, 0.3, 20.5, null],
  },
  danglingReference: {
    'purchaseLines[0].purchaseId': ['missing', 'constructor'],
    'purchaseLines[0].ingredientId': ['missing'],
    'ingredients[7].purchaseLineId': ['missing'],
    'mealLines[0].mealId': ['missing'],
    'mealLines[0].ingredientId': ['missing', '__proto__'],
  },
  wrongTotal: {
    'purchases[0].total': [19_012, 1e300],
    'meals[0].total': [2341],
    'meals[2].total': [9001],
  },
};

describe.each(Object.entries(VALUES_BY_CODE))(
  'code=%s',
  (code, valuesByPath) => {
    it.each(Object.entries(valuesByPath))(
      'names %s for each of %j',
      async (path, values) => {
        for (const value of values) {
          await expectRefusal(createChangedBackup(path, value), code, path);
        }
      },
    );
  },
);

describe.each(TABLE_NAMES)('a row of %s', table => {
  it('cannot repeat an id', async () => {
    const backup = JSON.parse(backupText);
    const rowCount = backup[table].push(backup[table][0]);
    await expectRefusal(backup, 'duplicateId', `${table}[${rowCount - 1}].id`);
  });

  it('needs every field, including the nullable ones', async () => {
    for (const field of Object.keys(JSON.parse(backupText)[table][0])) {
      const path = `${table}[0].${field}`;
      await expectRefusal(
        createChangedBackup(path, undefined),
        'invalidValue',
        path,
      );
    }
  });
});

it.each([
  [
    'one ingredient twice in a meal',
    'duplicateId',
    'mealLines[6].ingredientId',
    ({ mealLines }) => mealLines.push({ ...mealLines[0], id: 'copy' }),
  ],
  [
    'two ingredients of one purchase line',
    'danglingReference',
    'ingredients[8].purchaseLineId',
    ({ ingredients }) => ingredients.push({ ...ingredients[0], id: 'copy' }),
  ],
  [
    'a line that does not refer back to its ingredient',
    'danglingReference',
    'ingredients[0].purchaseLineId',
    ({ purchaseLines }) => (purchaseLines[0].ingredientId = null),
  ],
  [
    'a line of a meal out',
    'danglingReference',
    'mealLines[0].mealId',
    ({ meals, mealLines }) => (mealLines[0].mealId = meals[2].id),
  ],
  [
    'a home meal without lines',
    'wrongTotal',
    'meals[4].total',
    ({ meals }) => meals.push({ ...meals[0], id: 'empty', total: 0 }),
  ],
  [
    'a purchase without lines',
    'wrongTotal',
    'purchases[3].total',
    ({ purchases }) =>
      purchases.push({ ...purchases[0], id: 'empty', total: 0 }),
  ],
  [
    'a missing meal line',
    'wrongTotal',
    'meals[0].total',
    ({ mealLines }) => mealLines.shift(),
  ],
])('refuses %s with code=%s at %s', async (_, code, path, changeBackup) => {
  const backup = JSON.parse(backupText);
  changeBackup(backup);
  await expectRefusal(backup, code, path);
});

it('reports a newer version before the fields that it has changed', async () => {
  await expectRefusal(
    { records: [], schemaVersion: SCHEMA_VERSION + 1 },
    'newerVersion',
    'schemaVersion',
  );
});

it.each([[null], [7], ['text'], [[]]])(
  'refuses the JSON value %j',
  async content => {
    await expectRefusal(content, 'invalidValue', 'backup.json');
  },
);

it.each([
  ['title', ' 김치\t찌개 '.normalize('NFD'), '김치 찌개'],
  ['title', '', null],
  ['eatenAt', '2026-03-10T10:00:00.000Z', '2026-03-10T10:00:00.000Z'],
])('reads %s=%j as %j', (field, value, expectedValue) => {
  const text = JSON.stringify(createChangedBackup(`meals[0].${field}`, value));
  expect(parseBackup(text, SCHEMA_VERSION).meals[0][field]).toBe(expectedValue);
});
