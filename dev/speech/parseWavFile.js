import { SAMPLE_RATE } from '@constants/audio';

import { SAMPLE_READERS } from './wavSampleReaders';

const RIFF_HEADER_SIZE = 12;
const CHUNK_HEADER_SIZE = 8;
const MIN_FORMAT_SIZE = 16;
const EXTENSIBLE_FORMAT_SIZE = 40;

const FORMAT_EXTENSIBLE = 0xfffe;

const CONVERSION_HINT =
  'convert it with `sox INPUT -r 16000 -c 1 -b 16 -e signed OUTPUT.wav`';

const createView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const readId = (bytes, offset) =>
  String.fromCharCode(...bytes.subarray(offset, offset + 4));

/** Returns a DataView of the first RIFF chunk named `expectedId`. */
function findRiffChunk(bytes, expectedId) {
  const view = createView(bytes);
  const isRiffSizeExact =
    view.getUint32(4, true) + CHUNK_HEADER_SIZE === bytes.length;

  let offset = RIFF_HEADER_SIZE;
  while (offset + CHUNK_HEADER_SIZE <= bytes.length) {
    const size = view.getUint32(offset + 4, true);
    const start = offset + CHUNK_HEADER_SIZE;
    if (readId(bytes, offset) === expectedId) {
      // A writer that streams leaves the size at zero, or larger than the file.
      const end = size === 0 && !isRiffSizeExact ? bytes.length : start + size;
      return createView(bytes.subarray(start, end));
    }
    offset = start + size + (size % 2);
  }
  throw new Error(`WAV file has no "${expectedId}" chunk`);
}

function parseFormat(view) {
  if (view.byteLength < MIN_FORMAT_SIZE) {
    throw new Error(
      `"fmt " chunk has ${view.byteLength} bytes, expected at least ${MIN_FORMAT_SIZE}`,
    );
  }
  const isExtensible =
    view.getUint16(0, true) === FORMAT_EXTENSIBLE &&
    view.byteLength >= EXTENSIBLE_FORMAT_SIZE;
  return {
    formatCode: view.getUint16(isExtensible ? 24 : 0, true),
    channelCount: view.getUint16(2, true),
    sampleRate: view.getUint32(4, true),
    bitDepth: view.getUint16(14, true),
  };
}

/** Returns the 16-bit samples of a 16 kHz mono WAV file from any writer. */
export function parseWavFile(bytes) {
  if (
    !['RIFF', 'RF64'].includes(readId(bytes, 0)) ||
    readId(bytes, 8) !== 'WAVE'
  ) {
    throw new Error(`file has no RIFF WAVE header; ${CONVERSION_HINT}`);
  }
  const { formatCode, channelCount, sampleRate, bitDepth } = parseFormat(
    findRiffChunk(bytes, 'fmt '),
  );
  if (sampleRate !== SAMPLE_RATE || channelCount !== 1) {
    throw new Error(
      `WAV file has sample rate ${sampleRate} Hz and channel count ${channelCount}, expected ${SAMPLE_RATE} Hz mono; ${CONVERSION_HINT}`,
    );
  }
  const readSample = SAMPLE_READERS[formatCode]?.[bitDepth];
  if (!readSample) {
    throw new Error(
      `WAV format code ${formatCode} with bit depth ${bitDepth} is not supported; ${CONVERSION_HINT}`,
    );
  }

  const data = findRiffChunk(bytes, 'data');
  const sampleSize = bitDepth / 8;
  const samples = new Int16Array(Math.floor(data.byteLength / sampleSize));
  for (let index = 0; index < samples.length; index++) {
    samples[index] = readSample(data, index * sampleSize);
  }
  return samples;
}
