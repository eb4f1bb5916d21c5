import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import * as documentPicker from '@react-native-documents/picker';
import TextRecognition, {
  TextRecognitionScript,
} from '@react-native-ml-kit/text-recognition';
import { Platform } from 'react-native';
import * as fileSystem from 'react-native-fs';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { launchImageLibrary } from 'react-native-image-picker';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import ReactNativePermissions from 'react-native-permissions';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import share from 'react-native-share';
import * as zipArchive from 'react-native-zip-archive';
import type { Adapters } from '../types/adapters';
import { createBackupArchive } from './backupArchive';
import { AndroidDatePicker } from './components/AndroidDatePicker';
import { CameraView } from './components/CameraView';
import { Gradient } from './components/Gradient';
import { IosDatePicker } from './components/IosDatePicker';
import { createPermissions } from './permissions';
import type { PhonePlatform } from './platform';
import { createReceiptImageStore } from './receiptImageStore';
import { createReceiptReader } from './receiptReader';
import { createReminderScheduler } from './reminderScheduler';
import { createDatabaseOpener } from './sqliteDatabase';

export function createNativeAdapters(): Adapters {
  const platform: PhonePlatform = Platform.OS === 'ios' ? 'ios' : 'android';
  return {
    openDatabase: createDatabaseOpener(NitroSQLite),
    receiptReader: createReceiptReader({
      fileSystem,
      recognizeText: uri =>
        TextRecognition.recognize(uri, TextRecognitionScript.KOREAN),
    }),
    receiptImageStore: createReceiptImageStore({
      platform,
      fileSystem,
      launchImageLibrary,
    }),
    permissions: createPermissions(ReactNativePermissions, platform),
    reminderScheduler: createReminderScheduler({
      notifee,
      AlarmType,
      TriggerType,
    }),
    backupArchive: createBackupArchive({
      platform,
      fileSystem,
      documentPicker,
      share,
      zipArchive,
    }),
    getDeviceLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
    CameraView,
    DatePicker: platform === 'ios' ? IosDatePicker : AndroidDatePicker,
    Gradient,
    GestureRoot: GestureHandlerRootView,
    initialMetrics: initialWindowMetrics,
  };
}
