import {
  cancelDraftRequest,
  countPendingDraftRequests,
  listDraftRequests,
  listSourceEncounters,
  queueDraftRequest,
  retryDraftRequest,
  setDraftRequestStatus,
} from '@database/draftRequestRepository';

import { createTestDatabase } from '../support/createTestDatabase';
import { insertEncounter } from '../support/factories';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  for (const day of [1, 2, 3]) {
    await insertEncounter(database, {
      id: `day-${day}`,
      admissionId: 'day-1',
      startedAt: day,
    });
  }
});

async function getRequest() {
  const [request] = await listDraftRequests(database, 'day-2');
  return request;
}

async function queueRequest(fields) {
  await queueDraftRequest(database, {
    encounterId: 'day-2',
    type: 'handoff',
    language: 'en',
    ...fields,
  });
  return getRequest();
}

test.each([
  ['discharge', ['day-1', 'day-2']],
  ['afterVisit', ['day-2']],
])('the %s note of day two drafts from %j', async (noteType, expectedIds) => {
  const sources = await listSourceEncounters(database, 'day-2', noteType);

  expect(sources.map(({ id }) => id)).toEqual(expectedIds);
});

test('a second tap while drafting changes nothing', async () => {
  const { requestId } = await queueRequest();
  await setDraftRequestStatus(database, requestId, { status: 'drafting' });

  expect(await queueRequest()).toMatchObject({ requestId, status: 'drafting' });
});

test('a request in another language gets a new requestId', async () => {
  const { requestId } = await queueRequest();

  expect((await queueRequest({ language: 'es' })).requestId).not.toBe(
    requestId,
  );
});

test('a request for a deleted encounter is not queued', async () => {
  await queueRequest({ encounterId: 'deleted' });

  expect(await countPendingDraftRequests(database)).toBe(0);
});

test('a cancelled request is no longer pending', async () => {
  const { noteId } = await queueRequest();

  await cancelDraftRequest(database, noteId);

  expect(await countPendingDraftRequests(database)).toBe(0);
});

test.each([
  ['timeout', true],
  ['network', true],
  ['draft_pending', true],
  ['model_failed', false],
  ['model_timeout', false],
])('Retry after %s reuses the requestId: %s', async (errorCode, isReused) => {
  const { noteId, requestId } = await queueRequest();
  await setDraftRequestStatus(database, requestId, {
    status: 'failed',
    errorCode,
  });

  await retryDraftRequest(database, noteId);

  const request = await getRequest();
  expect(request.status).toBe('queued');
  expect(request.requestId === requestId).toBe(isReused);
});
