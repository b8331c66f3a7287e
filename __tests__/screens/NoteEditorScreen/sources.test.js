import { screen } from '@testing-library/react-native';
import { deleteSegment } from '@database/segmentRepository';
import { pressButton, pressByRole } from '../../support/pressByRole';
import {
  CITED_STATEMENT,
  renderNoteEditor,
  SPOKEN_ANSWER,
  SPOKEN_ORDER,
} from '../../support/renderEncounter';
import { setWindowSize, TABLET_SIZE } from '../../support/setWindowSize';

test('quotes the source of a pressed line', async () => {
  await renderNoteEditor();

  await pressButton(/^Lisinopril/);

  expect(screen.getByText(SPOKEN_ORDER)).toBeOnTheScreen();
});

test('quotes every source on Show sources', async () => {
  await renderNoteEditor();

  await pressByRole('switch', 'Show sources');

  expect(screen.getByText(SPOKEN_ORDER)).toBeOnTheScreen();
});

test('opens the transcript with a pressed source marked', async () => {
  await renderNoteEditor();
  await pressButton(/^Lisinopril/);

  await pressButton(/^Source: Clinician/);

  expect(await screen.findByText('Source')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Transcript' })).toBeSelected();
});

test('says when the cited segment is deleted', async () => {
  await renderNoteEditor({
    seed: database => deleteSegment(database, 'order'),
  });

  expect(screen.getByText('Source deleted')).toBeOnTheScreen();
});

test('says when the transcript has changed since drafting', async () => {
  await renderNoteEditor({ note: { transcriptVersion: '1:1' } });

  expect(await screen.findByText(/transcript has changed/)).toBeOnTheScreen();
});

test('shows the transcript beside the note on a tablet', async () => {
  setWindowSize(TABLET_SIZE);

  await renderNoteEditor();

  expect(await screen.findByText(SPOKEN_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText(CITED_STATEMENT.text)).toBeOnTheScreen();
});

describe('a note in another language', () => {
  const statement = {
    text: 'Tome 10 mg de lisinopril una vez al día.',
    reviewText: 'Take 10 mg of lisinopril once a day.',
    segmentIds: ['order'],
  };

  beforeEach(() =>
    renderNoteEditor({
      note: { language: 'es', readingGrade: 5.6 },
      section: { body: statement.text, statements: [statement] },
    }),
  );

  test('says that it is a machine translation', () => {
    expect(screen.getByText('Machine translation')).toBeOnTheScreen();
  });

  test("shows each statement in the clinician's language", () => {
    expect(screen.getByText(statement.reviewText)).toBeOnTheScreen();
  });

  test('shows the rounded reading grade', () => {
    expect(screen.getByText('Drafted at reading grade 6')).toBeOnTheScreen();
  });
});
