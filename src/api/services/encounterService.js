import { zEncounter } from '../generated/zod.gen';
import { decodeEncounter, encodeRow } from '../rowFormats';

const encounterRequest = zEncounter.omit({ userId: true });
const encounterReply = zEncounter.transform(decodeEncounter);

export function createEncounterService({ sendRequest }) {
  return {
    /** Resolves to the row that won. */
    upsertEncounter(encounter) {
      return sendRequest({
        method: 'PUT',
        url: `/encounters/${encounter.id}`,
        data: encodeRow(encounter, encounterRequest),
        schema: encounterReply,
      });
    },

    deleteEncounter(id) {
      return sendRequest({ method: 'DELETE', url: `/encounters/${id}` });
    },
  };
}
