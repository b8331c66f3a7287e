import * as z from 'zod';

import { zSpeechModelManifest } from '../generated/zod.gen';
import { getTimeoutMs } from '../timeouts';

export function createSpeechModelService({ sendRequest }) {
  return {
    async listModels() {
      const { models } = await sendRequest({
        method: 'GET',
        url: '/speech-models',
        schema: zSpeechModelManifest,
      });
      return models;
    },

    /** Resolves to exactly the bytes from `startByte` to `endByte`, inclusive. */
    async downloadFileRange({ modelId, fileName, startByte, endByte, signal }) {
      const byteCount = endByte - startByte + 1;
      const buffer = await sendRequest({
        method: 'GET',
        url: `/speech-models/${modelId}/files/${fileName}`,
        headers: { Range: `bytes=${startByte}-${endByte}` },
        responseType: 'arraybuffer',
        timeout: getTimeoutMs(byteCount),
        signal,
        schema: z.custom(body => body?.byteLength === byteCount),
      });
      return new Uint8Array(buffer);
    },
  };
}
