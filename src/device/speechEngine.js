import { createSTT } from 'react-native-sherpa-onnx/stt';
import { getBaseLanguage } from '@utils/languageTags';

const THREAD_COUNT = 2;

/** The sherpa-onnx engine that `createSpeechRecognizer` runs on a phone. */
export const speechEngine = {
  async loadModel({ modelDirectory, modelType, language }) {
    const model = await createSTT({
      modelPath: { type: 'file', path: modelDirectory },
      modelType,
      numThreads: THREAD_COUNT,
      provider: 'cpu',
      // Only Whisper reads this. Without it, it would decode every language as English.
      modelOptions: {
        whisper: { language: getBaseLanguage(language), task: 'transcribe' },
      },
    });
    return {
      transcribeFile: filePath => model.transcribeFile(filePath),
      release: () => model.destroy(),
    };
  },
};
