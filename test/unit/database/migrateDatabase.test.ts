import {
  migrateDatabase,
  NewerDatabaseError,
} from '../../../src/database/migrateDatabase';
import { MIGRATIONS, SCHEMA_VERSION } from '../../../src/database/migrations';
import { dumpTables, openTestDatabase } from '../../fakes/testDatabase';
import { insertSampleRecords } from '../services/support/sampleRecords';

const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  [
    'ALTER TABLE meals ADD COLUMN servingCount INTEGER NOT NULL DEFAULT 1',
    'CREATE INDEX mealsByServingCount ON meals (servingCount)',
  ],
  ['UPDATE meals SET servingCount = servingCount + 1'],
];

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

const readBytes = () => Buffer.from(database.exportBytes());
const readSchema = () => database.execute('SELECT sql FROM sqlite_schema');

describe('an empty file', () => {
  it('gets empty tables, default settings and the current version', async () => {
    await migrateDatabase(database);
    expect(await dumpTables(database)).toEqual({
      purchases: [],
      purchaseLines: [],
      ingredients: [],
      meals: [],
      mealLines: [],
      settings: [{ id: 1, riceBowlsPerKg: 10, remindersOn: 0 }],
      meta: [{ key: 'schemaVersion', value: SCHEMA_VERSION }],
    });
  });

  it('stays empty when any statement fails, and migrates on a retry', async () => {
    // The runner also creates, reads and writes the meta table.
    const statementCount = MIGRATIONS.flat().length + 3;
    for (let index = 0; index < statementCount; index++) {
      database.failStatement(index);
      await expect(migrateDatabase(database)).rejects.toThrow(
        'injected failure',
      );
      expect(await readSchema()).toEqual([]);
    }
    database.failStatement(statementCount);
    await expect(migrateDatabase(database)).resolves.toBeUndefined();
  });
});

describe('a database with records', () => {
  beforeEach(async () => {
    await migrateDatabase(database);
    await insertSampleRecords(database);
  });

  it('is not written when it has the current version', async () => {
    const bytes = readBytes();
    await migrateDatabase(database);
    expect(readBytes().equals(bytes)).toBe(true);
  });

  it('gets each later migration once, in order, and keeps its records', async () => {
    const tables = await dumpTables(database);
    await migrateDatabase(database, LATER_MIGRATIONS);
    await migrateDatabase(database, LATER_MIGRATIONS);
    expect(await dumpTables(database)).toEqual({
      ...tables,
      meals: tables.meals.map(meal => ({ ...meal, servingCount: 2 })),
      meta: [{ key: 'schemaVersion', value: SCHEMA_VERSION + 2 }],
    });
  });

  it('keeps its schema, records and version when the last of several migrations fails', async () => {
    const [schema, tables] = [await readSchema(), await dumpTables(database)];
    const failingMigration = ['DELETE FROM meals', 'DROP TABLE missing'];
    await expect(
      migrateDatabase(database, [...LATER_MIGRATIONS, failingMigration]),
    ).rejects.toThrow('no such table: missing');
    expect(await readSchema()).toEqual(schema);
    expect(await dumpTables(database)).toEqual(tables);
  });

  it('is refused and left byte-for-byte untouched when its version is newer', async () => {
    await migrateDatabase(
      database,
      LATER_MIGRATIONS.slice(0, SCHEMA_VERSION + 1),
    );
    const bytes = readBytes();
    await expect(migrateDatabase(database)).rejects.toThrow(NewerDatabaseError);
    expect(readBytes().equals(bytes)).toBe(true);
  });
});
