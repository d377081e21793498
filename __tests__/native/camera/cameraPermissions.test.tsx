import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';
import { createCameraPermissions } from '../../../src/native/camera/cameraPermissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

async function createBlockedPermissions() {
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(request).mockResolvedValue('blocked');
  const permissions = createCameraPermissions();
  await permissions.requestPermission();
  return permissions;
}

test.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
] as const)('on %s requests %s', async (platform, expectedPermission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createCameraPermissions().requestPermission();

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
] as const)('status %s gives %s', async (status, expected) => {
  jest.mocked(check).mockResolvedValue(status);

  expect(await createCameraPermissions().checkPermission()).toBe(expected);
});

test('a blocked request makes later checks blocked', async () => {
  const permissions = await createBlockedPermissions();

  expect(await permissions.checkPermission()).toBe('blocked');
});

test('a grant outside the app supersedes a blocked request', async () => {
  const permissions = await createBlockedPermissions();

  jest.mocked(check).mockResolvedValue('granted');

  expect(await permissions.checkPermission()).toBe('granted');
});

test('the permission is requestable again after opening Settings', async () => {
  const permissions = await createBlockedPermissions();

  await permissions.openSettings();

  expect(await permissions.checkPermission()).toBe('requestable');
});
