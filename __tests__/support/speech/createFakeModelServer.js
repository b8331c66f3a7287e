import { hashArray } from './hashArray';

/** Returns the manifest `entry` of a model with one file, and the `bytes` of that file. */
export function buildModel({
  id = 'english',
  languages = ['en'],
  sizeBytes = 1000,
  version = 1,
} = {}) {
  const bytes = new Uint8Array(sizeBytes).map(
    (_, index) => (index + version) % 251,
  );
  const file = { name: 'model.onnx', sizeBytes, sha256: hashArray(bytes) };
  return {
    entry: { id, modelType: 'whisper', languages, files: [file] },
    bytes,
  };
}

/** An `api` that serves `server.models`, a list of `buildModel` results. */
export function createFakeModelServer(models) {
  const server = {
    models,
    speechModels: {
      listModels: jest.fn(async () => server.models.map(({ entry }) => entry)),
      downloadFileRange: jest.fn(async ({ modelId, startByte, endByte }) =>
        server.models
          .find(({ entry }) => entry.id === modelId)
          .bytes.slice(startByte, endByte + 1),
      ),
    },
  };
  return server;
}
