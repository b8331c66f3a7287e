import BackgroundActions from 'react-native-background-actions';
import { backgroundTask } from '@device/backgroundTask';

jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
}));

const notification = { title: 'Recording', description: 'Tap to return' };

beforeEach(() => {
  jest.useFakeTimers();
  BackgroundActions.start.mockReset();
});

describe('backgroundTask.start', () => {
  test('starts a foreground service of type microphone', async () => {
    BackgroundActions.start.mockImplementation(async runTask => {
      runTask();
    });

    await backgroundTask.start(notification);

    expect(BackgroundActions.start).toHaveBeenCalledWith(
      expect.any(Function),
      expect.objectContaining({ foregroundServiceType: ['microphone'] }),
    );
  });

  test('rejects when the system never runs the task', async () => {
    const [result] = await Promise.allSettled([
      backgroundTask.start(notification),
      jest.runAllTimersAsync(),
    ]);

    expect(result.reason.message).toMatch('did not start');
  });
});
