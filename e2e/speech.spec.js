import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { findText, openNewEncounter, pressButton, signUp } from './userActions';

test('transcribes a WAV file with the real engine', async ({
  page,
  server,
}, testInfo) => {
  const wavPath = testInfo.outputPath('speech.wav');
  const spokenText = 'You were admitted on Monday with a fever.';
  execFileSync('flite', ['-voice', 'rms', '-t', spokenText, '-o', wavPath]);
  await signUp(page, { server, path: '/?audio=file' });
  await openNewEncounter(page);
  const fileChooser = page.waitForEvent('filechooser');

  await pressButton(page, 'Start');
  await (await fileChooser).setFiles(wavPath);

  await expect(findText(page, 'admitted on Monday')).toBeVisible();
});
