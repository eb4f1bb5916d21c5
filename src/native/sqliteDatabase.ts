import type {
  NitroSQLite,
  NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import type { Database, SqlExecutor, SqlValue } from '../types/adapters';
import { createSerialQueue } from './serialQueue';

type SqliteLibrary = Pick<typeof NitroSQLite, 'open' | 'native'>;

const DATABASE_NAME = 'bapsem.sqlite';

const PRAGMAS = [
  'PRAGMA foreign_keys = ON',
  // Overwrites deleted rows, so that they cannot be recovered from the file.
  'PRAGMA secure_delete = ON',
  // Android 12 and older give SQLite no writable temporary directory.
  'PRAGMA temp_store = MEMORY',
];

/** Returns `openDatabase`. A retry reuses the connection: `open` throws for an open name. */
export function createDatabaseOpener(
  sqlite: SqliteLibrary,
): () => Promise<Database> {
  let database: Database | undefined;
  return async () => {
    database ??= createDatabase(openConnection(sqlite));
    for (const pragma of PRAGMAS) {
      await database.execute(pragma);
    }
    return database;
  };
}

function openConnection(sqlite: SqliteLibrary): NitroSQLiteConnection {
  try {
    // The native connection survives a JavaScript reload.
    sqlite.native.close(DATABASE_NAME);
  } catch {
    // `close` throws on a cold start, when no connection exists.
  }
  return sqlite.open({ name: DATABASE_NAME });
}

function createDatabase(connection: NitroSQLiteConnection): Database {
  const enqueueTask = createSerialQueue();
  return {
    execute: (sql, params) =>
      enqueueTask(() => executeStatement(connection, sql, params)),
    transaction: callback =>
      enqueueTask(() => runTransaction(connection, callback)),
  };
}

async function executeStatement<Row>(
  connection: NitroSQLiteConnection,
  sql: string,
  params: readonly SqlValue[] = [],
): Promise<Row[]> {
  // The native binding throws on `undefined`.
  const boundParams = params.map(value => value ?? null);
  const result = await connection.executeAsync(sql, boundParams);
  return result.rows._array as Row[];
}

/**
 * Replaces `connection.transaction`, which converts every error from `callback`
 * to `NitroSQLiteError` and leaves the transaction open after a failed COMMIT.
 */
async function runTransaction<Result>(
  connection: NitroSQLiteConnection,
  callback: (transaction: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  let isOpen = true;
  const transaction: SqlExecutor = {
    execute: async (sql, params) => {
      if (!isOpen) {
        throw new Error(`Transaction ended before sql=${sql}`);
      }
      return executeStatement(connection, sql, params);
    },
  };

  await connection.executeAsync('BEGIN');
  try {
    const result = await callback(transaction);
    isOpen = false;
    await connection.executeAsync('COMMIT');
    return result;
  } catch (error) {
    isOpen = false;
    // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
    await connection.executeAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
