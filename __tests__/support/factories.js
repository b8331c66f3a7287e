// `build…` returns a row as the API returns it. `insert…` also stores it as
// already synced, with no SyncOp.
import { nanoid } from 'nanoid';

import { getEncounter, saveEncounters } from '@database/encounterRepository';
import { buildNoteId, getNote, saveNotes } from '@database/noteRepository';
import { saveSegments } from '@database/segmentRepository';

export const BASE_TIME_MS = Date.parse('2026-03-02T10:00:00Z');

export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'dr.lee@example.org',
    displayName: 'Dana Lee',
    credential: 'MD',
    defaultSetting: 'clinic',
    spokenLanguages: ['en'],
    outputLanguage: 'en',
    autoDeleteAudio: true,
    createdAt: BASE_TIME_MS,
    ...overrides,
  };
}

/** Returns the argument of `createEncounter`. */
export function buildEncounterInput(overrides) {
  return {
    patientLabel: 'JD, room 4',
    setting: 'clinic',
    reason: null,
    spokenLanguages: ['en'],
    ...overrides,
  };
}

export function buildEncounter(overrides) {
  return {
    ...buildEncounterInput(),
    id: nanoid(),
    userId: 'user-1',
    status: 'ready',
    startedAt: BASE_TIME_MS,
    endedAt: BASE_TIME_MS + 120000,
    durationSec: 120,
    admissionId: null,
    failedChunkCount: 0,
    updatedAt: BASE_TIME_MS,
    ...overrides,
  };
}

/** Returns an element of the argument of `insertRecognizedSegments`. */
export function buildRecognizedSegment(overrides) {
  return {
    startMs: 0,
    endMs: 4000,
    speaker: 'clinician',
    language: 'en',
    text: 'Take ten milligrams of lisinopril once a day with water.',
    ...overrides,
  };
}

export function buildSegment({ index = 0, ...overrides } = {}) {
  return {
    ...buildRecognizedSegment(),
    id: nanoid(),
    encounterId: 'encounter-1',
    index,
    startMs: index * 5000,
    endMs: index * 5000 + 4000,
    source: 'onDevice',
    updatedAt: BASE_TIME_MS,
    ...overrides,
  };
}

export function buildSection(overrides) {
  return {
    heading: 'Situation',
    body: 'Blood pressure is high.',
    statements: [],
    unsupportedStatements: [],
    ...overrides,
  };
}

export function buildNote({
  encounterId = 'encounter-1',
  type = 'handoff',
  ...overrides
} = {}) {
  return {
    id: buildNoteId(encounterId, type),
    encounterId,
    type,
    language: 'en',
    sections: [buildSection()],
    status: 'draft',
    version: 1,
    modelRequestId: null,
    draftedAt: BASE_TIME_MS,
    sourceEncounterIds: [encounterId],
    transcriptVersion: null,
    readingGrade: null,
    omittedMedications: [],
    updatedAt: BASE_TIME_MS,
    ...overrides,
  };
}

export async function insertEncounter(db, overrides) {
  const encounter = buildEncounter(overrides);
  await saveEncounters(db, [encounter]);
  return getEncounter(db, encounter.id);
}

/** Stores one segment, five seconds after the last, for each element of `overridesList`. */
export async function insertSegments(db, encounterId, overridesList) {
  const segments = overridesList.map((overrides, index) =>
    buildSegment({ encounterId, index, ...overrides }),
  );
  await saveSegments(db, segments);
  return segments;
}

export async function insertNote(db, overrides) {
  const note = buildNote(overrides);
  await saveNotes(db, [note]);
  return getNote(db, note.id);
}
