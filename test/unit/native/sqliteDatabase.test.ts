import initSqlJs from 'sql.js';
import { createDatabaseOpener } from '../../../src/native/sqliteDatabase';

const INSERT_PARENT = 'INSERT INTO parent (id) VALUES (?)';
const SELECT_PARENTS = 'SELECT id FROM parent';

/** The result shapes and errors of react-native-nitro-sqlite, over sql.js. */
async function createFakeSqlite({ isNativeOpen = false } = {}) {
  const engine = new (await initSqlJs()).Database();
  let isQueueOpen = false;

  const executeAsync = jest.fn(async (sql, params = []) => {
    if (params.includes(undefined)) {
      throw new Error('Cannot convert "undefined" to any type in variant');
    }
    const statement = engine.prepare(sql, params);
    const results = [];
    try {
      while (statement.step()) {
        results.push(statement.getAsObject());
      }
    } finally {
      statement.free();
    }
    return {
      rowsAffected: engine.getRowsModified(),
      results,
      rows: {
        _array: results,
        length: results.length,
        item: index => results[index],
      },
    };
  });

  const sqlite = {
    open: jest.fn(({ name }) => {
      if (isQueueOpen || isNativeOpen) {
        throw new Error(`Database ${name} is already open.`);
      }
      isQueueOpen = true;
      isNativeOpen = true;
      return { executeAsync };
    }),
    native: {
      close(name) {
        if (!isNativeOpen) {
          throw new Error(`${name} is not open`);
        }
        isNativeOpen = false;
      },
    },
  };
  return { sqlite, executeAsync };
}

async function openTestDatabase() {
  const { sqlite } = await createFakeSqlite();
  const database = await createDatabaseOpener(sqlite)();
  await database.execute('CREATE TABLE parent (id INTEGER PRIMARY KEY)');
  await database.execute(
    'CREATE TABLE child (parentId REFERENCES parent DEFERRABLE INITIALLY DEFERRED)',
  );
  return database;
}

describe('openDatabase', () => {
  it.each([
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['temp_store', 2],
  ])('sets %s to %i', async (name, expected) => {
    const database = await openTestDatabase();
    expect(await database.execute(`PRAGMA ${name}`)).toEqual([
      { [name]: expected },
    ]);
  });

  it('replaces a native connection that survived a JavaScript reload', async () => {
    const { sqlite } = await createFakeSqlite({ isNativeOpen: true });
    const database = await createDatabaseOpener(sqlite)();
    expect(await database.execute('SELECT 1 AS id')).toEqual([{ id: 1 }]);
  });

  it.each(['open', 'pragma'])(
    'succeeds on a retry after a failed %s',
    async step => {
      const { sqlite, executeAsync } = await createFakeSqlite();
      (step === 'open' ? sqlite.open : executeAsync).mockImplementationOnce(
        () => {
          throw new Error('disk I/O error');
        },
      );
      const openDatabase = createDatabaseOpener(sqlite);

      await expect(openDatabase()).rejects.toThrow('disk I/O error');
      const database = await openDatabase();
      expect(await database.execute('PRAGMA foreign_keys')).toEqual([
        { foreign_keys: 1 },
      ]);
    },
  );
});

describe('execute', () => {
  it('binds undefined as NULL and keeps other falsy values', async () => {
    const database = await openTestDatabase();
    const rows = await database.execute(
      'SELECT ? AS absent, ? AS flag, ? AS amount, ? AS name',
      [undefined, false, 0, ''],
    );
    expect(rows).toEqual([{ absent: null, flag: 0, amount: 0, name: '' }]);
  });
});

describe('transaction', () => {
  it('commits and resolves to the result of the callback', async () => {
    const database = await openTestDatabase();
    const result = await database.transaction(async transaction => {
      await transaction.execute(INSERT_PARENT, [1]);
      return 'saved';
    });
    expect(result).toBe('saved');
    await expect(database.execute('ROLLBACK')).rejects.toThrow(
      'no transaction',
    );
    expect(await database.execute(SELECT_PARENTS)).toEqual([{ id: 1 }]);
  });

  it('rolls back before a queued read, and rejects with the same error object', async () => {
    const database = await openTestDatabase();
    const error = new RangeError('pct=90 exceeds remainingPct=80');
    let queuedRead;
    const write = database.transaction(async transaction => {
      await transaction.execute(INSERT_PARENT, [1]);
      queuedRead = database.execute(SELECT_PARENTS);
      await transaction.execute(INSERT_PARENT, [2]);
      throw error;
    });
    await expect(write).rejects.toBe(error);
    expect(await queuedRead).toEqual([]);
  });

  it('rolls back a failed COMMIT before the next transaction begins', async () => {
    const database = await openTestDatabase();
    const failedWrite = database.transaction(transaction =>
      transaction.execute('INSERT INTO child VALUES (99)'),
    );
    const nextRead = database.transaction(transaction =>
      transaction.execute('SELECT * FROM child'),
    );
    await expect(failedWrite).rejects.toThrow('FOREIGN KEY');
    expect(await nextRead).toEqual([]);
  });

  it('keeps the original error when SQLite has already rolled back', async () => {
    const database = await openTestDatabase();
    const write = database.transaction(transaction =>
      transaction.execute('INSERT OR ROLLBACK INTO parent VALUES (1), (1)'),
    );
    await expect(write).rejects.toThrow('UNIQUE');
  });

  it('rejects a statement after the transaction has ended', async () => {
    const database = await openTestDatabase();
    const executor = await database.transaction(
      async transaction => transaction,
    );
    await expect(executor.execute(INSERT_PARENT, [1])).rejects.toThrow(
      'Transaction ended',
    );
    expect(await database.execute(SELECT_PARENTS)).toEqual([]);
  });
});
