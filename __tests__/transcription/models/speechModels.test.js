import { ApiError } from '@api/ApiError';
import { RANGE_SIZE_BYTES } from '@transcription/models/downloadModel';
import { createSpeechRecognizer } from '@transcription/speechRecognizer';

import { createFakeNetwork } from '../../../dev/standIns/createFakeNetwork';
import { createMemoryFileSystem } from '../../../dev/standIns/createMemoryFileSystem';
import {
  buildModel,
  createFakeModelServer,
} from '../../support/speech/createFakeModelServer';
import { hashArray } from '../../support/speech/hashArray';
import {
  blockCalls,
  flushPromises,
  setUpPipeline,
} from '../../support/speech/setUpPipeline';

const startPipeline = setUpPipeline();
const ENGLISH_MODEL = buildModel({ sizeBytes: 2.5 * RANGE_SIZE_BYTES });
const MULTILINGUAL_MODEL = buildModel({
  id: 'multilingual',
  languages: ['en', 'es', 'fr'],
});
const engine = {
  loadModel: async () => ({
    transcribeFile: async () => ({
      text: 'Good morning.',
      tokens: [],
      timestamps: [],
    }),
  }),
};

let server;
let network;
let fileSystem;
let phone;

async function launchApp() {
  const recognizer = createSpeechRecognizer({ engine, fileSystem });
  phone = await startPipeline({ api: server, fileSystem, network, recognizer });
  await phone.speechModels.start();
  await flushPromises();
}

beforeEach(async () => {
  server = createFakeModelServer([MULTILINGUAL_MODEL, ENGLISH_MODEL]);
  network = createFakeNetwork();
  fileSystem = createMemoryFileSystem();
  // The stand-in hashes on another thread, which `flushPromises` does not wait for.
  fileSystem.hashFile = async path =>
    hashArray(await fileSystem.readFile(path));
  await launchApp();
});

const getLanguage = language =>
  phone.speechModels.getState().languages[language];
const listModelFiles = () =>
  fileSystem.listFilePaths().filter(path => path.endsWith('.onnx'));
const listRequests = () =>
  server.speechModels.downloadFileRange.mock.calls.map(([request]) => request);

async function addLanguages(...languages) {
  await phone.speechModels.addLanguages(languages);
  await flushPromises();
}

function failSecondRange() {
  const { downloadFileRange } = server.speechModels;
  downloadFileRange
    .mockImplementationOnce(downloadFileRange.getMockImplementation())
    .mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
}

test('describes each language from the manifest', () => {
  expect(getLanguage('es')).toMatchObject({
    status: 'available',
    sizeBytes: 1000,
  });
  expect(getLanguage('de').status).toBe('unavailable');
});

test('downloads the most specialized model in ranges', async () => {
  await addLanguages('en-US');

  expect(getLanguage('en').status).toBe('installed');
  expect(listRequests()).toMatchObject(
    [0, 1, 2].map(index => ({
      modelId: 'english',
      startByte: index * RANGE_SIZE_BYTES,
    })),
  );
});

test('downloads a model once for two languages', async () => {
  await addLanguages('es', 'fr');

  expect(listRequests()).toHaveLength(1);
});

test('does not install a model until its checksum is verified', async () => {
  blockCalls(fileSystem, 'hashFile');

  await addLanguages('es');

  expect(getLanguage('es')).toMatchObject({
    status: 'downloading',
    downloadedBytes: 1000,
  });
  expect(await phone.services.recognizer.isLanguageAvailable('es')).toBe(false);
});

test('transcribes a captured encounter when its model arrives', async () => {
  const encounterId = await phone.recordEncounter(1);
  expect(await phone.getStatus(encounterId)).toBe('captured');

  await addLanguages('en');

  expect(await phone.listTexts(encounterId)).toEqual(['Good morning.']);
  expect(await phone.getStatus(encounterId)).toBe('ready');
});

