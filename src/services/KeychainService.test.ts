import { createKeychainService } from './KeychainService';

jest.mock('react-native', () => {
  const nativeModule = {
    getGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  };
  return { TurboModuleRegistry: { getEnforcing: () => nativeModule } };
});

const {
  getGenericPasswordForOptions: readPassword,
  setGenericPasswordForOptions: writePassword,
} = jest.requireMock('react-native').TurboModuleRegistry.getEnforcing();

const keychain = createKeychainService();

test('stores a secret on this device only, readable after the first unlock', async () => {
  writePassword.mockResolvedValue({ service: 'account-1' });

  await keychain.setSecret('account-1', 'handle');

  expect(writePassword).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'account-1',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'account-1',
    'handle',
  );
});

test('rejects a write that the keychain refuses', async () => {
  writePassword.mockResolvedValue(false);

  await expect(keychain.setSecret('account-1', 'handle')).rejects.toMatchObject(
    { kind: 'storage' },
  );
});

test('returns a stored secret', async () => {
  readPassword.mockResolvedValue({ username: 'account-1', password: 'handle' });

  expect(await keychain.getSecret('account-1')).toBe('handle');
});

test('returns null for a missing secret', async () => {
  readPassword.mockResolvedValue(false);

  expect(await keychain.getSecret('account-1')).toBeNull();
});
