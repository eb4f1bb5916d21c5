import type { Database, SqlExecutor } from '../types/adapters';
import { TABLE_NAMES } from '../types/entities';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {}

/** Applies the pending `migrations` in one transaction. */
export function migrateDatabase(
  database: Database,
  migrations: typeof MIGRATIONS = MIGRATIONS,
): Promise<void> {
  return database.transaction(async transaction => {
    await transaction.execute(
      'CREATE TABLE IF NOT EXISTS meta (key TEXT PRIMARY KEY, value ANY NOT NULL) STRICT',
    );
    const [row] = await transaction.execute<{ value: number } | undefined>(
      "SELECT value FROM meta WHERE key = 'schemaVersion'",
    );
    const storedVersion = row?.value ?? 0;
    if (storedVersion > migrations.length) {
      throw new NewerDatabaseError(
        `schemaVersion=${storedVersion} exceeds the supported version ${migrations.length}`,
      );
    }
    if (storedVersion === migrations.length) {
      return;
    }
    for (const statement of migrations.slice(storedVersion).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(
      "REPLACE INTO meta (key, value) VALUES ('schemaVersion', ?)",
      [migrations.length],
    );
  });
}

/** Empties every table and resets the settings. With foreign keys on, DELETE would check each row. */
export async function recreateTables(transaction: SqlExecutor): Promise<void> {
  const dropStatements = ['settings', ...TABLE_NAMES]
    .reverse()
    .map(table => `DROP TABLE ${table}`);
  for (const statement of [...dropStatements, ...MIGRATIONS.flat()]) {
    await transaction.execute(statement);
  }
}
