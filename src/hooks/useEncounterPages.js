import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { listEncounters } from '@database/encounterRepository';
import { useRuntime } from './useRuntime';

export const ENCOUNTER_PAGE_SIZE = 30;

const flattenPages = ({ pages }) => pages.flat();

/** Returns an infinite query whose `data` holds the matching encounters read so far, newest first. */
export function useEncounterPages({ setting, searchText }) {
  const { database } = useRuntime();

  return useInfiniteQuery({
    queryKey: ['encounterPages', setting, searchText],
    queryFn: ({ pageParam }) =>
      listEncounters(database, {
        setting,
        searchText,
        limit: ENCOUNTER_PAGE_SIZE,
        after: pageParam,
      }),
    initialPageParam: null,
    getNextPageParam: lastPage =>
      lastPage.length === ENCOUNTER_PAGE_SIZE ? lastPage.at(-1) : null,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { tables: ['encounters', 'sync_ops'] },
  });
}
