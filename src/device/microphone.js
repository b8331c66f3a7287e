import { toByteArray } from 'base64-js';
import AudioRecord from 'react-native-audio-record';
import { SAMPLE_RATE } from '@constants/audio';

const AUDIO_FORMAT = {
  sampleRate: SAMPLE_RATE,
  channels: 1,
  bitsPerSample: 16,
};

/** Relies on the library's patch in patches/: no file is written, and start and stop settle. */
export function createMicrophone() {
  let subscription = null;

  async function stop() {
    // The listener is removed last, to receive the buffers captured before the stop.
    await AudioRecord.stop();
    subscription?.remove();
    subscription = null;
  }

  async function start(onSamples) {
    // `stop` releases the native recorder, so each start creates one.
    AudioRecord.init(AUDIO_FORMAT);
    subscription = AudioRecord.on('data', base64Samples =>
      onSamples(new Int16Array(toByteArray(base64Samples).buffer)),
    );
    try {
      await AudioRecord.start();
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { start, stop };
}
