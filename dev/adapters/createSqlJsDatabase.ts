import type { Database as Connection } from 'sql.js';
import { createSerialQueue } from '../../src/native/serialQueue';
import type { Database, SqlExecutor, SqlValue } from '../../src/types/adapters';

/** Adapts sql.js with the phone driver's single queue. `afterCommit` runs inside that queue. */
export function createSqlJsDatabase(
  connection: Connection,
  afterCommit?: () => Promise<void>,
): Database {
  const enqueueTask = createSerialQueue();
  const enableForeignKeys = (): void => {
    connection.run('PRAGMA foreign_keys = ON');
  };
  const rollBackTransaction = (): void => {
    try {
      connection.run('ROLLBACK');
    } catch {
      // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
    }
  };

  const executor: SqlExecutor = {
    async execute<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = connection.prepare(sql);
      try {
        statement.bind(
          params.map(value =>
            typeof value === 'boolean' ? Number(value) : value,
          ),
        );
        const columns = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, index) => {
            row[columns[index]] = value;
          });
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };

  enableForeignKeys();
  return {
    execute: (sql, params) => enqueueTask(() => executor.execute(sql, params)),
    transaction: callback =>
      enqueueTask(async () => {
        connection.run('BEGIN');
        let result;
        try {
          result = await callback(executor);
          connection.run('COMMIT');
        } catch (error) {
          rollBackTransaction();
          throw error;
        }
        // connection.export() reopens the connection, which resets pragmas.
        await afterCommit?.().finally(enableForeignKeys);
        return result;
      }),
  };
}
