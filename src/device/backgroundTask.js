import BackgroundActions from 'react-native-background-actions';
import { lightColors } from '@theme/palettes';

const START_TIMEOUT_MS = 10000;

/**
 * Runs Android's microphone foreground service. On iOS the audio background mode keeps the app
 * running, and this only adds the time to close a chunk after the microphone is taken.
 */
export const backgroundTask = {
  /**
   * Resolves when the task is running. The library's own promise resolves before Android has
   * started the service, which it may refuse to do, and stopping it that early crashes the app.
   */
  async start({ title, description }) {
    let reportStart;
    const taskStart = new Promise(resolve => {
      reportStart = resolve;
    });
    const runUntilStopped = () => new Promise(() => reportStart(true));

    await BackgroundActions.start(runUntilStopped, {
      taskName: 'recording',
      taskTitle: title,
      taskDesc: description,
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: lightColors.primary,
      foregroundServiceType: ['microphone'],
    });

    const timeoutId = setTimeout(() => reportStart(false), START_TIMEOUT_MS);
    const isStarted = await taskStart;
    clearTimeout(timeoutId);
    if (!isStarted) {
      await BackgroundActions.stop();
      throw new Error(
        `background task did not start within ${START_TIMEOUT_MS} ms`,
      );
    }
  },

  stop: () => BackgroundActions.stop(),
};
