import { useEffect, useImperativeHandle } from 'react';
import { Text, View } from 'react-native';
import { createZip } from '../../dev/adapters/zipArchive';

const INITIAL_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

/** Writes the app's copy of `image` and returns its URI. */
function copyImage(device, image) {
  const uri = `file:///cache/image-${device.copyCount++}.jpg`;
  device.imageCopies.set(uri, image);
  return uri;
}

function createCameraView(device) {
  return function CameraView({ ref, onReady, onUnavailable, ...props }) {
    useImperativeHandle(ref, () => ({
      capturePhoto: async () => copyImage(device, device.nextImages[0]),
    }));
    useEffect(() => {
      if (device.camera) {
        onReady(device.camera);
      } else {
        onUnavailable();
      }
    }, [onReady, onUnavailable]);
    return <View testID="camera-view" {...props} />;
  };
}

function DatePicker({ accessibilityLabel, formattedValue }) {
  return (
    <Text testID="date-picker" accessibilityLabel={accessibilityLabel}>
      {formattedValue}
    </Text>
  );
}

/**
 * Returns the adapters and the mutable `device` state behind them. An image is
 * its text rows, a promise of them, or an Error that the reader throws.
 */
export function createFakeAdapters(database) {
  const device = {
    locale: 'en-US',
    camera: { hasTorch: true },
    isCameraGranted: true,
    areNotificationsGranted: true,
    nextImages: [],
    imageCopies: new Map(),
    copyCount: 0,
    reminders: new Map(),
    exportedArchives: [],
  };
  const adapters = {
    openDatabase: jest.fn(async () => database),
    receiptReader: {
      read: jest.fn(async uri => {
        const image = device.imageCopies.get(uri);
        if (image === undefined || image instanceof Error) {
          throw image ?? new Error(`uri=${uri} was deleted before the read`);
        }
        return image;
      }),
    },
    receiptImageStore: {
      pickImages: jest.fn(async () => ({
        status: 'picked',
        uris: device.nextImages.map(image => copyImage(device, image)),
      })),
      deleteReceiptImages: async () => device.imageCopies.clear(),
    },
    permissions: {
      requestCamera: jest.fn(async () => device.isCameraGranted),
      checkCamera: async () => device.isCameraGranted,
      requestNotifications: jest.fn(async () => device.areNotificationsGranted),
      checkNotifications: async () => device.areNotificationsGranted,
      openSettings: jest.fn(async () => {}),
    },
    reminderScheduler: {
      schedule: jest.fn(async (id, date, content) => {
        device.reminders.set(id, { date, ...content });
      }),
      cancel: async id => {
        device.reminders.delete(id);
      },
      getScheduledIds: jest.fn(async () => [...device.reminders.keys()]),
    },
    backupArchive: {
      shareArchive: jest.fn(async (_archiveName, entryName, text) => {
        device.exportedArchives.push(createZip(entryName, text));
      }),
      pickArchive: jest.fn(async () => null),
      deleteTemporaryFiles: async () => {
        device.exportedArchives = [];
      },
    },
    getDeviceLocale: () => device.locale,
    CameraView: createCameraView(device),
    DatePicker,
    Gradient: View,
    GestureRoot: View,
    initialMetrics: INITIAL_METRICS,
  };
  return { adapters, device };
}