test('downloads a language that was added offline when the network returns', async () => {
  network.setOnline(false);
  await addLanguages('en');
  expect(getLanguage('en')).toMatchObject({
    status: 'failed',
    errorCode: 'network',
  });

  network.setOnline(true);
  await flushPromises();

  expect(getLanguage('en').status).toBe('installed');
});

test('refuses a download that would leave too little storage to record', async () => {
  jest
    .spyOn(phone.services.deviceInfo, 'getFreeStorageBytes')
    .mockResolvedValue(101e6);

  await addLanguages('en');

  expect(getLanguage('en')).toMatchObject({
    status: 'failed',
    errorCode: 'storage_insufficient',
  });
  expect(listRequests()).toEqual([]);
});

describe('a broken download', () => {
  beforeEach(async () => {
    failSecondRange();
    await addLanguages('en');
  });

  test('reports its error and progress', () => {
    expect(getLanguage('en')).toMatchObject({
      status: 'failed',
      errorCode: 'timeout',
      downloadedBytes: RANGE_SIZE_BYTES,
    });
  });

  test.each([
    ['on Retry', () => addLanguages('en')],
    ['after 30 s', () => jest.advanceTimersByTimeAsync(30000)],
    ['at the next launch', launchApp],
  ])('resumes from the stored bytes %s', async (_, resumeDownload) => {
    await resumeDownload();

    expect(getLanguage('en').status).toBe('installed');
    expect(
      listRequests().filter(({ startByte }) => startByte === 0),
    ).toHaveLength(1);
  });
});

describe('a corrupt download', () => {
  beforeEach(async () => {
    server.speechModels.downloadFileRange.mockResolvedValueOnce(
      new Uint8Array(1000),
    );
    await addLanguages('es');
  });

  test('is removed and reported', () => {
    expect(getLanguage('es')).toMatchObject({
      status: 'failed',
      errorCode: 'checksum_mismatch',
    });
    expect(listModelFiles()).toEqual([]);
  });

  test('is downloaded again only on Retry', async () => {
    await jest.advanceTimersByTimeAsync(120000);
    expect(listRequests()).toHaveLength(1);

    await addLanguages('es');

    expect(getLanguage('es').status).toBe('installed');
  });
});

describe('a model that changed on the server', () => {
  const newModel = buildModel({ sizeBytes: 2 * RANGE_SIZE_BYTES, version: 2 });

  beforeEach(async () => {
    await addLanguages('en');
    server.models = [newModel];
  });

  test('replaces the installed version', async () => {
    await launchApp();

    const hashes = await Promise.all(listModelFiles().map(fileSystem.hashFile));
    expect(hashes).toEqual([hashArray(newModel.bytes)]);
  });

  test('stays usable while the new version is incomplete', async () => {
    failSecondRange();

    await launchApp();

    expect(getLanguage('en').status).toBe('installed');
  });

  test('stays usable when the server no longer lists any model', async () => {
    server.models = [];

    await launchApp();

    expect(getLanguage('en').status).toBe('installed');
  });
});

describe('removeLanguage', () => {
  test('removes the model offline, with no manifest', async () => {
    await addLanguages('en');
    network.setOnline(false);
    await launchApp();

    await phone.speechModels.removeLanguage('en');

    expect(listModelFiles()).toEqual([]);
    expect(getLanguage('en').status).toBe('unknown');
  });

  test('keeps a model that another added language needs', async () => {
    await addLanguages('es', 'fr');

    await phone.speechModels.removeLanguage('es');

    expect(getLanguage('fr')).toMatchObject({
      status: 'installed',
      isRemovable: true,
    });
    expect(getLanguage('es').isRemovable).toBe(false);
  });

  test('cancels a download in progress', async () => {
    const finishRequest = blockCalls(server.speechModels, 'downloadFileRange');
    await addLanguages('en');

    const removal = phone.speechModels.removeLanguage('en');
    await flushPromises();
    await Promise.all([finishRequest(), removal]);

    expect(getLanguage('en').status).toBe('available');
    expect(listModelFiles()).toEqual([]);
  });
});
