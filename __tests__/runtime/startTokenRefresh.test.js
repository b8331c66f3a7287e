import { startTokenRefresh } from '@runtime/startTokenRefresh';
import { createTestServices } from '../support/createTestServices';

const DAY_MS = 24 * 60 * 60 * 1000;

let services;
let refreshToken;
let session;

async function returnToApp() {
  services.appState.setState('background');
  services.appState.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  refreshToken = jest.fn().mockResolvedValue('new-token');
  session = { getToken: jest.fn(() => 'old-token'), saveToken: jest.fn() };
  startTokenRefresh({ services, api: { auth: { refreshToken } }, session });
});

test('saves a new token when the network returns', async () => {
  services.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(session.saveToken).toHaveBeenCalledWith('new-token');
});

test.each([
  { elapsedMs: DAY_MS - 1, expectedCallCount: 1 },
  { elapsedMs: DAY_MS, expectedCallCount: 2 },
])(
  'has refreshed $expectedCallCount times after $elapsedMs ms',
  async ({ elapsedMs, expectedCallCount }) => {
    await returnToApp();

    jest.advanceTimersByTime(elapsedMs);
    await returnToApp();

    expect(refreshToken).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('tries again after a failure', async () => {
  refreshToken.mockRejectedValueOnce(new Error('network'));
  await returnToApp();

  await returnToApp();

  expect(session.saveToken).toHaveBeenCalledWith('new-token');
});

test('discards a token that arrives after sign-out', async () => {
  session.getToken.mockReturnValueOnce('old-token').mockReturnValue(null);

  await returnToApp();

  expect(session.saveToken).not.toHaveBeenCalled();
});
