// Pure functions of an inventory, which is the state of `createSpeechModels`.
import { LANGUAGES } from '@constants/languages';

import { getModelSizeBytes } from './downloadModel';
import { getModelKey } from './modelFiles';
import { selectModel } from './selectModel';

export const EMPTY_INVENTORY = {
  isOnline: true,
  /** The models of the server's manifest, or null until it is fetched. */
  serverModels: null,
  installedModels: [],
  addedLanguages: [],
  /** The languages that the recognizer can transcribe now. */
  availableLanguages: [],
  /** `{downloadedBytes, errorCode}` by model key. */
  downloads: {},
};

const selectServerModel = (inventory, language) =>
  selectModel(inventory.serverModels ?? [], language);

/** An operator can also correct a model's type or languages without changing its files. */
function isInstalled({ installedModels }, model) {
  return installedModels.some(
    installedModel =>
      getModelKey(installedModel) === getModelKey(model) &&
      installedModel.modelType === model.modelType &&
      installedModel.languages.join() === model.languages.join(),
  );
}

/** A Recognizer can support a language without any downloaded model. */
function isBuiltIn({ availableLanguages, installedModels }, language) {
  return (
    availableLanguages.includes(language) &&
    !selectModel(installedModels, language)
  );
}

/** Returns a model that an added language needs and whose download has not failed. */
export function findModelToDownload(inventory) {
  return inventory.addedLanguages
    .filter(language => !isBuiltIn(inventory, language))
    .map(language => selectServerModel(inventory, language))
    .find(
      model =>
        model &&
        !isInstalled(inventory, model) &&
        !inventory.downloads[getModelKey(model)]?.errorCode,
    );
}

/** An outdated model stays in use until its replacement is installed. */
export function listRequiredModelKeys(inventory, languages) {
  return languages
    .flatMap(language => {
      const serverModel = selectServerModel(inventory, language);
      return serverModel && isInstalled(inventory, serverModel)
        ? [serverModel]
        : [serverModel, selectModel(inventory.installedModels, language)];
    })
    .filter(Boolean)
    .map(getModelKey);
}

function isRemovable(inventory, language) {
  const model = selectModel(inventory.installedModels, language);
  const otherLanguages = inventory.addedLanguages.filter(
    other => other !== language,
  );
  return (
    model !== null &&
    !listRequiredModelKeys(inventory, otherLanguages).includes(
      getModelKey(model),
    )
  );
}

function getStatus(inventory, language, errorCode) {
  if (inventory.availableLanguages.includes(language)) {
    return 'installed';
  }
  if (!inventory.serverModels) {
    return 'unknown';
  }
  if (!selectServerModel(inventory, language)) {
    return 'unavailable';
  }
  if (!inventory.addedLanguages.includes(language)) {
    return 'available';
  }
  return errorCode ? 'failed' : 'downloading';
}

function describeLanguage(inventory, language) {
  const model =
    selectModel(inventory.installedModels, language) ??
    selectServerModel(inventory, language);
  const download = model && inventory.downloads[getModelKey(model)];
  const errorCode = inventory.isOnline ? download?.errorCode : 'network';
  const status = getStatus(inventory, language, errorCode);
  return {
    status,
    sizeBytes: model ? getModelSizeBytes(model) : 0,
    downloadedBytes: download?.downloadedBytes ?? 0,
    errorCode: status === 'failed' ? errorCode : null,
    isRemovable: isRemovable(inventory, language),
  };
}

/** Returns what screens show for each language that the app offers. */
export function describeLanguages(inventory) {
  return Object.fromEntries(
    LANGUAGES.map(({ tag }) => [tag, describeLanguage(inventory, tag)]),
  );
}
