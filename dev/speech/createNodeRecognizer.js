import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  getModelDirectory,
  markModelInstalled,
  saveAddedLanguage,
} from '@transcription/models/modelFiles';
import { createSpeechRecognizer } from '@transcription/speechRecognizer';

import { createNodeSpeechEngine } from './createNodeSpeechEngine';
import { prepareTestModel, TEST_MODEL } from './testModel';

async function installTestModel(fileSystem) {
  const sourceDirectory = await prepareTestModel();
  const files = [];
  for (const name of await fileSystem.listDirectory(sourceDirectory)) {
    const filePath = path.join(sourceDirectory, name);
    files.push({
      name,
      sizeBytes: await fileSystem.getFileSize(filePath),
      sha256: await fileSystem.hashFile(filePath),
    });
  }
  const model = { ...TEST_MODEL, files };
  await cp(sourceDirectory, getModelDirectory(fileSystem, model), {
    recursive: true,
  });
  await markModelInstalled(fileSystem, model);
  await saveAddedLanguage(fileSystem, TEST_MODEL.languages[0]);
}

/** Returns the real Recognizer, with the test model installed in a `createNodeFileSystem`. */
export async function createNodeRecognizer({ fileSystem }) {
  await installTestModel(fileSystem);
  return createSpeechRecognizer({
    engine: createNodeSpeechEngine(),
    fileSystem,
  });
}
