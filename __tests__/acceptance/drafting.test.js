import { screen } from '@testing-library/react-native';
import { synthesizeScriptedAudio } from '../../dev/speech/scriptedAudio';
import {
  AI_BANNER,
  recordEncounter,
  setOnline,
  signUp,
} from '../support/app/userActions';
import { pressButton } from '../support/pressByRole';
import { setUpDevServer } from '../support/setUpDevServer';

const server = setUpDevServer();
let services;

beforeEach(async () => {
  await server.configureDrafter({});
  ({ services } = await signUp(server));
});

describe('acceptance check 5: after-visit summary online', () => {
  test('shows a draft with the four patient sections and the AI banner', async () => {
    await recordEncounter(services);

    await pressButton(/^After-visit summary/);

    expect(await screen.findByText(AI_BANNER)).toBeOnTheScreen();
    for (const name of [
      'What we discussed',
      'Your medicines',
      'What to do next',
      'When to seek help',
    ]) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });
});

describe('acceptance check 6: handoff note offline', () => {
  beforeEach(async () => {
    await setOnline(services, false);
    await recordEncounter(services);
    await pressButton(/^Handoff note/);
  });

  test('shows the note as queued', async () => {
    expect(
      await screen.findByRole('button', {
        name: 'Handoff note, Queued, Will draft when online',
      }),
    ).toBeOnTheScreen();
  });

  test('moves to drafting and then draft when the network returns', async () => {
    await server.configureDrafter({ delayMs: 1500 });
    await screen.findByText('Queued');

    await setOnline(services, true);

    expect(await screen.findByText('Drafting…')).toBeOnTheScreen();
    expect(await screen.findByText(AI_BANNER)).toBeOnTheScreen();
  });
});

describe('acceptance check 7: transcript of 10 words', () => {
  beforeEach(async () => {
    const tenWordLine = { firstLineIndex: 1, lineCount: 1 };
    await recordEncounter(services, synthesizeScriptedAudio(tenWordLine));
  });

  test('says that not enough conversation was captured', async () => {
    await pressButton(/^Discharge summary/);

    expect(
      await screen.findByText('Not enough conversation captured.'),
    ).toBeOnTheScreen();
  });

  test('sends no draft request', async () => {
    const fetchSpy = jest.spyOn(global, 'fetch');

    await pressButton(/^Discharge summary/);
    await screen.findByText('Not enough conversation captured.');
    await pressButton('Back');
    await pressButton('Settings');
    await pressButton(/^Signed-in devices/);
    await screen.findByText('This device');

    const requestUrls = fetchSpy.mock.calls.map(([request]) => request.url);
    // The later request proves that the spy sees the app's traffic.
    expect(requestUrls).toContain(`${server.baseUrl}/sessions`);
    expect(requestUrls).not.toContain(`${server.baseUrl}/notes/draft`);
  });
});

describe('acceptance check 11: AI service error', () => {
  beforeEach(async () => {
    await server.configureDrafter({ isFailing: true });
    await recordEncounter(services);
    await pressButton(/^Discharge summary/);
    await screen.findByText('Failed');
  });

  test('shows a message and Retry', () => {
    expect(screen.getByText(/couldn’t draft this note/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Retry/ })).toBeEnabled();
  });

  test('drafts on Retry once the service has recovered', async () => {
    await server.configureDrafter({ isFailing: false });

    await pressButton(/^Retry/);

    expect(await screen.findByText(AI_BANNER)).toBeOnTheScreen();
  });
});
