// Usage: node writeTokens.mjs OUTPUT_FILE
// Writes Moonshine's vocabulary, which is Llama's, in the format of sherpa-onnx.
import { writeFileSync } from 'node:fs';
import tokenizer from 'llama-tokenizer-js';

const VOCABULARY_SIZE = 32768;

function getTokenBytes(tokenId) {
  const token = tokenizer.vocabById[tokenId] ?? `<unused${tokenId}>`;
  const byteToken = /^<0x([0-9A-F]{2})>$/.exec(token);
  return byteToken ? Buffer.from(byteToken[1], 'hex') : Buffer.from(token);
}

const lines = Array.from(
  { length: VOCABULARY_SIZE },
  (_, tokenId) => `${getTokenBytes(tokenId).toString('base64')} ${tokenId}\n`,
);
writeFileSync(process.argv[2], lines.join(''));
