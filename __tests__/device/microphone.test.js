import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeRecorder = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  init: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
};
NativeModules.RNAudioRecord = nativeRecorder;
const { createMicrophone } = require('@device/microphone');

function emitSamples(samples) {
  DeviceEventEmitter.emit(
    'data',
    Buffer.from(samples.buffer).toString('base64'),
  );
}

async function startMicrophone() {
  const microphone = createMicrophone();
  const onSamples = jest.fn();
  await microphone.start(onSamples);
  return { microphone, onSamples };
}

beforeEach(() => jest.clearAllMocks());

describe('microphone', () => {
  test('decodes base64 events to signed 16-bit samples', async () => {
    const { onSamples } = await startMicrophone();
    const samples = Int16Array.of(0, 1, -1, 32767, -32768);

    emitSamples(samples);

    expect(onSamples).toHaveBeenCalledWith(samples);
  });

  test('delivers a buffer that arrives while it is stopping', async () => {
    const { microphone, onSamples } = await startMicrophone();

    const stopping = microphone.stop();
    emitSamples(Int16Array.of(1));
    await stopping;

    expect(onSamples).toHaveBeenCalledTimes(1);
  });

  test('delivers nothing after it has stopped', async () => {
    const { microphone, onSamples } = await startMicrophone();
    await microphone.stop();

    emitSamples(Int16Array.of(1));

    expect(onSamples).not.toHaveBeenCalled();
  });

  test('releases the native recorder when start fails', async () => {
    nativeRecorder.start.mockRejectedValueOnce(new Error('input is busy'));

    await expect(startMicrophone()).rejects.toThrow('input is busy');

    expect(nativeRecorder.stop).toHaveBeenCalled();
  });
});
