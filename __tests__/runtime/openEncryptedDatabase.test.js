import { openEncryptedDatabase } from '@runtime/openEncryptedDatabase';
import { DATABASE_KEY_SECRET, TOKEN_SECRET } from '@runtime/secretNames';
import { createTestServices } from '../support/createTestServices';

let services;

beforeEach(() => {
  services = createTestServices();
  jest.spyOn(services.database, 'open');
});

test('opens a new database with a 256-bit key', async () => {
  await openEncryptedDatabase(services);

  expect(services.database.open).toHaveBeenCalledWith({
    encryptionKey: expect.stringMatching(/^[0-9a-f]{64}$/),
  });
});

test('opens an existing database with the same key', async () => {
  await openEncryptedDatabase(services);

  await openEncryptedDatabase(services);

  const [firstCall, secondCall] = services.database.open.mock.calls;
  expect(secondCall).toEqual(firstCall);
});

test('clears a token left by an earlier installation', async () => {
  await services.keychain.setSecret(TOKEN_SECRET, 'stale-token');

  await openEncryptedDatabase(services);

  expect(await services.keychain.getSecret(TOKEN_SECRET)).toBeNull();
});

test('keeps the key when the keychain cannot be read', async () => {
  await openEncryptedDatabase(services);
  const key = await services.keychain.getSecret(DATABASE_KEY_SECRET);
  jest
    .spyOn(services.keychain, 'getSecret')
    .mockRejectedValueOnce(new Error('keychain is locked'));

  await expect(openEncryptedDatabase(services)).rejects.toThrow('is locked');

  expect(await services.keychain.getSecret(DATABASE_KEY_SECRET)).toBe(key);
});

test('creates no key for an existing database whose key is missing', async () => {
  await openEncryptedDatabase(services);
  await services.keychain.removeSecret(DATABASE_KEY_SECRET);

  await expect(openEncryptedDatabase(services)).rejects.toThrow('databaseKey');

  expect(await services.keychain.getSecret(DATABASE_KEY_SECRET)).toBeNull();
});
