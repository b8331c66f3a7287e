import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { SCRIPTED_VISIT } from '../dev/speech/scriptedVisit';

export const AI_BANNER = 'AI draft — review before use.';
export const EMPTY_LIST_TEXT = 'No encounters yet — tap New encounter.';
const FAST_VISIT_PATH = '/?speed=20';

/** Ignores the screens that are under the current one. */
export const findText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first();

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();

export async function signIn(page, { server, email, path = FAST_VISIT_PATH }) {
  await page.goto(path);
  await page.getByLabel('Work e-mail').fill(email);
  await pressButton(page, 'Send code');
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(await server.getSignInCode(email));
}

/** Ends on Encounters, and resolves to the new account's address. */
export async function signUp(page, options) {
  const email = `${randomUUID()}@example.com`;
  await signIn(page, { ...options, email });
  await page.getByLabel('Display name').fill('Dana Lee');
  await page.getByRole('radio', { name: 'MD' }).click();
  await pressButton(page, 'Save and continue');
  await expect(findText(page, EMPTY_LIST_TEXT)).toBeVisible();
  return email;
}

export async function openNewEncounter(page, patientLabel = 'JD, room 4') {
  await pressButton(page, 'New encounter');
  await page.getByLabel('Patient label').fill(patientLabel);
}

export async function stopAfterScriptedVisit(page) {
  await expect(findText(page, SCRIPTED_VISIT.at(-1).en)).toBeVisible();
  await pressButton(page, 'Stop');
  await page.getByRole('tab', { name: 'Notes' }).waitFor();
}

/** Records the scripted visit from Encounters. Ends on its Notes tab. */
export async function recordEncounter(page, patientLabel) {
  await openNewEncounter(page, patientLabel);
  await pressButton(page, 'Start');
  await stopAfterScriptedVisit(page);
}
