import { setGenericPassword } from 'react-native-keychain';
import { tokenStorage } from '../../src/native/tokenStorage';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
    getGenericPassword: jest.fn(
      async ({ service }) => credentialsByService.get(service) ?? false,
    ),
    resetGenericPassword: jest.fn(async ({ service }) =>
      credentialsByService.delete(service),
    ),
  };
});

test('reads the token that was written', async () => {
  await tokenStorage.writeToken('token');

  expect(await tokenStorage.readToken()).toBe('token');
});

test('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token');

  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('binds the token to this device, without a biometric prompt', async () => {
  await tokenStorage.writeToken('token');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('rejects when the keychain refuses the token', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStorage.writeToken('token')).rejects.toThrow(
    'setGenericPassword returned false',
  );
});
