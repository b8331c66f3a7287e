import { formatClinician } from '@utils/formatClinician';
import documentWording from './documentWording.json';
import { hasMissingAudio, isMachineTranslation } from './noteNotices';
import { getNoteTitle } from './noteTypes';
import { splitLines } from './sectionLines';
import { selectTranslation } from './selectTranslation';

/** Returns the content that the plain text and the PDF share, in the language of `note`. */
export function buildNoteDocument({ note, encounter, sourceEncounters, user }) {
  const wording = selectTranslation(documentWording, note.language);
  // The month is spelled out, because readers order a numeric date differently.
  const visitDate = new Date(encounter.startedAt).toLocaleDateString(
    wording.dateLocale,
    { year: 'numeric', month: 'long', day: 'numeric' },
  );

  return {
    title: getNoteTitle(note.type, note.language),
    language: note.language,
    fields: [
      { label: wording.patient, value: encounter.patientLabel },
      { label: wording.visitDate, value: visitDate },
      { label: wording.clinician, value: formatClinician(user) },
    ],
    notices: [
      note.status !== 'final' && wording.draftBanner,
      isMachineTranslation(note, user) && wording.machineTranslation,
      hasMissingAudio(sourceEncounters) && wording.missingAudio,
    ].filter(Boolean),
    sections: note.sections.map(({ heading, body }) => ({
      heading,
      lines: splitLines(body),
    })),
  };
}
