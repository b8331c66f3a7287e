import { getEncounter } from '@database/encounterRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns a query whose `data` is the encounter, or null when no row has `encounterId`. */
export function useEncounter(encounterId) {
  return useDatabaseQuery({
    queryKey: ['encounter', encounterId],
    tables: ['encounters', 'sync_ops'],
    queryFn: database => getEncounter(database, encounterId),
  });
}
