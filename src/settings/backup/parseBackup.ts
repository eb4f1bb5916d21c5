import { BackupError, type Backup } from './backupFormat';
import { assertBackupIntegrity } from './backupIntegrity';
import { createBackupSchema } from './backupSchema';

function parseJson(text: string): Partial<Backup> | null {
  try {
    // trimStart also removes the byte order mark that Windows editors add.
    return JSON.parse(text.trimStart());
  } catch {
    throw new BackupError('notJson');
  }
}

/** Returns the validated content of `backup.json`, or throws `BackupError`. */
export function parseBackup(text: string, schemaVersion: number): Backup {
  const content = parseJson(text);
  // A newer format may differ in any field, so its version is checked first.
  if (
    typeof content?.schemaVersion === 'number' &&
    content.schemaVersion > schemaVersion
  ) {
    throw new BackupError('newerVersion', 'schemaVersion');
  }
  const { value, error } = createBackupSchema(schemaVersion).validate(content, {
    presence: 'required',
  });
  if (error) {
    const [{ path, context }] = error.details;
    throw new BackupError(
      'invalidValue',
      path.length > 0 ? context?.label : undefined,
    );
  }
  assertBackupIntegrity(value);
  return value;
}
