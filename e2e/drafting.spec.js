import { expect } from '@playwright/test';
import { test } from './fixtures';
import {
  AI_BANNER,
  findText,
  pressButton,
  recordEncounter,
  signUp,
} from './userActions';

test.beforeEach(async ({ page, server }) => {
  await server.configureDrafter({});
  await signUp(page, { server });
  await recordEncounter(page);
});

test("drafts all three notes from the recording's words", async ({ page }) => {
  for (const noteTitle of [
    /^Discharge summary/,
    /^After-visit summary/,
    /^Handoff note/,
  ]) {
    await pressButton(page, noteTitle);

    await expect(findText(page, AI_BANNER)).toBeVisible();
    await expect(findText(page, 'amoxicillin 1000')).toBeVisible();
    await pressButton(page, 'Back');
  }
});

test('acceptance check 6: a note queued offline drafts when the network returns', async ({
  page,
  context,
  server,
}) => {
  await server.configureDrafter({ delayMs: 2000 });
  await context.setOffline(true);
  await pressButton(page, /^Handoff note/);
  await expect(findText(page, 'Queued')).toBeVisible();

  await context.setOffline(false);

  await expect(findText(page, 'Drafting…')).toBeVisible();
  await expect(findText(page, AI_BANNER)).toBeVisible();
});

test('acceptance check 11: Retry drafts once the AI service has recovered', async ({
  page,
  server,
}) => {
  await server.configureDrafter({ isFailing: true });
  await pressButton(page, /^Discharge summary/);
  await expect(findText(page, 'couldn’t draft this note')).toBeVisible();

  await server.configureDrafter({ isFailing: false });
  await pressButton(page, /^Retry/);

  await expect(findText(page, AI_BANNER)).toBeVisible();
});

test('keeps an edit to a note across a restart', async ({ page }) => {
  const typedText = 'Keep BP <140 & >90';
  await pressButton(page, /^Discharge summary/);
  await pressButton(page, 'Edit Follow-up');
  await page.getByRole('textbox', { name: 'Follow-up' }).fill(typedText);
  await pressButton(page, 'Done');
  await expect(findText(page, 'Your text')).toBeVisible();

  await page.reload();
  await pressButton(page, /^JD, room 4/);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await pressButton(page, /^Discharge summary/);

  await expect(findText(page, typedText)).toBeVisible();
});
