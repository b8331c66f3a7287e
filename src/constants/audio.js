// Every audio buffer and file is 16-bit mono PCM at SAMPLE_RATE.
export const SAMPLE_RATE = 16000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const BYTES_PER_SAMPLE = 2;
export const FULL_SCALE_AMPLITUDE = 32768;

export const MAX_RECORDING_SAMPLE_COUNT = 3 * 60 * 60 * SAMPLE_RATE;
