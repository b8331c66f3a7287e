import { screen, waitFor } from '@testing-library/react-native';
import { listAllDraftRequests } from '@database/draftRequestRepository';
import { typeText } from '../../support/app/userActions';
import { BASE_TIME_MS } from '../../support/factories';
import { pressButton, pressByRole } from '../../support/pressByRole';
import {
  CITED_STATEMENT,
  renderNoteEditor,
} from '../../support/renderEncounter';
import { spyOnDatabase } from '../../support/spyOnDatabase';

const getDatabase = spyOnDatabase();
const listRequests = async () => listAllDraftRequests(await getDatabase());

beforeEach(async () => {
  await renderNoteEditor();
  await pressButton('Output language: English');
  await pressByRole('radio', 'Spanish');
  await screen.findByText('Replace this draft?');
});

test('requests nothing on Cancel', async () => {
  await pressButton('Cancel');

  expect(await listRequests()).toEqual([]);
});

describe('once confirmed', () => {
  beforeEach(async () => {
    await pressButton('Regenerate');
    await screen.findByText('Will draft when online');
  });

  test('requests the chosen language for the confirmed version', async () => {
    expect(await listRequests()).toMatchObject([
      { language: 'es', baseUpdatedAt: BASE_TIME_MS },
    ]);
  });

  test('keeps the text until the new draft arrives', () => {
    expect(screen.getByText(CITED_STATEMENT.text)).toBeOnTheScreen();
  });

  test('cancels the request on an edit', async () => {
    await pressButton('Edit Situation');

    await typeText('Situation', 'Stable overnight.');

    await waitFor(async () => expect(await listRequests()).toEqual([]));
  });
});
