import { strToU8 } from 'fflate';

import { zDraftRequest, zNote } from '../generated/zod.gen';
import { decodeNote, encodeRow } from '../rowFormats';
import { getTimeoutMs } from '../timeouts';

const DRAFT_TIMEOUT_MS = 60000;

const noteReply = zNote.transform(decodeNote);

export function createNoteService({ sendRequest }) {
  return {
    /** Resolves to the row that won. */
    upsertNote(note) {
      const data = encodeRow(note, zNote);
      return sendRequest({
        method: 'PUT',
        url: `/notes/${note.id}`,
        data,
        timeout: getTimeoutMs(strToU8(JSON.stringify(data)).length),
        schema: noteReply,
      });
    },

    /** Resolves to the new draft, or to the stored note if that does not match `baseUpdatedAt`. */
    draftNote(draftRequest) {
      return sendRequest({
        method: 'POST',
        url: '/notes/draft',
        data: encodeRow(draftRequest, zDraftRequest),
        timeout: DRAFT_TIMEOUT_MS,
        schema: noteReply,
      });
    },
  };
}
