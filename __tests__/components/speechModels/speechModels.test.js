import { screen, waitFor } from '@testing-library/react-native';
import { RANGE_SIZE_BYTES } from '@transcription/models/downloadModel';
import { createSpeechRecognizer } from '@transcription/speechRecognizer';
import { setOnline } from '../../support/app/userActions';
import { createTestServices } from '../../support/createTestServices';
import { pressButton } from '../../support/pressByRole';
import { renderApp } from '../../support/renderApp';
import {
  buildModel,
  createFakeModelServer,
} from '../../support/speech/createFakeModelServer';
import { stubApi } from '../../support/stubApi';

const NOTICE_TITLE = 'Not ready to transcribe offline';

let services;
let downloadFileRange;

beforeEach(async () => {
  const { speechModels } = createFakeModelServer([
    buildModel(),
    buildModel({
      id: 'spanish',
      languages: ['es'],
      sizeBytes: 2 * RANGE_SIZE_BYTES,
    }),
  ]);
  ({ downloadFileRange } = speechModels);
  stubApi({ speechModels });
  services = createTestServices();
  services.recognizer = createSpeechRecognizer({
    engine: null,
    fileSystem: services.fileSystem,
  });
  await renderApp({ services });
  await pressButton('Download');
});

const waitUntilEnglishIsInstalled = () =>
  waitFor(() => expect(screen.queryByText(NOTICE_TITLE)).toBeNull());

describe('SpeechModelNotice', () => {
  test('says that a download waits for the network', () => {
    expect(screen.getByText('Will download when online')).toBeOnTheScreen();
  });

  test('says when storage is too low for the download', async () => {
    services.deviceInfo.getFreeStorageBytes = async () => 0;

    await setOnline(services, true);

    expect(await screen.findByText(/^Not enough storage/)).toBeOnTheScreen();
  });
});

describe('SpeechModelList', () => {
  beforeEach(async () => {
    await setOnline(services, true);
    await waitUntilEnglishIsInstalled();
    await pressButton('Settings');
    await pressButton(/Speech models/);
  });

  test('shows the progress of a download', async () => {
    downloadFileRange
      .mockResolvedValueOnce(new Uint8Array(RANGE_SIZE_BYTES))
      .mockImplementationOnce(
        ({ signal }) =>
          new Promise((_resolve, reject) =>
            signal.addEventListener('abort', reject),
          ),
      );

    await pressButton('Download Spanish');

    expect(
      await screen.findByRole('progressbar', {
        name: 'Download of Spanish',
        value: { now: 50 },
      }),
    ).toBeOnTheScreen();
  });

  test('installs a failed download on Retry', async () => {
    downloadFileRange.mockRejectedValueOnce(new Error('connection reset'));
    await pressButton('Download Spanish');

    await pressButton('Retry');

    expect(
      await screen.findByRole('button', { name: 'Remove Spanish' }),
    ).toBeOnTheScreen();
  });

  test('removes a language after confirmation', async () => {
    await pressButton('Remove English');
    await pressButton('Remove');

    expect(
      await screen.findByRole('button', { name: 'Download English' }),
    ).toBeOnTheScreen();
  });

  test('offers no download for a language that the server lacks', async () => {
    await screen.findByText(/French.*Ask your IT team/);

    expect(
      screen.queryByRole('button', { name: 'Download French' }),
    ).toBeNull();
  });
});
