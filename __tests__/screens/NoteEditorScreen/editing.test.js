import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_SECTION_LENGTH } from '@constants/limits';
import { getNote } from '@database/noteRepository';
import { applyServerChanges } from '@sync/applyServerChanges';
import { typeText } from '../../support/app/userActions';
import { buildNote, buildSection } from '../../support/factories';
import { pressButton } from '../../support/pressByRole';
import {
  CITED_STATEMENT,
  renderNoteEditor,
} from '../../support/renderEncounter';
import { spyOnDatabase } from '../../support/spyOnDatabase';

const TYPED_TEXT = 'Lisinopril 20 mg once daily.';
const getDatabase = spyOnDatabase();

async function readStoredBody() {
  const note = await getNote(await getDatabase(), 'encounter-1-handoff');
  return note.sections[0].body;
}

function pullNewerNote() {
  const note = buildNote({
    sections: [buildSection({ body: 'From the tablet.' })],
    updatedAt: Date.now() + 60000,
  });
  return act(async () =>
    applyServerChanges(await getDatabase(), { notes: [note] }),
  );
}

beforeEach(async () => {
  await renderNoteEditor();
  await pressButton('Edit Situation');
});

test('stores the text before Done is pressed', async () => {
  await typeText('Situation', TYPED_TEXT);

  await waitFor(async () => expect(await readStoredBody()).toBe(TYPED_TEXT));
});

test('claims no source for an edited line', async () => {
  await typeText('Situation', TYPED_TEXT);

  await pressButton('Done');

  expect(await screen.findByText('Your text · no source')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lisinopril/ })).toBeNull();
});

test('keeps the source of a line when another is added', async () => {
  await typeText('Situation', `Stable overnight.\n${CITED_STATEMENT.text}`);

  await pressButton('Done');

  await screen.findByText('Stable overnight.');
  expect(screen.getByRole('button', { name: /^Lisinopril/ })).toBeOnTheScreen();
});

describe('text over the limit', () => {
  beforeEach(() => typeText('Situation', 'x'.repeat(MAX_SECTION_LENGTH + 1)));

  test('says that it is not saved', async () => {
    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Not saved: 1 character over the limit of 20,000.',
    );
  });

  test.each(['Done', 'Back'])('asks before %s discards it', async name => {
    await screen.findByRole('alert');

    await pressButton(name);

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe("when another device's newer version arrives", () => {
  beforeEach(async () => {
    await typeText('Situation', TYPED_TEXT);
    await pullNewerNote();
  });

  test('leaves the open field unchanged', async () => {
    expect(await readStoredBody()).toBe('From the tablet.');
    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  test('puts the typed text back on Restore', async () => {
    await pressButton('Done');
    await screen.findByText('From the tablet.');

    await pressButton('Restore');

    expect(await screen.findByText(TYPED_TEXT)).toBeOnTheScreen();
  });
});
