import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { LANGUAGES } from '@constants/languages';

import { filterAvailableLanguages } from '../filterAvailableLanguages';
import {
  getModelKey,
  listAddedLanguages,
  listInstalledModels,
  listStoredModelKeys,
  removeModel,
} from './modelFiles';
import { EMPTY_INVENTORY, listRequiredModelKeys } from './modelInventory';

/** Holds the inventory (see modelInventory.js), and keeps it consistent with storage. */
export function createInventoryStore({ fileSystem, recognizer }) {
  const store = createStore(() => EMPTY_INVENTORY);
  const storageMutex = new Mutex();

  async function readStorage() {
    store.setState({
      addedLanguages: await listAddedLanguages(fileSystem),
      installedModels: await listInstalledModels(fileSystem),
      availableLanguages: await filterAvailableLanguages(
        recognizer,
        LANGUAGES.map(({ tag }) => tag),
      ),
    });
  }

  async function removeUnusedModels() {
    await readStorage();
    const inventory = store.getState();
    const requiredKeys = listRequiredModelKeys(
      inventory,
      inventory.addedLanguages,
    );
    // Only the server's manifest tells which language a partial download is for.
    const storedKeys = inventory.serverModels
      ? await listStoredModelKeys(fileSystem)
      : inventory.installedModels.map(getModelKey);
    for (const key of storedKeys) {
      if (!requiredKeys.includes(key)) {
        await removeModel(fileSystem, key);
        await readStorage();
      }
    }
  }

  function updateDownload(modelKey, changes) {
    store.setState(({ downloads }) => ({
      downloads: {
        ...downloads,
        [modelKey]: { ...downloads[modelKey], ...changes },
      },
    }));
  }

  /** Makes each download whose error code satisfies `shouldRetry` eligible again. */
  function clearDownloadErrors(shouldRetry = () => true) {
    Object.entries(store.getState().downloads)
      .filter(([, { errorCode }]) => errorCode && shouldRetry(errorCode))
      .forEach(([modelKey]) => updateDownload(modelKey, { errorCode: null }));
  }

  return {
    ...store,
    updateDownload,
    clearDownloadErrors,
    readStorage: () => storageMutex.runExclusive(readStorage),
    removeUnusedModels: () => storageMutex.runExclusive(removeUnusedModels),
  };
}
