// A bilingual visit alternates between two models, and each uses hundreds of MB.
const MAX_LOADED_MODEL_COUNT = 2;

/** Keeps the most recently used models of `engine` loaded. */
export function createModelCache(engine) {
  // A Map iterates in insertion order, so its first entry is the least recently used.
  const loadedModels = new Map();

  async function releaseOldestModel() {
    const [[key, model]] = loadedModels;
    loadedModels.delete(key);
    await model.release();
  }

  return {
    async loadModel(options) {
      // Whisper's language is fixed when the model is loaded.
      const key = `${options.language}:${options.modelDirectory}`;
      if (
        !loadedModels.has(key) &&
        loadedModels.size === MAX_LOADED_MODEL_COUNT
      ) {
        await releaseOldestModel();
      }
      const model = loadedModels.get(key) ?? (await engine.loadModel(options));
      loadedModels.delete(key);
      loadedModels.set(key, model);
      return model;
    },
  };
}
