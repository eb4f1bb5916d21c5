import type { ComponentType, PropsWithChildren, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';
import type { Language } from './entities';

export type SqlValue = string | number | boolean | null;

export interface SqlExecutor {
  /** Runs one statement. Booleans bind as 0 and 1, and are read as numbers. */
  execute<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `callback` resolves. Otherwise rolls back and rejects with the
   * original error. Other calls wait in a queue, so `callback` must use only
   * its `transaction` parameter.
   */
  transaction<Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export interface ReceiptReader {
  /** Returns the image's text rows in reading order. */
  read(uri: string): Promise<string[]>;
}

export type ImagePickResult =
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' | 'denied' | 'failed' };

export interface ReceiptImageStore {
  pickImages(selectionLimit: number): Promise<ImagePickResult>;
  /** Deletes every copy that the camera and the picker wrote. */
  deleteReceiptImages(): Promise<void>;
}

export interface CameraHandle {
  /** Returns a URI for `ReceiptReader.read`, or null when cancelled. */
  capturePhoto(): Promise<string | null>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style: StyleProp<ViewStyle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time the camera starts and can capture. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no camera or the camera fails. */
  onUnavailable(): void;
}

/** Each request and check resolves to true when access is granted. */
export interface Permissions {
  requestCamera(): Promise<boolean>;
  checkCamera(): Promise<boolean>;
  requestNotifications(): Promise<boolean>;
  checkNotifications(): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface ReminderContent {
  title: string;
  body: string;
  /** The Android notification channel's display name. */
  channelName: string;
}

export interface ReminderScheduler {
  schedule(id: string, date: Date, content: ReminderContent): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Returns the ids of notifications that have not fired. */
  getScheduledIds(): Promise<string[]>;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size in bytes, as the archive header states it. */
  size: number;
  isEncrypted: boolean;
}

export interface PickedArchive {
  /** The size of the zip file in bytes. */
  size: number;
  /** Lists files, not directories. Rejects when the file is not a valid zip. */
  listEntries(): Promise<ArchiveEntry[]>;
  /** Extracts one UTF-8 entry. Rejects when it is larger than `maxSize` bytes. */
  readEntry(path: string, maxSize: number): Promise<string>;
  /** Deletes the app's copy of the archive and anything extracted from it. */
  deleteCopy(): Promise<void>;
}

export interface BackupArchive {
  /** Zips `text` as `entryName` and opens the share sheet for `archiveName`. */
  shareArchive(
    archiveName: string,
    entryName: string,
    text: string,
  ): Promise<void>;
  /** Resolves to null when the picker is cancelled. */
  pickArchive(): Promise<PickedArchive | null>;
  /** Deletes every temporary export and import. */
  deleteTemporaryFiles(): Promise<void>;
}

/** A left-to-right gradient. */
export type GradientProps = PropsWithChildren<{
  colors: readonly [string, string];
  style: StyleProp<ViewStyle>;
}>;

/** An inline form control that shows `value` and opens the system picker. */
export interface DatePickerProps {
  mode: 'date' | 'datetime';
  value: Date;
  maximumDate: Date;
  /** `value` as text, for a platform without an inline control. */
  formattedValue: string;
  accessibilityLabel: string;
  language: Language;
  onChange(value: Date): void;
}

export interface Adapters {
  /** Opens the database with foreign keys on. May be called again to retry. */
  openDatabase(): Promise<Database>;
  receiptReader: ReceiptReader;
  receiptImageStore: ReceiptImageStore;
  permissions: Permissions;
  reminderScheduler: ReminderScheduler;
  backupArchive: BackupArchive;
  /** Returns a BCP 47 tag such as `ko-KR`. */
  getDeviceLocale(): string;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  Gradient: ComponentType<GradientProps>;
  GestureRoot: ComponentType<PropsWithChildren>;
  initialMetrics: Metrics | null;
}
