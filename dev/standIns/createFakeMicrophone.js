/** A microphone that delivers only the samples passed to `emitSamples`. */
export function createFakeMicrophone() {
  let listener = null;
  return {
    async start(onSamples) {
      listener = onSamples;
    },
    async stop() {
      listener = null;
    },
    emitSamples: samples => listener?.(samples),
    isStarted: () => listener !== null,
  };
}
