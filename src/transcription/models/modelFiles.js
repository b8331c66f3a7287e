// speech-models/
//   languages/<language>   an empty file for each language that the user added
//   models/<model key>/    a model's files, complete or partly downloaded
//     _manifest.json       written last: a model is installed when it exists
import { strFromU8, strToU8 } from 'fflate';

import { listNamesIfPresent } from '@utils/files';

// The API's file names start with a letter or a digit, so none can collide with this.
const MANIFEST_FILE_NAME = '_manifest.json';
const HASH_PREFIX_LENGTH = 10;

const getLanguagesDirectory = fileSystem =>
  `${fileSystem.dataDirectory}/speech-models/languages`;
const getModelsDirectory = fileSystem =>
  `${fileSystem.dataDirectory}/speech-models/models`;
const getManifestPath = (fileSystem, modelKey) =>
  `${getModelsDirectory(fileSystem)}/${modelKey}/${MANIFEST_FILE_NAME}`;

/** Identifies one version of a model: it changes with the content of any file. */
export function getModelKey({ id, files }) {
  const checksum = files
    .map(({ sha256 }) => parseInt(sha256.slice(0, HASH_PREFIX_LENGTH), 16))
    .reduce((sum, hashPrefix) => sum + hashPrefix, 0);
  return `${id}-${checksum.toString(16)}`;
}

export function getModelDirectory(fileSystem, model) {
  return `${getModelsDirectory(fileSystem)}/${getModelKey(model)}`;
}

/** Lists the keys of both installed and partly downloaded models. */
export function listStoredModelKeys(fileSystem) {
  return listNamesIfPresent(fileSystem, getModelsDirectory(fileSystem));
}

export async function listInstalledModels(fileSystem) {
  const models = [];
  for (const modelKey of await listStoredModelKeys(fileSystem)) {
    const manifestPath = getManifestPath(fileSystem, modelKey);
    if (await fileSystem.exists(manifestPath)) {
      models.push(
        JSON.parse(strFromU8(await fileSystem.readFile(manifestPath))),
      );
    }
  }
  return models;
}

/** Call only after verifying every file: a truncated model aborts the process when it is loaded. */
export async function markModelInstalled(fileSystem, model) {
  const manifestPath = getManifestPath(fileSystem, getModelKey(model));
  const temporaryPath = `${manifestPath}.tmp`;
  await fileSystem.writeFile(temporaryPath, strToU8(JSON.stringify(model)));
  await fileSystem.moveFile(temporaryPath, manifestPath);
}

export async function removeModel(fileSystem, modelKey) {
  // The manifest is removed first, so an interrupted removal leaves nothing loadable.
  await fileSystem.remove(getManifestPath(fileSystem, modelKey));
  await fileSystem.remove(`${getModelsDirectory(fileSystem)}/${modelKey}`);
}

export function listAddedLanguages(fileSystem) {
  return listNamesIfPresent(fileSystem, getLanguagesDirectory(fileSystem));
}

export async function saveAddedLanguage(fileSystem, language) {
  const directory = getLanguagesDirectory(fileSystem);
  await fileSystem.makeDirectory(directory);
  await fileSystem.writeFile(`${directory}/${language}`, new Uint8Array());
}

export function removeAddedLanguage(fileSystem, language) {
  return fileSystem.remove(`${getLanguagesDirectory(fileSystem)}/${language}`);
}
