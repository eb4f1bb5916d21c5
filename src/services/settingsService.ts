import type { Database, SqlExecutor } from '../types/adapters';
import type { Settings } from '../types/entities';
import { settingsSchema, validateValue } from '../validation/fieldSchemas';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const [row] = await executor.execute<Settings>(
    'SELECT riceBowlsPerKg, remindersOn FROM settings',
  );
  return { ...row, remindersOn: Boolean(row.remindersOn) };
}

export async function writeSettings(
  transaction: SqlExecutor,
  settings: Settings,
): Promise<void> {
  const { riceBowlsPerKg, remindersOn } = validateValue(
    settingsSchema,
    settings,
  );
  await transaction.execute(
    'UPDATE settings SET riceBowlsPerKg = ?, remindersOn = ?',
    [riceBowlsPerKg, remindersOn],
  );
}

export function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  return database.transaction(async transaction =>
    writeSettings(transaction, {
      ...(await getSettings(transaction)),
      ...changes,
    }),
  );
}
