// The fixtures stand for files on users' phones. Never regenerate them: when a
// test here fails, add a migration or a backup conversion.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getComparison } from '../../../src/services/compareService';
import { listActiveIngredients } from '../../../src/services/ingredientQueries';
import { listMeals } from '../../../src/services/mealQueries';
import { getSettings } from '../../../src/services/settingsService';
import { TABLE_NAMES } from '../../../src/types/entities';
import { createTestDatabase, dumpTables } from '../../fakes/testDatabase';
import {
  exportZip,
  importZip,
  readBackupJson,
} from '../services/support/backupArchives';

function readFixture(fileName) {
  return new Uint8Array(
    readFileSync(path.join(__dirname, '../../fixtures', fileName)),
  );
}

const databases = {};

beforeAll(async () => {
  databases.database = await createTestDatabase(
    readFixture('database-v1.sqlite'),
  );
  databases.backup = await createTestDatabase();
  await importZip(databases.backup, readFixture('backup-v1.zip'));
});

afterAll(() => Object.values(databases).forEach(database => database.close()));

describe.each(['database', 'backup'])('the version 1 %s', fixtureName => {
  it('has every field of every record', async () => {
    const frozenBackup = readBackupJson(readFixture('backup-v1.zip'));
    const backup = readBackupJson(await exportZip(databases[fixtureName]));
    expect(TABLE_NAMES.map(table => backup[table].length)).toEqual([
      3, 8, 8, 4, 6,
    ]);
    for (const table of TABLE_NAMES) {
      expect(backup[table]).toMatchObject(frozenBackup[table]);
    }
  });

  it('shows its fridge, meals, comparison and settings', async () => {
    const database = databases[fixtureName];
    expect(await listActiveIngredients(database)).toMatchObject([
      { name: '삼겹살', remainingPct: 80 },
      { name: '쌀 2kg', remainingBowls: 16.5, storage: 'pantry' },
      { name: '100% 주스 🍊' },
      { name: '마늘', price: 0 },
      { name: '우유', purchaseLineId: null },
      { name: '냉동 만두', storage: 'freezer' },
    ]);
    const { items } = await listMeals(database, null, 0);
    expect(items.map(meal => meal.total)).toEqual([21_000, 1620, 2340, 9000]);
    expect(await getComparison(database, '2026-03')).toMatchObject({
      home: { count: 2, average: 1980 },
      outside: { count: 2, average: 15_000 },
      saving: 13_020,
      groceryTotal: 19_013,
      unpricedMealCount: 1,
    });
    expect(await getSettings(database)).toMatchObject({
      riceBowlsPerKg: 11.5,
      remindersOn: true,
    });
  });
});

it('migrates the version 1 database to the schema and rows of a new installation with the same backup', async () => {
  const readSchema = async database => {
    const rows = await database.execute(
      'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    );
    return rows.map(row => row.sql.replace(/\s+/g, ' '));
  };
  expect(await readSchema(databases.database)).toEqual(
    await readSchema(databases.backup),
  );
  expect(await dumpTables(databases.database)).toEqual(
    await dumpTables(databases.backup),
  );
});
