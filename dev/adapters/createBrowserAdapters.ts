import { enableScreens } from 'react-native-screens';
import type {
  Adapters,
  Permissions,
  ReminderScheduler,
} from '../../src/types/adapters';
import { createTesseractReader } from '../ocr/createTesseractReader';
import { insertSampleData } from '../sampleData/insertSampleData';
import {
  CameraView,
  DatePicker,
  GestureRoot,
  Gradient,
} from './browserComponents';
import { backupArchive, receiptImageStore } from './browserFiles';
import { openBrowserDatabase } from './openBrowserDatabase';

// Hides inactive tabs, as on a phone. The browser would otherwise lay out and paint all five.
enableScreens();

function createPermissions(params: URLSearchParams): Permissions {
  const checkCamera = async (): Promise<boolean> =>
    params.get('camera') !== 'denied';
  const checkNotifications = async (): Promise<boolean> =>
    params.get('notifications') !== 'denied';
  return {
    checkCamera,
    checkNotifications,
    requestCamera: checkCamera,
    requestNotifications: checkNotifications,
    openSettings: async () => console.info('openSettings'),
  };
}

function createLoggingScheduler(): ReminderScheduler {
  const ids = new Set<string>();
  return {
    async schedule(id, date, { title }) {
      ids.add(id);
      console.info(`schedule date=${date.toISOString()} title=${title}`);
    },
    async cancel(id) {
      ids.delete(id);
      console.info(`cancel id=${id}`);
    },
    getScheduledIds: async () => [...ids],
  };
}

/** `params`: `sample`, `lang=ko|en`, `camera=denied`, `notifications=denied`. */
export function createBrowserAdapters(params: URLSearchParams): Adapters {
  return {
    openDatabase: () =>
      params.has('sample')
        ? openBrowserDatabase('sample', insertSampleData)
        : openBrowserDatabase('main'),
    receiptReader: createTesseractReader(),
    receiptImageStore,
    permissions: createPermissions(params),
    reminderScheduler: createLoggingScheduler(),
    backupArchive,
    getDeviceLocale: () => params.get('lang') ?? navigator.language,
    CameraView,
    DatePicker,
    Gradient,
    GestureRoot,
    initialMetrics: null,
  };
}
