import fc from 'fast-check';
import { SCHEMA_VERSION } from '../../../src/database/migrations';
import {
  deleteAllData,
  exportBackup,
} from '../../../src/services/backupService';
import { listPickerIngredients } from '../../../src/services/ingredientQueries';
import { listMeals } from '../../../src/services/mealQueries';
import { dumpTables } from '../../fakes/testDatabase';
import {
  createFileAdapters,
  exportZip,
  importZip,
  pickZip,
  readBackupJson,
} from './support/backupArchives';
import {
  addHomeMeal,
  addIngredient,
  addPurchase,
  buildLine,
  EATEN_AT,
  getMealTotal,
  PURCHASED_AT,
} from './support/builders';
import { executeOperation } from './support/executeOperation';
import { createSequenceArbitrary } from './support/operationArbitraries';
import { ReferenceModel } from './support/referenceModel';
import { insertSampleRecords } from './support/sampleRecords';
import { setClock, setUpDatabase } from './support/testEnvironment';

const database = setUpDatabase();
let emptyTables;

beforeEach(async () => {
  emptyTables = await dumpTables(database);
});

async function expectRoundTripToRestore() {
  // The two lists also depend on the order of rowids.
  const readState = () =>
    Promise.all([
      dumpTables(database),
      listPickerIngredients(database),
      listMeals(database, null, 0),
    ]);
  const state = await readState();
  const zip = await exportZip(database);
  await deleteAllData(database, createFileAdapters());
  expect(await dumpTables(database)).toEqual(emptyTables);
  await importZip(database, zip);
  expect(await readState()).toEqual(state);
}

describe('export', () => {
  it('shares one backup.json with the documented fields, named after the local date', async () => {
    setClock('2026-03-12T00:30:00');
    const {
      purchaseId,
      ingredientIds: [rice],
    } = await addPurchase(database, [
      buildLine('쌀', 4400, { bowlsPerUnit: 20 }),
    ]);
    const mealId = await addHomeMeal(database, { [rice]: 1.5 });
    const shareArchive = jest.fn(async () => {});
    await exportBackup(database, { shareArchive });

    const [[archiveName, entryName, text]] = shareArchive.mock.calls;
    expect([archiveName, entryName]).toEqual([
      'bapsem-backup-2026-03-12.zip',
      'backup.json',
    ]);
    const now = expect.stringMatching(/^2026-03-12T00:30:00[+-]\d\d:\d\d$/);
    const [{ id: lineId }] = (await dumpTables(database)).purchaseLines;
    expect(JSON.parse(text)).toEqual({
      schemaVersion: SCHEMA_VERSION,
      exportedAt: now,
      purchases: [
        {
          id: purchaseId,
          store: null,
          purchasedAt: PURCHASED_AT,
          source: 'manual',
          total: 4400,
          createdAt: now,
        },
      ],
      purchaseLines: [
        {
          id: lineId,
          purchaseId,
          name: '쌀',
          amount: 4400,
          ingredientId: rice,
        },
      ],
      ingredients: [
        {
          id: rice,
          name: '쌀',
          price: 4400,
          isRice: true,
          bowlsPerUnit: 20,
          remainingPct: null,
          remainingBowls: 18.5,
          storage: 'pantry',
          addedAt: expect.stringContaining(`${PURCHASED_AT}T`),
          status: 'active',
          purchaseLineId: lineId,
        },
      ],
      meals: [
        {
          id: mealId,
          kind: 'home',
          title: null,
          eatenAt: EATEN_AT,
          paid: null,
          total: 330,
        },
      ],
      mealLines: [
        {
          id: expect.any(String),
          mealId,
          ingredientId: rice,
          nameSnapshot: '쌀',
          pct: null,
          bowls: 1.5,
          cost: 330,
        },
      ],
      settings: { riceBowlsPerKg: 10, remindersOn: false },
    });
  });

  it('is consistent when a meal is saved at the same time', async () => {
    const { pork } = await insertSampleRecords(database);
    const [zip] = await Promise.all([
      exportZip(database),
      addHomeMeal(database, { [pork]: 20 }),
    ]);
    expect(await pickZip(zip)).toEqual(readBackupJson(zip));
  });
});

describe('export, delete all and import', () => {
  it('restore every kind of record and the settings', async () => {
    await insertSampleRecords(database);
    await expectRoundTripToRestore();
  });

  it('restore the result of each of 60 random sequences', async () => {
    const statuses = new Set();
    for (const operations of fc.sample(createSequenceArbitrary(10, 50), {
      seed: 19,
      numRuns: 60,
    })) {
      await deleteAllData(database, createFileAdapters());
      const model = new ReferenceModel();
      for (const operation of operations) {
        await executeOperation(database, model, operation);
      }
      await expectRoundTripToRestore();
      const rows = await database.execute(
        'SELECT status FROM ingredients JOIN mealLines ON ingredientId = ingredients.id',
      );
      rows.forEach(row => statuses.add(row.status));
    }
    expect(statuses).toEqual(new Set(['active', 'usedUp', 'deleted']));
  });

  it('restore the largest purchase and meal, whose totals exceed 32 bits', async () => {
    const line = buildLine('쌀'.repeat(40), 10_000_000, {
      bowlsPerUnit: 10_000,
    });
    const { ingredientIds } = await addPurchase(
      database,
      Array(500).fill(line),
    );
    const mealId = await addHomeMeal(
      database,
      Object.fromEntries(ingredientIds.map(id => [id, 10_000])),
    );
    await addIngredient(database, 'egg', 300);
    await expectRoundTripToRestore();
    expect(await getMealTotal(database, mealId)).toBe(5_000_000_000);
  });
});

describe('import', () => {
  it('replaces later records and changes instead of merging', async () => {
    const { pork } = await insertSampleRecords(database);
    const [tables, zip] = [
      await dumpTables(database),
      await exportZip(database),
    ];
    await addHomeMeal(database, {
      [pork]: 80,
      [await addIngredient(database, 'egg', 300)]: 5,
    });
    await importZip(database, zip);
    expect(await dumpTables(database)).toEqual(tables);
  });

  it('accepts the backup of a new installation', async () => {
    const zip = await exportZip(database);
    await insertSampleRecords(database);
    await importZip(database, zip);
    expect(await dumpTables(database)).toEqual(emptyTables);
  });
});

it('deletes exports and receipt images with all data, even when one deletion fails', async () => {
  await insertSampleRecords(database);
  const adapters = createFileAdapters();
  adapters.backupArchive.deleteTemporaryFiles.mockRejectedValue(
    new Error('unlink failed'),
  );
  await deleteAllData(database, adapters);
  expect(await dumpTables(database)).toEqual(emptyTables);
  expect(adapters.backupArchive.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  expect(adapters.receiptImageStore.deleteReceiptImages).toHaveBeenCalledTimes(
    1,
  );
});
