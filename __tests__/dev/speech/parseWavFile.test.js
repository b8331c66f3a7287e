import { encodeWav } from '@utils/wav';

import { parseWavFile } from '../../../dev/speech/parseWavFile';

const SAMPLES = [0, 16384, -16384, -32768];

function buildRiffChunk(id, body, size = body.length) {
  const header = Buffer.alloc(8, id);
  header.writeUInt32LE(size, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

function buildWav({
  formatCode = 1,
  channelCount = 1,
  sampleRate = 16000,
  bitDepth = 16,
  isExtensible = false,
  data = new Int16Array(SAMPLES),
  streamedSize,
} = {}) {
  const format = Buffer.alloc(40);
  format.writeUInt16LE(isExtensible ? 0xfffe : formatCode, 0);
  format.writeUInt16LE(channelCount, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt16LE(bitDepth, 14);
  format.writeUInt16LE(formatCode, 24);
  const oddSizedChunk = buildRiffChunk('LIST', Buffer.from('odd'));
  const body = Buffer.concat([
    Buffer.from('WAVE'),
    buildRiffChunk('fmt ', format.subarray(0, isExtensible ? 40 : 16)),
    oddSizedChunk,
    buildRiffChunk('data', Buffer.from(data.buffer), streamedSize),
    ...(streamedSize === undefined ? [oddSizedChunk] : []),
  ]);
  return buildRiffChunk('RIFF', body, streamedSize);
}

test.each([
  ['extra RIFF chunks', {}],
  ['WAVE_FORMAT_EXTENSIBLE', { isExtensible: true }],
  ['streamed sizes of zero', { streamedSize: 0 }],
  ['streamed sizes of 0xFFFFFFFF', { streamedSize: 0xffffffff }],
  ['8-bit samples', { bitDepth: 8, data: new Uint8Array([128, 192, 64, 0]) }],
  [
    '24-bit samples',
    {
      bitDepth: 24,
      data: new Int8Array(SAMPLES.flatMap(sample => [0, 0, sample / 256])),
    },
  ],
  [
    '32-bit samples',
    { bitDepth: 32, data: Int32Array.from(SAMPLES, sample => sample * 65536) },
  ],
  [
    'float samples',
    {
      formatCode: 3,
      bitDepth: 32,
      data: new Float32Array([0, 0.5, -0.5, -1.5]),
    },
  ],
])('reads a file with %s', (_, options) => {
  expect([...parseWavFile(buildWav(options))]).toEqual(SAMPLES);
});

test.each([
  ['A-law', 6, [0xd5, 0xaa, 0x2a], [8, 32256, -32256]],
  ['mu-law', 7, [0xff, 0x80, 0x00], [0, 32124, -32124]],
])('reads %s samples', (_, formatCode, bytes, expectedSamples) => {
  const wav = buildWav({
    formatCode,
    bitDepth: 8,
    data: new Uint8Array(bytes),
  });

  expect([...parseWavFile(wav)]).toEqual(expectedSamples);
});

test("reads the app's own files", () => {
  expect([...parseWavFile(encodeWav(new Int16Array(SAMPLES)))]).toEqual(
    SAMPLES,
  );
});

test('reads a file with no samples', () => {
  expect(parseWavFile(buildWav({ data: new Int16Array() }))).toHaveLength(0);
});

test.each([
  ['no RIFF WAVE header', Buffer.from('ID3')],
  ['no "data" chunk', buildWav().subarray(0, 40)],
  ['sample rate 44100 Hz', buildWav({ sampleRate: 44100 })],
  ['channel count 2', buildWav({ channelCount: 2 })],
  ['format code 17', buildWav({ formatCode: 17 })],
])('rejects a file with %s', (expectedMessage, bytes) => {
  expect(() => parseWavFile(bytes)).toThrow(expectedMessage);
});
