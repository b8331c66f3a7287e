import {
  listDraftRequests,
  retryDraftRequest,
} from '@database/draftRequestRepository';
import {
  deleteEncounter,
  updateEncounter,
} from '@database/encounterRepository';
import { finalizeNote } from '@database/noteRepository';
import { getTranscriptVersion } from '@database/segmentRepository';

import {
  getNoteId,
  recordAndRequestDraft,
  requestDraft,
  waitForDraft,
  waitForFailure,
} from '../support/sync/draftActions';
import {
  failCall,
  hangCall,
  interceptNextCall,
} from '../support/sync/interceptors';
import { recordEncounter } from '../support/sync/localActions';
import { setUpTestAccount } from '../support/sync/setUpTestAccount';

const fixture = setUpTestAccount();

afterEach(() => fixture.server.configureDrafter({}));

function listRequestIds(device) {
  return device.listCalls('draftNote').map(({ args }) => args[0].requestId);
}

describe('a queued request', () => {
  test('is drafted from the whole transcript when the network returns', async () => {
    const { phone } = fixture;
    const encounterId = await recordAndRequestDraft(fixture.phone);

    const note = await waitForDraft(phone, encounterId);

    expect(note.transcriptVersion).toBe(
      await getTranscriptVersion(phone.database, [encounterId]),
    );
  });

  test("carries the device's time zone", async () => {
    const { phone } = fixture;
    phone.deviceInfo.getTimeZone = () => 'America/Denver';

    await waitForDraft(phone, await recordAndRequestDraft(fixture.phone));

    expect(phone.listCalls('draftNote')[0].args[0].timeZone).toBe(
      'America/Denver',
    );
  });

  test('is sent again with the same requestId after a restart', async () => {
    const { phone } = fixture;
    const encounterId = await recordAndRequestDraft(fixture.phone);
    phone.network.setOnline(true);
    await interceptNextCall(phone, 'draftNote', hangCall);

    await phone.restart();

    const { modelRequestId } = await waitForDraft(phone, encounterId);
    expect(listRequestIds(phone)).toEqual([modelRequestId, modelRequestId]);
  });

  test('is queued again when the network drops while drafting', async () => {
    const { phone } = fixture;
    const encounterId = await recordAndRequestDraft(fixture.phone);
    phone.network.setOnline(true);
    await interceptNextCall(phone, 'draftNote', hangCall);

    phone.network.setOnline(false);
    await phone.engine.syncNow();

    expect(await listDraftRequests(phone.database, encounterId)).toMatchObject([
      { status: 'queued' },
    ]);
  });

  test('fails with no request when the transcript has 19 words', async () => {
    const { phone } = fixture;
    const encounterId = await recordAndRequestDraft(fixture.phone, {
      texts: Array(19).fill('Yes.'),
    });

    const { errorCode } = await waitForFailure(phone, encounterId);

    expect(errorCode).toBe('transcript_too_short');
    expect(listRequestIds(phone)).toEqual([]);
  });

  test('waits on the tablet until the rest of the segments arrive', async () => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordEncounter(phone.database, {
      texts: Array(600).fill('Yes.'),
    });
    phone.interceptors.upsertSegments = ({ args: [, segments], send }) =>
      segments.length === 500 ? send() : failCall('network')();
    await phone.sync();
    await tablet.sync();
    await requestDraft(tablet, encounterId);
    await tablet.sync();
    expect(listRequestIds(tablet)).toEqual([]);

    phone.interceptors = {};
    await phone.sync();
    await tablet.sync();

    const note = await waitForDraft(tablet, encounterId);
    expect(note.transcriptVersion).toMatch(/^600:/);
  });

  test('leaves the note that the tablet finalized meanwhile', async () => {
    const { phone, tablet } = fixture;
    const { encounterId } = await recordEncounter(phone.database);
    await phone.sync();
    phone.network.setOnline(false);
    await tablet.sync();
    await requestDraft(phone, encounterId);
    await requestDraft(tablet, encounterId);
    const { id, modelRequestId } = await waitForDraft(tablet, encounterId);
    await finalizeNote(tablet.database, id);
    await tablet.sync();

    const note = await waitForDraft(phone, encounterId);

    expect(note).toMatchObject({ status: 'final', modelRequestId });
  });
});

