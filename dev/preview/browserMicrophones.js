const SAMPLE_RATE = 16000;
const BUFFER_SAMPLE_COUNT = 2048;

const convertToInt16 = samples =>
  Int16Array.from(samples, sample => Math.max(-1, Math.min(1, sample)) * 32767);

/** `openSource(audioContext)` resolves to `{node, close}`. */
function createWebAudioMicrophone(openSource) {
  let audioContext = null;
  let source = null;
  return {
    async start(onSamples) {
      audioContext = new AudioContext({ sampleRate: SAMPLE_RATE });
      source = await openSource(audioContext);
      const processor = audioContext.createScriptProcessor(
        BUFFER_SAMPLE_COUNT,
        1,
        1,
      );
      processor.onaudioprocess = ({ inputBuffer }) =>
        onSamples(convertToInt16(inputBuffer.getChannelData(0)));
      source.node.connect(processor).connect(audioContext.destination);
    },
    async stop() {
      source?.close();
      await audioContext?.close();
      source = null;
      audioContext = null;
    },
  };
}

export function createComputerMicrophone() {
  return createWebAudioMicrophone(async audioContext => {
    const stream = await navigator.mediaDevices.getUserMedia({
      // Noise suppression emits zeros, which the recorder reads as an interruption.
      audio: { echoCancellation: false, noiseSuppression: false },
    });
    return {
      node: audioContext.createMediaStreamSource(stream),
      close: () => stream.getTracks().forEach(track => track.stop()),
    };
  });
}

function chooseWavFile() {
  return new Promise((resolve, reject) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.wav';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => reject(new Error('no WAV file was chosen'));
    input.click();
  });
}

/** Asks for a WAV file at each start, and plays it in real time. */
export function createFileMicrophone() {
  return createWebAudioMicrophone(async audioContext => {
    const file = await chooseWavFile();
    const node = audioContext.createBufferSource();
    node.buffer = await audioContext.decodeAudioData(await file.arrayBuffer());
    node.start();
    return { node, close: () => node.stop() };
  });
}
