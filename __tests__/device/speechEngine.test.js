import { createSTT } from 'react-native-sherpa-onnx/stt';
import { speechEngine } from '@device/speechEngine';

jest.mock('react-native-sherpa-onnx/stt', () => ({ createSTT: jest.fn() }));

describe('speechEngine.loadModel', () => {
  test('gives Whisper the base language of a regional tag', async () => {
    await speechEngine.loadModel({
      modelDirectory: '/models/whisper-base',
      modelType: 'whisper',
      language: 'es-MX',
    });

    const [{ modelOptions }] = createSTT.mock.lastCall;
    expect(modelOptions.whisper.language).toBe('es');
  });
});
