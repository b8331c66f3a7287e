import { createStore } from 'zustand/vanilla';

import { ApiError } from '@api/ApiError';
import { coalesceCalls } from '@utils/coalesceCalls';
import { getBaseLanguage } from '@utils/languageTags';

import { SpeechError } from '../SpeechError';
import { createInventoryStore } from './createInventoryStore';
import { downloadModel } from './downloadModel';
import {
  getModelKey,
  removeAddedLanguage,
  saveAddedLanguage,
} from './modelFiles';
import { describeLanguages, findModelToDownload } from './modelInventory';

const RETRY_DELAY_MS = 30000;

// A corrupt file on the server would otherwise be downloaded every RETRY_DELAY_MS.
const isRetriedAutomatically = errorCode => errorCode !== 'checksum_mismatch';

function getErrorCode(error) {
  return error instanceof ApiError || error instanceof SpeechError
    ? error.code
    : 'download_failed';
}

/** Keeps the speech models of the added languages installed and current. */
export function createSpeechModels({ services, api, onModelsChanged }) {
  const inventory = createInventoryStore(services);
  const getPublicState = () => ({
    languages: describeLanguages(inventory.getState()),
  });
  const store = createStore(getPublicState);
  inventory.subscribe(() => store.setState(getPublicState()));

  let unsubscribeFromNetwork = null;
  let activeDownload = null;
  let retryTimer = null;

  const canDownload = () =>
    unsubscribeFromNetwork !== null && inventory.getState().isOnline;

  function scheduleRetry() {
    clearTimeout(retryTimer);
    retryTimer = canDownload()
      ? setTimeout(refreshManifest, RETRY_DELAY_MS)
      : null;
  }

  async function installModel(model, signal) {
    const modelKey = getModelKey(model);
    const onProgress = downloadedBytes =>
      inventory.updateDownload(modelKey, { downloadedBytes });
    try {
      await downloadModel({ services, api, model, signal, onProgress });
      await inventory.removeUnusedModels();
      onModelsChanged();
    } catch (error) {
      if (!signal.aborted) {
        inventory.updateDownload(modelKey, { errorCode: getErrorCode(error) });
        scheduleRetry();
      }
    }
  }

  const downloadMissingModels = coalesceCalls(async () => {
    let model = findModelToDownload(inventory.getState());
    while (model && canDownload()) {
      const controller = new AbortController();
      activeDownload = {
        controller,
        completion: installModel(model, controller.signal),
      };
      await activeDownload.completion;
      model = findModelToDownload(inventory.getState());
    }
  });

  /** A model that is still needed continues from the bytes already stored. */
  function abortActiveDownload() {
    activeDownload?.controller.abort();
    return activeDownload?.completion;
  }

  /** Starts any download that the manifest makes necessary. Never rejects. */
  async function refreshManifest() {
    if (!canDownload()) {
      return;
    }
    try {
      inventory.setState({ serverModels: await api.speechModels.listModels() });
      await inventory.removeUnusedModels();
    } catch {
      scheduleRetry();
    }
    inventory.clearDownloadErrors(isRetriedAutomatically);
    downloadMissingModels();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    refreshManifest,

    /** Also retries failed downloads. */
    async addLanguages(languages) {
      for (const language of languages) {
        await saveAddedLanguage(services.fileSystem, getBaseLanguage(language));
      }
      await inventory.readStorage();
      inventory.clearDownloadErrors();
      refreshManifest();
    },

    /** Keeps a model that another added language needs. */
    async removeLanguage(language) {
      await removeAddedLanguage(services.fileSystem, getBaseLanguage(language));
      await inventory.readStorage();
      await abortActiveDownload();
      await inventory.removeUnusedModels();
      onModelsChanged();
    },

    async start() {
      await inventory.readStorage();
      unsubscribeFromNetwork ??= services.network.subscribe(isOnline => {
        inventory.setState({ isOnline });
        refreshManifest();
      });
      refreshManifest();
    },

    async stop() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = null;
      clearTimeout(retryTimer);
      await abortActiveDownload();
    },
  };
}
