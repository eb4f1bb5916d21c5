import type { Database } from '../types/adapters';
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
