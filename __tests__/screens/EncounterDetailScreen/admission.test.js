import { screen } from '@testing-library/react-native';
import { deleteEncounter } from '@database/encounterRepository';
import {
  BASE_TIME_MS,
  insertEncounter,
  insertSegments,
} from '../../support/factories';
import { pressButton, pressByRole } from '../../support/pressByRole';
import {
  renderEncounter,
  renderNoteEditor,
} from '../../support/renderEncounter';

const DAY_MS = 24 * 60 * 60 * 1000;
const FIRST_DAY_TEXT = 'You were admitted with pneumonia.';
const encounter = { setting: 'hospital', admissionId: 'first-day' };

async function insertFirstDay(database) {
  await insertEncounter(database, {
    ...encounter,
    id: 'first-day',
    patientLabel: 'JD, emergency',
    startedAt: BASE_TIME_MS - DAY_MS,
  });
  await insertSegments(database, 'first-day', [
    { id: 'admitted', text: FIRST_DAY_TEXT },
  ]);
}

describe('the Notes tab', () => {
  beforeEach(async () => {
    await renderEncounter({ encounter, seed: insertFirstDay });
    await pressByRole('tab', 'Notes');
  });

  test("opens another of the admission's encounters", async () => {
    await pressButton(/^Day 1/);

    expect(await screen.findByText(FIRST_DAY_TEXT)).toBeOnTheScreen();
  });

  test('fills in the label on Record next visit', async () => {
    await pressButton('Record next visit');

    expect(await screen.findByLabelText('Patient label')).toHaveDisplayValue(
      'JD, room 4',
    );
  });
});

describe('a note that cites an earlier day', () => {
  const statement = { text: 'Pneumonia.', segmentIds: ['admitted'] };
  const noteOptions = {
    encounter,
    note: { sourceEncounterIds: ['first-day', 'encounter-1'] },
    section: { body: statement.text, statements: [statement] },
  };

  test("opens that day's transcript from the source", async () => {
    await renderNoteEditor({ ...noteOptions, seed: insertFirstDay });
    await pressButton(/^Pneumonia/);

    await pressButton(/^Source: Clinician · Day 1/);

    expect(
      await screen.findByRole('heading', { name: 'JD, emergency' }),
    ).toBeOnTheScreen();
  });

  test('says when that encounter is deleted', async () => {
    await renderNoteEditor({
      ...noteOptions,
      async seed(database) {
        await insertFirstDay(database);
        await deleteEncounter(database, 'first-day');
      },
    });

    expect(screen.getByText('Source deleted')).toBeOnTheScreen();
    expect(screen.getByText('Deleted encounter')).toBeOnTheScreen();
  });
});
