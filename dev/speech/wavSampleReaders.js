import { FULL_SCALE_AMPLITUDE } from '@constants/audio';

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_A_LAW = 6;
const FORMAT_MU_LAW = 7;

function scaleFloatSample(value) {
  const sample = Math.round(value * FULL_SCALE_AMPLITUDE);
  return Math.max(
    -FULL_SCALE_AMPLITUDE,
    Math.min(FULL_SCALE_AMPLITUDE - 1, sample),
  );
}

/* eslint-disable no-bitwise -- ITU-T G.711 defines a byte as sign, exponent and mantissa bits. */
function decodeALaw(byte) {
  const bits = byte ^ 0x55;
  const exponent = (bits >> 4) & 7;
  const mantissa = ((bits & 15) << 4) + 8;
  const magnitude =
    exponent === 0 ? mantissa : (mantissa + 256) << (exponent - 1);
  return bits & 0x80 ? magnitude : -magnitude;
}

function decodeMuLaw(byte) {
  const bias = 132;
  const bits = ~byte;
  const magnitude = ((((bits & 15) << 3) + bias) << ((bits >> 4) & 7)) - bias;
  return bits & 0x80 ? -magnitude : magnitude;
}
/* eslint-enable no-bitwise */

/** Readers that return a 16-bit sample, by format code and bit depth. */
export const SAMPLE_READERS = {
  [FORMAT_PCM]: {
    8: (view, offset) => (view.getUint8(offset) - 128) * 256,
    16: (view, offset) => view.getInt16(offset, true),
    24: (view, offset) => view.getInt16(offset + 1, true),
    32: (view, offset) => view.getInt16(offset + 2, true),
  },
  [FORMAT_FLOAT]: {
    32: (view, offset) => scaleFloatSample(view.getFloat32(offset, true)),
    64: (view, offset) => scaleFloatSample(view.getFloat64(offset, true)),
  },
  [FORMAT_A_LAW]: { 8: (view, offset) => decodeALaw(view.getUint8(offset)) },
  [FORMAT_MU_LAW]: { 8: (view, offset) => decodeMuLaw(view.getUint8(offset)) },
};
