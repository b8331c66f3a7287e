import { expect } from '@playwright/test';
import { test } from './fixtures';
import {
  EMPTY_LIST_TEXT,
  findText,
  pressButton,
  recordEncounter,
  signIn,
  signUp,
} from './userActions';

async function recordAndSync(page, patientLabel) {
  await recordEncounter(page, patientLabel);
  await pressButton(page, 'Back');
  await page.getByRole('img', { name: 'Synced' }).waitFor();
}

test('acceptance check 12: a deleted encounter is absent after a reinstall', async ({
  page,
  browser,
  server,
}) => {
  const email = await signUp(page, { server });
  await recordAndSync(page, 'Deleted visit');
  await pressButton(page, /^More actions/);
  await page.getByRole('dialog').getByText('Delete encounter').click();
  await pressButton(page, 'Delete');
  await expect(findText(page, EMPTY_LIST_TEXT)).toBeVisible();
  await recordAndSync(page, 'Kept visit');

  const reinstalledPage = await browser.newPage();
  await signIn(reinstalledPage, { server, email });

  await expect(findText(reinstalledPage, 'Kept visit')).toBeVisible();
  await expect(findText(reinstalledPage, 'Deleted visit')).toBeHidden();
});
