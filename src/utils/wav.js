import { BYTES_PER_SAMPLE, SAMPLE_RATE } from '@constants/audio';

export const WAV_HEADER_SIZE = 44;
const DATA_SIZE_OFFSET = 40;

export function encodeWavHeader(sampleCount) {
  const header = new Uint8Array(WAV_HEADER_SIZE);
  const view = new DataView(header.buffer);
  const setText = (offset, text) =>
    header.set(
      Array.from(text, character => character.charCodeAt(0)),
      offset,
    );
  const dataSize = sampleCount * BYTES_PER_SAMPLE;

  setText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_SIZE - 8 + dataSize, true);
  setText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the `fmt ` chunk.
  view.setUint16(20, 1, true); // Format code of integer PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  setText(36, 'data');
  view.setUint32(DATA_SIZE_OFFSET, dataSize, true);
  return header;
}

/** Returns a view, not a copy. Every supported CPU is little-endian, as WAV is. */
export function getSampleBytes(samples) {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);
}

export function encodeWav(samples) {
  const bytes = new Uint8Array(WAV_HEADER_SIZE + samples.byteLength);
  bytes.set(encodeWavHeader(samples.length));
  bytes.set(getSampleBytes(samples), WAV_HEADER_SIZE);
  return bytes;
}

/**
 * Returns the samples of a file whose header came from `encodeWavHeader`.
 * Bytes after the header's data size are ignored.
 */
export function decodeWav(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const expectedSize = WAV_HEADER_SIZE + view.getUint32(DATA_SIZE_OFFSET, true);
  if (bytes.length < expectedSize) {
    throw new Error(
      `WAV file has ${bytes.length} bytes, expected ${expectedSize}`,
    );
  }
  const data = new Uint8Array(bytes.subarray(WAV_HEADER_SIZE, expectedSize));
  return new Int16Array(data.buffer);
}
