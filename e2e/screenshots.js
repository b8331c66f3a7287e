// `npm run generate:screenshots` writes the README's images.
import { expect } from '@playwright/test';
import { test } from './fixtures';
import {
  AI_BANNER,
  findText,
  openNewEncounter,
  pressButton,
  signUp,
  stopAfterScriptedVisit,
} from './userActions';

const EARLIER_VISITS = [
  { label: 'RB, room 2', reason: 'Heart failure', setting: 'Hospital' },
  { label: 'LT, exam 1', reason: 'Diabetes follow-up', setting: 'Clinic' },
  { label: 'AW, exam 3', reason: 'Knee pain', setting: 'Clinic' },
];
const CURRENT_VISIT = {
  label: 'MG, room 4',
  reason: 'Pneumonia',
  setting: 'Hospital',
};

const saveScreenshot = (page, name) =>
  page.screenshot({ path: `docs/images/${name}.png`, animations: 'disabled' });

async function startVisit(page, { label, reason, setting }) {
  await openNewEncounter(page, label);
  await page.getByLabel('Reason for visit').fill(reason);
  await page.getByRole('radio', { name: setting }).click();
  await page.getByRole('checkbox', { name: 'Spanish' }).click();
  await pressButton(page, 'Start');
}

test('saves the README screenshots', async ({ page, server }) => {
  await signUp(page, { server, path: '/?speed=10' });
  for (const visit of EARLIER_VISITS) {
    await startVisit(page, visit);
    await stopAfterScriptedVisit(page);
    await pressButton(page, 'Back');
  }

  await startVisit(page, CURRENT_VISIT);
  await findText(page, 'it gives me a rash').waitFor();
  await saveScreenshot(page, 'recording');
  await stopAfterScriptedVisit(page);

  await pressButton(page, /^Discharge summary/);
  await expect(findText(page, AI_BANNER)).toBeVisible();
  await findText(page, 'admitted on Monday').click();
  await saveScreenshot(page, 'note');

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'notes');

  await pressButton(page, 'Back');
  await saveScreenshot(page, 'encounters');
});
