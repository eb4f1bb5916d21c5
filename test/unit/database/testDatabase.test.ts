import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../../dev/adapters/createSqlJsDatabase';
import {
  captureRefusal,
  setUpDatabase,
} from '../services/support/testEnvironment';

const database = setUpDatabase();
const UPDATE_SQL = 'UPDATE settings SET riceBowlsPerKg = 12';
const SELECT_SQL = 'SELECT riceBowlsPerKg FROM settings';

describe("the phone driver's restrictions", () => {
  it.each([
    ['query', () => database.execute('SELECT 1')],
    ['transaction', () => database.transaction(async () => {})],
  ])(
    'reject a %s on the database from inside a transaction',
    async (_, callDatabase) => {
      // The check must also hold for a transaction that waited in the queue.
      const earlierTransaction = database.transaction(async () => {});
      const laterTransaction = database.transaction(async transaction => {
        await transaction.execute(UPDATE_SQL);
        await callDatabase();
      });
      await earlierTransaction;
      await expect(laterTransaction).rejects.toThrow(
        'outside the open transaction',
      );
      expect(await database.execute(SELECT_SQL)).toEqual([
        { riceBowlsPerKg: 10 },
      ]);
    },
  );

  it('reject a statement on a transaction that has ended', async () => {
    const endedTransaction = await database.transaction(
      async transaction => transaction,
    );
    await expect(endedTransaction.execute(UPDATE_SQL)).rejects.toThrow(
      'has ended',
    );
  });

  it.each([
    ['several statements', 'SELECT 1; SELECT 2', []],
    ['params[1] is undefined', 'SELECT ?, ?', [1, undefined]],
    ['placeholderCount=2 differs', 'SELECT ?, ?', [1]],
    ['placeholderCount=0 differs', 'SELECT 1', [1]],
  ])(
    'reject with "%s", inside and outside a transaction',
    async (message, sql, params) => {
      await expect(database.execute(sql, params)).rejects.toThrow(message);
      await expect(
        database.transaction(transaction => transaction.execute(sql, params)),
      ).rejects.toThrow(message);
    },
  );

  it('allow SQL syntax inside a literal, and bind booleans as numbers', async () => {
    expect(
      await database.execute("SELECT '; ?' AS text, ? AS flag, ? AS absent;", [
        true,
        null,
      ]),
    ).toEqual([{ text: '; ?', flag: 1, absent: null }]);
  });
});

describe('a transaction', () => {
  it('makes an unrelated query wait, so that it never reads uncommitted rows', async () => {
    let notifyUpdated, rejectTransaction;
    const updated = new Promise(resolve => (notifyUpdated = resolve));
    const write = database.transaction(async transaction => {
      await transaction.execute(UPDATE_SQL);
      notifyUpdated();
      await new Promise((_, reject) => (rejectTransaction = reject));
    });
    await updated;
    const query = database.execute(SELECT_SQL);
    const error = new Error('cancelled');
    rejectTransaction(error);
    await expect(write).rejects.toBe(error);
    expect(await query).toEqual([{ riceBowlsPerKg: 10 }]);
  });

  it.each([
    [
      'COMMIT fails',
      'FOREIGN KEY constraint failed',
      [
        'PRAGMA defer_foreign_keys = ON',
        "INSERT INTO purchaseLines VALUES ('line', 'missing', 'egg', 0)",
      ],
    ],
    [
      'SQLite has already rolled back',
      'CHECK constraint failed',
      ['UPDATE OR ROLLBACK settings SET remindersOn = 2'],
    ],
  ])(
    'rejects with the original error when %s',
    async (_, message, statements) => {
      const error = await captureRefusal(database, () =>
        database.transaction(async transaction => {
          for (const sql of [UPDATE_SQL, ...statements]) {
            await transaction.execute(sql);
          }
        }),
      );
      expect(error.message).toContain(message);
    },
  );
});

describe('foreign keys stay enabled', () => {
  it('after exportBytes', async () => {
    database.exportBytes();
    expect(await database.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });

  it('after afterCommit exports a snapshot', async () => {
    const connection = new (await initSqlJs()).Database();
    const afterCommit = jest.fn(async () => connection.export());
    const previewDatabase = createSqlJsDatabase(connection, afterCommit);
    await previewDatabase.transaction(async () => {});
    expect(afterCommit).toHaveBeenCalledTimes(1);
    expect(await previewDatabase.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
    connection.close();
  });
});
