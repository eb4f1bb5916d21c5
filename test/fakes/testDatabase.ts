import { AsyncLocalStorage } from 'node:async_hooks';
import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/adapters/createSqlJsDatabase';
import { migrateDatabase } from '../../src/database/migrateDatabase';
import { TABLE_NAMES } from '../../src/types/entities';

/** Rejects the statements that the phone's driver would truncate, misbind or refuse. */
function assertPhoneCompatible(sql, params = []) {
  const code = sql.replace(/'[^']*'/g, '');
  if (/;\s*\S/.test(code)) {
    throw new Error(`sql holds several statements: ${sql}`);
  }
  if (params.includes(undefined)) {
    throw new Error(
      `params[${params.indexOf(undefined)}] is undefined: ${sql}`,
    );
  }
  const placeholderCount = code.split('?').length - 1;
  if (placeholderCount !== params.length) {
    throw new Error(
      `placeholderCount=${placeholderCount} differs from params.length=${params.length}: ${sql}`,
    );
  }
}

/**
 * Opens in-memory SQLite with the phone driver's restrictions, without migrating.
 * `failStatement(index)` makes that statement of the next transaction throw.
 */
export async function openTestDatabase(bytes) {
  const connection = new (await initSqlJs()).Database(bytes);
  const database = createSqlJsDatabase(connection);
  const transactionContext = new AsyncLocalStorage();
  let nextFailingIndex = null;

  const assertOutsideTransaction = () => {
    if (transactionContext.getStore()?.isOpen) {
      throw new Error(
        'a call outside the open transaction deadlocks the phone driver',
      );
    }
  };

  return {
    async execute(sql, params) {
      assertOutsideTransaction();
      assertPhoneCompatible(sql, params);
      return database.execute(sql, params);
    },
    async transaction(callback) {
      assertOutsideTransaction();
      const failingIndex = nextFailingIndex;
      nextFailingIndex = null;
      return database.transaction(async transaction => {
        const state = { isOpen: true, statementCount: 0 };
        const execute = async (sql, params) => {
          if (!state.isOpen) {
            throw new Error(`the transaction has ended: ${sql}`);
          }
          assertPhoneCompatible(sql, params);
          if (state.statementCount++ === failingIndex) {
            throw new Error(
              `injected failure at statementIndex=${failingIndex}`,
            );
          }
          return transaction.execute(sql, params);
        };
        try {
          return await transactionContext.run(state, callback, { execute });
        } finally {
          state.isOpen = false;
          transactionContext.disable();
        }
      });
    },
    failStatement(index) {
      nextFailingIndex = index;
    },
    exportBytes() {
      const exportedBytes = connection.export();
      connection.run('PRAGMA foreign_keys = ON');
      return exportedBytes;
    },
    close: () => connection.close(),
  };
}

export async function createTestDatabase(bytes) {
  const database = await openTestDatabase(bytes);
  await migrateDatabase(database);
  return database;
}

export async function dumpTables(database) {
  const tables = {};
  for (const table of [...TABLE_NAMES, 'settings', 'meta']) {
    tables[table] = await database.execute(
      `SELECT * FROM ${table} ORDER BY rowid`,
    );
  }
  return tables;
}
