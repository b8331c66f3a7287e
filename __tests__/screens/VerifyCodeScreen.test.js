import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@api/ApiError';
import { createEncounter } from '@database/encounterRepository';
import { TOKEN_SECRET } from '@runtime/secretNames';
import { createTestServices } from '../support/createTestServices';
import { buildEncounterInput, buildUser } from '../support/factories';
import { pressButton } from '../support/pressByRole';
import { launchApp } from '../support/renderApp';
import { storeSession } from '../support/storeSession';
import { stubApi } from '../support/stubApi';

let auth;

beforeEach(() => {
  auth = {
    requestCode: jest.fn().mockResolvedValue(),
    verifyCode: jest
      .fn()
      .mockResolvedValue({ token: 'token', user: buildUser() }),
  };
  stubApi({ auth });
});

afterEach(() => {
  jest.useRealTimers();
});

async function openCodeEntry(services = createTestServices()) {
  await launchApp(services);
  const emailInput = await screen.findByLabelText('Work e-mail');
  await fireEvent.changeText(emailInput, ' Dr.Lee@Example.ORG ');
  await pressButton('Send code');
  return screen.findByLabelText('Six-digit code');
}

test('submits a pasted code with the normalized address', async () => {
  await fireEvent.changeText(await openCodeEntry(), '123 456');

  await screen.findByRole('heading', { name: 'Encounters' });
  expect(auth.verifyCode).toHaveBeenCalledWith(
    expect.objectContaining({ email: 'dr.lee@example.org', code: '123456' }),
  );
});

test('does not submit five digits', async () => {
  await fireEvent.changeText(await openCodeEntry(), '12345');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(auth.verifyCode).not.toHaveBeenCalled();
});

test('clears a wrong code and shows an error', async () => {
  auth.verifyCode.mockRejectedValue(new ApiError({ code: 'invalid_code' }));
  const codeInput = await openCodeEntry();

  await fireEvent.changeText(codeInput, '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/code is wrong/);
  expect(codeInput).toHaveDisplayValue('');
});

test('submits the same code again after a network failure', async () => {
  auth.verifyCode.mockRejectedValueOnce(new ApiError({ code: 'network' }));
  await fireEvent.changeText(await openCodeEntry(), '123456');
  await screen.findByRole('button', { name: 'Sign in', disabled: false });

  await pressButton('Sign in');

  expect(await screen.findByText('Encounters')).toBeOnTheScreen();
});

test('does not offer resending at first', async () => {
  await openCodeEntry();

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('resends the code after 30 seconds', async () => {
  jest.useFakeTimers();
  await openCodeEntry();
  await act(() => jest.advanceTimersByTime(30000));

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(auth.requestCode).toHaveBeenCalledTimes(2);
});

describe("with another user's unsynced encounter on the phone", () => {
  beforeEach(async () => {
    const services = createTestServices();
    await storeSession(services, {
      user: buildUser({ id: 'other-user', email: 'other@example.org' }),
      seed: database => createEncounter(database, buildEncounterInput()),
    });
    await services.keychain.removeSecret(TOKEN_SECRET);
    await fireEvent.changeText(await openCodeEntry(services), '123456');
  });

  test('warns that signing in erases it', async () => {
    expect(await screen.findByText(/1 unsynced item/)).toBeOnTheScreen();
  });

  test('returns to sign-in when the erase is cancelled', async () => {
    await pressButton('Cancel');

    expect(await screen.findByLabelText('Work e-mail')).toBeOnTheScreen();
  });

  test('opens an empty list when the erase is confirmed', async () => {
    await pressButton('Erase and sign in');

    expect(await screen.findByText(/No encounters yet/)).toBeOnTheScreen();
  });
});
