import { createPermissions } from '../../../src/native/permissions';

// The library leaves the other platform's constants empty.
const PERMISSIONS = {
  android: { ANDROID: { CAMERA: 'android.permission.CAMERA' }, IOS: {} },
  ios: { ANDROID: {}, IOS: { CAMERA: 'ios.permission.CAMERA' } },
};

function createTestPermissions(platform, status) {
  const library = {
    PERMISSIONS: PERMISSIONS[platform],
    check: jest.fn(async () => status),
    request: jest.fn(async () => status),
    checkNotifications: jest.fn(async () => ({ status, settings: {} })),
    requestNotifications: jest.fn(async () => ({ status, settings: {} })),
  };
  return { library, permissions: createPermissions(library, platform) };
}

it.each([
  ['granted', true],
  ['limited', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
])('maps status %s to %s', async (status, expected) => {
  const { permissions } = createTestPermissions('ios', status);
  expect(await permissions.checkCamera()).toBe(expected);
  expect(await permissions.requestCamera()).toBe(expected);
  expect(await permissions.checkNotifications()).toBe(expected);
  expect(await permissions.requestNotifications()).toBe(expected);
});

it.each(['android', 'ios'])(
  'requests the camera permission of %s',
  async platform => {
    const { library, permissions } = createTestPermissions(platform, 'granted');
    await permissions.requestCamera();
    expect(library.request).toHaveBeenCalledWith(
      `${platform}.permission.CAMERA`,
    );
  },
);

it('does not prompt during a check', async () => {
  const { library, permissions } = createTestPermissions('android', 'denied');
  await permissions.checkCamera();
  await permissions.checkNotifications();
  expect(library.request).not.toHaveBeenCalled();
  expect(library.requestNotifications).not.toHaveBeenCalled();
});
