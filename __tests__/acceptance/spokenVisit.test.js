import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { configure, screen } from '@testing-library/react-native';
import { createSpeechRecognizer } from '@transcription/speechRecognizer';
import { createNodeFileSystem } from '../../dev/speech/createNodeFileSystem';
import { createNodeSpeechEngine } from '../../dev/speech/createNodeSpeechEngine';
import { parseWavFile } from '../../dev/speech/parseWavFile';
import { synthesizeVisit } from '../../dev/speech/synthesizeSpeech';
import { prepareTestModel } from '../../dev/speech/testModel';
import { AI_BANNER, recordEncounter, signUp } from '../support/app/userActions';
import { pressButton } from '../support/pressByRole';
import { setUpDevServer } from '../support/setUpDevServer';

const ONE_MINUTE_SAMPLE_COUNT = 60 * 16000;

jest.setTimeout(300000);
configure({ asyncUtilTimeout: 180000 });

const server = setUpDevServer(async () => ({
  args: ['-temporary-database', '-speech-model', await prepareTestModel()],
}));
let rootDirectory;

beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'windrow-visit-'));
});

afterAll(() => rm(rootDirectory, { recursive: true }));

test('drafts what was spoken in a WAV file, with the model downloaded from the server', async () => {
  const samples = parseWavFile((await synthesizeVisit()).wavBytes);
  const fileSystem = await createNodeFileSystem(rootDirectory);
  const engine = createNodeSpeechEngine();
  const { services } = await signUp(server, {
    fileSystem,
    recognizer: createSpeechRecognizer({ engine, fileSystem }),
  });

  await recordEncounter(services, samples);
  await pressButton(/^Discharge summary/);

  await screen.findByText(AI_BANNER);
  expect(samples.length).toBeGreaterThan(ONE_MINUTE_SAMPLE_COUNT);
  for (const spokenPhrase of [
    /admitted on Monday with fever/i,
    /call you on Friday/i,
    /chest x.ray in (six|6) weeks/i,
  ]) {
    expect(screen.getAllByText(spokenPhrase)[0]).toBeOnTheScreen();
  }
});
