import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@api/ApiError';
import { BASE_TIME_MS } from '../support/factories';
import { pressButton } from '../support/pressByRole';
import { renderApp } from '../support/renderApp';
import { stubApi } from '../support/stubApi';

const phoneSession = {
  id: 'phone-session',
  deviceName: 'Pixel 9',
  lastSeenAt: BASE_TIME_MS,
  current: true,
};
const tabletSession = {
  id: 'tablet-session',
  deviceName: 'Ward iPad',
  lastSeenAt: BASE_TIME_MS,
  current: false,
};
let sessions;

beforeEach(async () => {
  sessions = {
    listSessions: jest.fn().mockResolvedValue([tabletSession, phoneSession]),
    revokeSession: jest.fn().mockResolvedValue(),
  };
  stubApi({ sessions });
  await renderApp();
  await pressButton('Settings');
});

test('offers to sign out only the other device', async () => {
  await pressButton('Signed-in devices');

  await screen.findByText('This device');
  expect(screen.getByRole('button', { name: 'Sign out device' })).toHaveProp(
    'accessibilityHint',
    'Ward iPad',
  );
});

test('revokes a session after confirmation and removes its row', async () => {
  await pressButton('Signed-in devices');
  await pressButton('Sign out device');
  await screen.findByRole('heading', { name: 'Sign out “Ward iPad”?' });
  sessions.listSessions.mockResolvedValue([phoneSession]);

  await pressButton('Sign out device');

  await waitFor(() => expect(screen.queryByText('Ward iPad')).toBeNull());
  expect(sessions.revokeSession).toHaveBeenCalledWith('tablet-session');
});

test('loads the list on Retry after a network failure', async () => {
  sessions.listSessions.mockRejectedValueOnce(
    new ApiError({ code: 'network' }),
  );
  await pressButton('Signed-in devices');
  await screen.findByText(/Can’t reach the server/);

  await pressButton('Retry');

  expect(await screen.findByText('Ward iPad')).toBeOnTheScreen();
});
