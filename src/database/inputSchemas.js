// A local write is parsed with the server's own rules, so that the app never
// queues a row that the server must reject.
import * as z from 'zod';

import {
  zEncounter,
  zNote,
  zProfile,
  zSection,
  zTranscriptSegment,
} from '@api/generated/zod.gen';
import { MAX_PATIENT_LABEL_LENGTH } from '@constants/limits';
import { normalizeText, removeInvalidCharacters } from '@utils/text';

const normalizedText = z.string().overwrite(normalizeText);

export const profileInputSchema = zProfile.extend({
  displayName: normalizedText.pipe(zProfile.shape.displayName),
});

export const encounterInputSchema = zEncounter
  .omit({ id: true, userId: true, updatedAt: true })
  .extend({
    patientLabel: normalizedText.min(1).max(MAX_PATIENT_LABEL_LENGTH),
    reason: normalizedText
      .nullable()
      .pipe(zEncounter.shape.reason)
      .transform(reason => reason || null),
    status: zEncounter.shape.status.exclude(['deleted']),
    startedAt: z.int(),
    endedAt: z.int().nullable(),
  });

export const segmentInputSchema = zTranscriptSegment.extend({
  text: normalizedText.pipe(zTranscriptSegment.shape.text),
  updatedAt: z.int(),
});

// A body is saved on each keystroke, so it is not trimmed or recomposed.
const sectionInputSchema = zSection.extend({
  body: z.string().overwrite(removeInvalidCharacters).pipe(zSection.shape.body),
});

export const noteInputSchema = zNote
  .pick({ omittedMedications: true })
  .extend({ sections: z.array(sectionInputSchema) });
