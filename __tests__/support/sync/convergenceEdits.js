// Each edit runs in one transaction `db`, on rows that this device has now.
// `value` is unique to the step, and `selectRow` picks from a list by the seed.
import * as encounters from '@database/encounterRepository';
import { buildNoteId, getNote } from '@database/noteRepository';
import * as segments from '@database/segmentRepository';

import { buildEncounterInput, insertNote } from '../factories';
import { recognizeTexts, typeNoteBody } from './localActions';

function recordEdit({ db, model, value }, previousRow, overrides) {
  const timeMs = Math.max(db.getNowMs(), previousRow.updatedAt + 1);
  model.recordEdit(previousRow, { timeMs, value, ...overrides });
}

function recordInsert(context, row) {
  recordEdit(context, { ...row, updatedAt: 0 });
}

async function selectSegment({ db, encounter, selectRow }) {
  return selectRow(await segments.listSegments(db, encounter.id));
}

export const EDITS = {
  async createEncounter(context) {
    const input = buildEncounterInput({ patientLabel: context.value });
    const encounter = await encounters.createEncounter(context.db, input);
    recordInsert(context, encounter);
    context.model.recordStatus(encounter.id, 'recording');
    await EDITS.recognizeSpeech({ ...context, encounter });
  },

  async recognizeSpeech(context) {
    const { db, encounter, value } = context;
    if (encounter.isRecordedHere) {
      await recognizeTexts(db, encounter.id, [value, value]);
      const rows = await segments.listSegments(db, encounter.id);
      for (const row of rows.filter(({ text }) => text === value)) {
        recordInsert(context, row);
      }
    }
  },

  async finishEncounter(context) {
    const { db, encounter, model } = context;
    if (encounter.status === 'ready') {
      return;
    }
    await encounters.updateEncounter(db, encounter.id, { status: 'ready' });
    recordEdit(context, encounter, {
      value: encounter.patientLabel,
      mayBeReissued: !encounter.isRecordedHere,
    });
    if (encounter.isRecordedHere) {
      model.recordStatus(encounter.id, 'ready');
    }
  },

  async editLabel(context) {
    const { db, encounter, value } = context;
    await encounters.updateEncounter(db, encounter.id, { patientLabel: value });
    recordEdit(context, encounter, {
      mayBeReissued: !encounter.isRecordedHere,
    });
  },

  async deleteEncounter({ db, encounter, model }) {
    await encounters.deleteEncounter(db, encounter.id);
    model.recordDelete(encounter.id);
  },

  async typeSegment(context) {
    const { db, encounter, value } = context;
    const input = { text: value, language: 'en' };
    recordInsert(
      context,
      await segments.addTypedSegment(db, encounter.id, input),
    );
  },

  async editSegment(context) {
    const segment = await selectSegment(context);
    if (segment) {
      await segments.updateSegment(context.db, segment.id, {
        text: context.value,
      });
      recordEdit(context, segment);
    }
  },

  async deleteSegment(context) {
    const segment = await selectSegment(context);
    if (segment) {
      await segments.deleteSegment(context.db, segment.id);
      context.model.recordDelete(segment.id);
    }
  },

  async editNote(context) {
    const { db, encounter, value } = context;
    const note =
      (await getNote(db, buildNoteId(encounter.id, 'handoff'))) ??
      (await insertNote(db, { encounterId: encounter.id, updatedAt: 0 }));
    await typeNoteBody(db, note.id, value);
    recordEdit(context, note);
  },
};
