import {
  listDraftRequests,
  queueDraftRequest,
} from '@database/draftRequestRepository';
import { buildNoteId, getNote } from '@database/noteRepository';

import { recordEncounter } from './localActions';
import { waitForQuery } from './waitForQuery';

export const getNoteId = encounterId => buildNoteId(encounterId, 'handoff');

export function requestDraft({ database }, encounterId, fields) {
  return queueDraftRequest(database, {
    encounterId,
    type: 'handoff',
    language: 'en',
    ...fields,
  });
}

export async function recordAndRequestDraft(device, options) {
  const { encounterId } = await recordEncounter(device.database, options);
  await requestDraft(device, encounterId);
  return encounterId;
}

/** Goes online, and resolves to the note once its request is cleared. */
export async function waitForDraft({ database, network }, encounterId) {
  network.setOnline(true);
  await waitForQuery(
    database,
    async () => (await listDraftRequests(database, encounterId)).length === 0,
  );
  return getNote(database, getNoteId(encounterId));
}

/** Goes online, and resolves to the request once it has failed. */
export function waitForFailure({ database, network }, encounterId) {
  network.setOnline(true);
  return waitForQuery(database, async () => {
    const requests = await listDraftRequests(database, encounterId);
    return requests.find(({ status }) => status === 'failed');
  });
}
