import { getNoteState } from '@notes/noteState';

const ready = { status: 'ready' };
const transcribing = { status: 'transcribing' };
const queued = { status: 'queued' };
const draft = { status: 'draft' };

describe('getNoteState', () => {
  const getState = overrides =>
    getNoteState({ sourceEncounters: [ready], isOnline: true, ...overrides });

  test.each([
    [null, {}],
    ['queued', { draftRequest: queued }],
    ['draft', { note: draft }],
    ['failed', { note: draft, draftRequest: { status: 'failed' } }],
  ])('returns status %s for %j', (expectedStatus, overrides) => {
    expect(getState(overrides).status).toBe(expectedStatus);
  });

  test.each([
    [null, { draftRequest: queued }],
    [null, { note: draft, isOnline: false }],
    ['network', { isOnline: false }],
    ['network', { draftRequest: queued, isOnline: false }],
    [
      'transcript',
      { draftRequest: queued, sourceEncounters: [ready, transcribing] },
    ],
    [
      'earlierTranscript',
      { draftRequest: queued, sourceEncounters: [transcribing, ready] },
    ],
  ])('returns wait reason %s for %j', (expectedReason, overrides) => {
    expect(getState(overrides).waitReason).toBe(expectedReason);
  });
});
