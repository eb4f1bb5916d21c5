import type ReactNativePermissions from 'react-native-permissions';
import type { PermissionStatus } from 'react-native-permissions';
import type { Permissions } from '../types/adapters';
import type { PhonePlatform } from './platform';

function isGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export function createPermissions(
  library: typeof ReactNativePermissions,
  platform: PhonePlatform,
): Permissions {
  const { ANDROID, IOS } = library.PERMISSIONS;
  const camera = platform === 'ios' ? IOS.CAMERA : ANDROID.CAMERA;
  return {
    requestCamera: async () => isGranted(await library.request(camera)),
    checkCamera: async () => isGranted(await library.check(camera)),
    requestNotifications: async () => {
      const { status } = await library.requestNotifications(['alert', 'sound']);
      return isGranted(status);
    },
    checkNotifications: async () => {
      const { status } = await library.checkNotifications();
      return isGranted(status);
    },
    openSettings: () => library.openSettings('application'),
  };
}
