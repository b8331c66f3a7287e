import path from 'node:path';
import { OfflineRecognizer, readWave } from 'sherpa-onnx-node';

import { TEST_MODEL } from './testModel';

async function loadModel({ modelDirectory, modelType }) {
  if (modelType !== TEST_MODEL.modelType) {
    throw new Error(
      `modelType is ${modelType}, but the Node engine loads only ${TEST_MODEL.modelType}`,
    );
  }
  const recognizer = await OfflineRecognizer.createAsync({
    modelConfig: {
      moonshine: {
        encoder: path.join(modelDirectory, 'encoder_model.onnx'),
        mergedDecoder: path.join(modelDirectory, 'decoder_model_merged.onnx'),
      },
      tokens: path.join(modelDirectory, 'tokens.txt'),
      numThreads: 1,
    },
  });

  return {
    async transcribeFile(filePath) {
      const stream = recognizer.createStream();
      stream.acceptWaveform(readWave(filePath));
      const { text, tokens, timestamps } = await recognizer.decodeAsync(stream);
      return { text, tokens, timestamps };
    },
    // The addon frees a model when it is garbage-collected.
    async release() {},
  };
}

/** The `engine` of `createSpeechRecognizer` for Node. It decodes off the event loop. */
export function createNodeSpeechEngine() {
  return { loadModel };
}
