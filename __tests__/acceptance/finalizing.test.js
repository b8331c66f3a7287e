import { screen, waitFor } from '@testing-library/react-native';
import { SCRIPTED_VISIT } from '../../dev/speech/scriptedVisit';
import { recordEncounter, signUp } from '../support/app/userActions';
import { pressButton, pressByRole } from '../support/pressByRole';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();
let services;

const listAudioFiles = () =>
  services.fileSystem.listFilePaths().filter(path => path.endsWith('.wav'));

async function finalizeNote() {
  await pressButton('Finalize');
  await screen.findByText('Finalized');
}

beforeEach(async () => {
  ({ services } = await signUp(server));
  await recordEncounter(services);
  await pressButton(/^Discharge summary/);
  await screen.findByRole('button', { name: 'Edit Medications' });
});

describe('acceptance check 8: Finalize and Reopen', () => {
  test('disables editing after Finalize', async () => {
    await finalizeNote();

    expect(screen.queryAllByRole('button', { name: /^Edit / })).toEqual([]);
  });

  test('is editable at version 2 after Reopen', async () => {
    await finalizeNote();

    await pressButton('Reopen');
    await pressButton('Edit Medications');

    expect(screen.getByText('Version 2')).toBeOnTheScreen();
    expect(screen.getByDisplayValue(/amoxicillin/)).toBeEnabled();
  });
});

describe('acceptance check 9: auto-delete of audio', () => {
  test("removes the encounter's audio files on Finalize", async () => {
    expect(listAudioFiles()).not.toEqual([]);

    await finalizeNote();

    await waitFor(() => expect(listAudioFiles()).toEqual([]));
  });

  test('keeps the transcript', async () => {
    await finalizeNote();

    await pressButton('Back');
    await pressByRole('tab', 'Transcript');

    expect(await screen.findByText(SCRIPTED_VISIT[0].en)).toBeOnTheScreen();
  });
});
