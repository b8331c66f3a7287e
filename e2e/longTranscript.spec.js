import { expect } from '@playwright/test';
import { test } from './fixtures';
import { findText, pressButton, signUp } from './userActions';

const SEGMENT_COUNT = 400;
const LAST_LINE = 'Start metformin 500 mg twice a day.';

/** Uploads a long encounter, as another device of the account would. */
async function uploadEncounter(request, server, email) {
  const { baseUrl } = server;
  await request.post(`${baseUrl}/auth/code`, { data: { email } });
  const reply = await request.post(`${baseUrl}/auth/verify`, {
    data: { email, code: await server.getSignInCode(email) },
  });
  const headers = { Authorization: `Bearer ${(await reply.json()).token}` };
  const putRows = (path, data) =>
    request.put(baseUrl + path, { headers, data, failOnStatusCode: true });

  const updatedAt = new Date();
  await putRows('/encounters/long', {
    id: 'long',
    patientLabel: 'Long visit',
    setting: 'clinic',
    spokenLanguages: ['en'],
    status: 'ready',
    startedAt: updatedAt,
    durationSec: SEGMENT_COUNT,
    updatedAt,
  });
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
    id: `long-${index}`,
    encounterId: 'long',
    index,
    startMs: index * 1000,
    endMs: index * 1000 + 900,
    speaker: 'clinician',
    language: 'en',
    text: index === SEGMENT_COUNT - 1 ? LAST_LINE : `Line ${index}.`,
    source: 'onDevice',
    updatedAt,
  }));
  await putRows('/encounters/long/segments', { segments });
}

test.beforeEach(async ({ page, context, request, server }) => {
  const email = await signUp(page, { server });
  // The app must not pull the encounter before its segments exist.
  await context.setOffline(true);
  await uploadEncounter(request, server, email);
  await context.setOffline(false);
  await pressButton(page, /^Long visit/);
});

test('scrolls to the last line', async ({ page }) => {
  await findText(page, 'Line 2.').hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 20000);
      return findText(page, LAST_LINE).isVisible();
    })
    .toBe(true);
});

test('opens the transcript at the source of a line', async ({ page }) => {
  await page.getByRole('tab', { name: 'Notes' }).click();
  await pressButton(page, /^Progress note/);
  await findText(page, LAST_LINE).click();

  await pressButton(page, /^Source: /);

  await expect(findText(page, /^Source$/)).toBeInViewport();
});
