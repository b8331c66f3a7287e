/** Returns `recognizer` with an `isDecoding()` method. */
export function monitorDecoding(recognizer) {
  let activeDecodeCount = 0;
  return {
    isDecoding: () => activeDecodeCount > 0,
    isLanguageAvailable: language => recognizer.isLanguageAvailable(language),

    async recognizeChunk(request) {
      activeDecodeCount += 1;
      try {
        return await recognizer.recognizeChunk(request);
      } finally {
        activeDecodeCount -= 1;
      }
    },
  };
}
