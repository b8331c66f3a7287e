import * as z from 'zod';

import { zNote, zSyncPage } from '../generated/zod.gen';
import { decodeEncounter, decodeNote, decodeRow } from '../rowFormats';

const PAGE_TIMEOUT_MS = 120000;

// A note type that only a newer server knows must not stop this app's pulls.
const pageReply = zSyncPage.extend({
  notes: z.array(zNote.extend({ type: z.string() })),
});

export function createSyncService({ sendRequest }) {
  return {
    /** Resolves to one page of the changes after `cursor`. */
    async pullChanges(cursor) {
      const page = await sendRequest({
        method: 'GET',
        url: '/sync',
        params: { since: cursor },
        timeout: PAGE_TIMEOUT_MS,
        schema: pageReply,
      });
      return {
        ...page,
        encounters: page.encounters.map(decodeEncounter),
        segments: page.segments.map(decodeRow),
        notes: page.notes.map(decodeNote),
      };
    },
  };
}
