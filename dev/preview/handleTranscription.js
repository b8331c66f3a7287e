import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createNodeSpeechEngine } from '../speech/createNodeSpeechEngine';
import { prepareTestModel, TEST_MODEL } from '../speech/testModel';

let modelPromise = null;

async function loadTestModel() {
  return createNodeSpeechEngine().loadModel({
    modelDirectory: await prepareTestModel(),
    modelType: TEST_MODEL.modelType,
  });
}

/** Replies with the test model's result for the WAV file in the request body. */
export async function handleTranscription(request, response, next) {
  const directory = await mkdtemp(path.join(tmpdir(), 'windrow-preview-'));
  try {
    const filePath = path.join(directory, 'audio.wav');
    await writeFile(filePath, request);
    modelPromise ??= loadTestModel();
    const model = await modelPromise;
    response.end(JSON.stringify(await model.transcribeFile(filePath)));
  } catch (error) {
    next(error);
  } finally {
    await rm(directory, { recursive: true });
  }
}