describe('a request that spans an admission', () => {
  async function recordTwoVisits(firstStatus) {
    let nowMs = Date.now();
    const device = await fixture.account.addDevice({ getNowMs: () => nowMs });
    const { encounterId: firstId } = await recordEncounter(device.database, {
      setting: 'hospital',
      status: firstStatus,
    });
    nowMs += 1000;
    const { encounterId: secondId } = await recordEncounter(device.database, {
      setting: 'hospital',
      previousEncounterId: firstId,
    });
    await device.sync();
    return { device, firstId, secondId };
  }

  test('waits until the earlier visit is transcribed', async () => {
    const { device, firstId, secondId } = await recordTwoVisits('transcribing');
    await requestDraft(device, secondId);
    await device.sync();
    expect(listRequestIds(device)).toEqual([]);

    await updateEncounter(device.database, firstId, { status: 'ready' });

    const note = await waitForDraft(device, secondId);
    expect(note.sourceEncounterIds).toEqual([firstId, secondId]);
  });

  test("is not sent before a visit's deletion is acknowledged", async () => {
    const { device, firstId, secondId } = await recordTwoVisits('ready');
    device.interceptors.deleteEncounter = failCall('network');
    await deleteEncounter(device.database, firstId);

    await requestDraft(device, secondId);
    await waitForFailure(device, secondId);

    expect(listRequestIds(device)).toEqual([]);
  });
});

describe('a failed request', () => {
  test('succeeds on Retry, with a new requestId, once the model recovers', async () => {
    const { phone, server } = fixture;
    await server.configureDrafter({ isFailing: true });
    const encounterId = await recordAndRequestDraft(fixture.phone);
    const { requestId } = await waitForFailure(phone, encounterId);
    await server.configureDrafter({ isFailing: false });

    await retryDraftRequest(phone.database, getNoteId(encounterId));

    const note = await waitForDraft(phone, encounterId);
    expect(note.modelRequestId).not.toBe(requestId);
  });

  test('gets the first model run on Retry after a timeout', async () => {
    const { phone } = fixture;
    let firstReply;
    interceptNextCall(phone, 'draftNote', ({ send }) => {
      firstReply = send();
      return failCall('timeout')();
    });
    const encounterId = await recordAndRequestDraft(fixture.phone);
    await waitForFailure(phone, encounterId);

    await retryDraftRequest(phone.database, getNoteId(encounterId));

    const { modelRequestId, draftedAt } = await firstReply;
    expect(await waitForDraft(phone, encounterId)).toMatchObject({ draftedAt });
    expect(listRequestIds(phone)).toEqual([modelRequestId, modelRequestId]);
  });

  test('is cleared by a pulled note with its modelRequestId', async () => {
    const { phone } = fixture;
    phone.interceptors.draftNote = ({ send }) =>
      send().then(failCall('timeout'));
    const encounterId = await recordAndRequestDraft(fixture.phone);
    const { requestId } = await waitForFailure(phone, encounterId);

    await phone.sync();

    const note = await waitForDraft(phone, encounterId);
    expect(note.modelRequestId).toBe(requestId);
  });

  test('reports an unreachable server while its transcript cannot be uploaded', async () => {
    const { phone } = fixture;
    phone.interceptors.default = failCall('network');

    const request = await waitForFailure(
      phone,
      await recordAndRequestDraft(fixture.phone),
    );

    expect(request.errorCode).toBe('network');
  });

  test('is sent by itself once its transcript is uploaded', async () => {
    const { phone } = fixture;
    interceptNextCall(phone, 'upsertSegments', failCall('network'));
    const encounterId = await recordAndRequestDraft(fixture.phone);
    await waitForFailure(phone, encounterId);

    await phone.engine.retry(encounterId);

    expect((await waitForDraft(phone, encounterId)).status).toBe('draft');
  });
});
