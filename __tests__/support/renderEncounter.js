import { screen } from '@testing-library/react-native';
import {
  buildSection,
  insertEncounter,
  insertNote,
  insertSegments,
} from './factories';
import { pressButton, pressByRole } from './pressByRole';
import { renderApp } from './renderApp';

export const SPOKEN_ORDER = 'Take ten milligrams of lisinopril once a day.';
export const SPOKEN_ANSWER =
  'I also take an aspirin with my breakfast on most days of the week.';
export const CITED_STATEMENT = {
  text: 'Lisinopril 10 mg once daily.',
  segmentIds: ['order'],
};

/** Stores a ready encounter with two segments and more than 20 words. */
async function insertTranscribedEncounter(database, overrides) {
  const { id } = await insertEncounter(database, {
    id: 'encounter-1',
    ...overrides,
  });
  await insertSegments(database, id, [
    { id: 'order', text: SPOKEN_ORDER },
    { id: 'answer', text: SPOKEN_ANSWER, speaker: 'patient' },
  ]);
}

/** Launches the app offline, and opens the Transcript tab of `encounter-1`. Resolves to `services`. */
export async function renderEncounter({ encounter, seed, ...appOptions } = {}) {
  const { services } = await renderApp({
    ...appOptions,
    async seed(database) {
      await insertTranscribedEncounter(database, encounter);
      await seed?.(database);
    },
  });
  await pressButton(/^JD, room 4/);
  return services;
}

/** Opens a handoff note with one section, Situation, which holds CITED_STATEMENT. Resolves to `services`. */
export async function renderNoteEditor({
  note,
  section,
  seed,
  ...options
} = {}) {
  const sections = [
    buildSection({
      body: CITED_STATEMENT.text,
      statements: [CITED_STATEMENT],
      ...section,
    }),
  ];
  const services = await renderEncounter({
    ...options,
    async seed(database) {
      await insertNote(database, { sections, ...note });
      await seed?.(database);
    },
  });
  await pressByRole('tab', 'Notes');
  await pressButton(/^Handoff note/);
  await screen.findByRole('heading', { name: 'Situation' });
  return services;
}
