import type {
  Ingredient,
  Meal,
  MealLine,
  Purchase,
  PurchaseLine,
  Settings,
  Timestamp,
} from '../../types/entities';

export const BACKUP_ENTRY_NAME = 'backup.json';

export interface Backup {
  schemaVersion: number;
  exportedAt: Timestamp;
  purchases: Purchase[];
  purchaseLines: PurchaseLine[];
  ingredients: Ingredient[];
  meals: Meal[];
  mealLines: MealLine[];
  settings: Settings;
}

/** A key under `backupErrors` in the locale files. */
export type BackupErrorCode =
  | 'notZip'
  | 'entryMissing'
  | 'entryAmbiguous'
  | 'encrypted'
  | 'tooLarge'
  | 'notJson'
  | 'newerVersion'
  | 'invalidValue'
  | 'duplicateId'
  | 'danglingReference'
  | 'wrongTotal';

export class BackupError extends Error {
  readonly code: BackupErrorCode;
  /** The JSON path at fault, such as `meals[3].total`, or the entry name. */
  readonly path: string;

  constructor(code: BackupErrorCode, path: string = BACKUP_ENTRY_NAME) {
    super(`backup refused with code=${code} at path=${path}`);
    this.code = code;
    this.path = path;
  }
}
