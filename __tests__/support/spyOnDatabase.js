import * as databaseModule from '@runtime/openEncryptedDatabase';

/** Returns a function that resolves to the database of the app launched last. */
export function spyOnDatabase() {
  const openSpy = jest.spyOn(databaseModule, 'openEncryptedDatabase');
  return () => openSpy.mock.results.at(-1).value;
}
