import { gzipSync, strToU8 } from 'fflate';

import { zSegmentBatchResult, zTranscriptSegment } from '../generated/zod.gen';
import { decodeRow, encodeRow } from '../rowFormats';
import { getTimeoutMs } from '../timeouts';

export const MAX_SEGMENT_BATCH_SIZE = 500;

export function createSegmentService({ sendRequest }) {
  return {
    /** Resolves to the stored `segments` that beat the upload, and the `deletedIds`. */
    async upsertSegments(encounterId, segments) {
      const json = JSON.stringify({
        segments: segments.map(segment =>
          encodeRow(segment, zTranscriptSegment),
        ),
      });
      const body = gzipSync(strToU8(json));
      const reply = await sendRequest({
        method: 'PUT',
        url: `/encounters/${encounterId}/segments`,
        data: body,
        headers: {
          // Android drops this header from a binary body, so the server also
          // recognizes gzip by its first two bytes.
          'Content-Encoding': 'gzip',
          'Content-Type': 'application/json',
        },
        timeout: getTimeoutMs(body.length),
        schema: zSegmentBatchResult,
      });
      return { ...reply, segments: reply.segments.map(decodeRow) };
    },

    deleteSegment(id) {
      return sendRequest({ method: 'DELETE', url: `/segments/${id}` });
    },
  };
}
