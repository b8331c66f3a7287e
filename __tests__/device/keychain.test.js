import { NativeModules } from 'react-native';

const nativeKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = nativeKeychain;
const { keychain } = require('@device/keychain');

describe('keychain', () => {
  test('stores a secret for this device only, readable after first unlock', async () => {
    await keychain.setSecret('token', 'value');

    expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
      expect.objectContaining({
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      }),
      'token',
      'value',
    );
  });

  test('resolves null for a missing secret', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);

    expect(await keychain.getSecret('token')).toBeNull();
  });

  test('rejects on a read error', async () => {
    nativeKeychain.getGenericPasswordForOptions.mockRejectedValue(
      new Error('keystore is locked'),
    );

    await expect(keychain.getSecret('token')).rejects.toThrow('locked');
  });
});
