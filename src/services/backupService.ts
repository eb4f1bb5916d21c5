import { recreateTables } from '../database/migrateDatabase';
import { SCHEMA_VERSION } from '../database/migrations';
import {
  queryIngredients,
  queryPurchaseLines,
  upsertRows,
} from '../database/tables';
import { getCurrentTimestamp, getPlainDate } from '../dates';
import { MAX_BACKUP_SIZE } from '../limits';
import {
  BACKUP_ENTRY_NAME,
  BackupError,
  type Backup,
} from '../settings/backup/backupFormat';
import { parseBackup } from '../settings/backup/parseBackup';
import type {
  Adapters,
  ArchiveEntry,
  BackupArchive,
  Database,
  PickedArchive,
} from '../types/adapters';
import { TABLE_NAMES } from '../types/entities';
import { getSettings, writeSettings } from './settingsService';

export function createBackup(database: Database): Promise<Backup> {
  return database.transaction(async transaction => ({
    schemaVersion: SCHEMA_VERSION,
    exportedAt: getCurrentTimestamp(),
    purchases: await transaction.execute(
      'SELECT * FROM purchases ORDER BY rowid',
    ),
    purchaseLines: await queryPurchaseLines(transaction),
    ingredients: await queryIngredients(
      transaction,
      'SELECT * FROM ingredients ORDER BY rowid',
    ),
    meals: await transaction.execute('SELECT * FROM meals ORDER BY rowid'),
    mealLines: await transaction.execute(
      'SELECT * FROM mealLines ORDER BY rowid',
    ),
    settings: await getSettings(transaction),
  }));
}

export async function exportBackup(
  database: Database,
  backupArchive: BackupArchive,
): Promise<void> {
  const backup = await createBackup(database);
  await backupArchive.shareArchive(
    `bapsem-backup-${getPlainDate(backup.exportedAt)}.zip`,
    BACKUP_ENTRY_NAME,
    JSON.stringify(backup),
  );
}

/** Accepts an enclosing directory and `__MACOSX` entries, which file managers add. */
function findBackupEntry(entries: readonly ArchiveEntry[]): ArchiveEntry {
  const matches = entries.filter(({ path }) => {
    const segments = path.split(/[/\\]/);
    return (
      !segments.includes('__MACOSX') && segments.pop() === BACKUP_ENTRY_NAME
    );
  });
  if (matches.length !== 1) {
    throw new BackupError(
      matches.length === 0 ? 'entryMissing' : 'entryAmbiguous',
    );
  }
  return matches[0];
}

function assertSizeAllowed({ size }: { size: number }): void {
  if (size > MAX_BACKUP_SIZE) {
    throw new BackupError('tooLarge');
  }
}

async function readBackupText(archive: PickedArchive): Promise<string> {
  const throwNotZip = (): never => {
    throw new BackupError('notZip');
  };
  assertSizeAllowed(archive);
  const entry = findBackupEntry(await archive.listEntries().catch(throwNotZip));
  if (entry.isEncrypted) {
    throw new BackupError('encrypted');
  }
  assertSizeAllowed(entry);
  return archive.readEntry(entry.path, MAX_BACKUP_SIZE).catch(throwNotZip);
}

/** Returns the validated backup that the user picks, or null when they cancel. */
export async function pickBackup(
  backupArchive: BackupArchive,
): Promise<Backup | null> {
  const archive = await backupArchive.pickArchive();
  if (!archive) {
    return null;
  }
  try {
    return parseBackup(await readBackupText(archive), SCHEMA_VERSION);
  } finally {
    // The next start repeats a failed deletion.
    await archive.deleteCopy().catch(console.warn);
  }
}

/** Replaces all data with `backup`, a result of `pickBackup`. */
export function restoreBackup(
  database: Database,
  backup: Backup,
): Promise<void> {
  return database.transaction(async transaction => {
    await recreateTables(transaction);
    for (const table of TABLE_NAMES) {
      await upsertRows(transaction, table, backup[table]);
    }
    await writeSettings(transaction, backup.settings);
  });
}

type FileAdapters = Pick<Adapters, 'backupArchive' | 'receiptImageStore'>;

/** Deletes exports, imports and receipt images. Never rejects: the next start repeats it. */
export async function deleteTemporaryFiles(
  adapters: FileAdapters,
): Promise<void> {
  await Promise.allSettled([
    adapters.backupArchive.deleteTemporaryFiles(),
    adapters.receiptImageStore.deleteReceiptImages(),
  ]);
}

/** Deletes every record and temporary file, and resets the settings. */
export async function deleteAllData(
  database: Database,
  adapters: FileAdapters,
): Promise<void> {
  await database.transaction(recreateTables);
  await deleteTemporaryFiles(adapters);
}
