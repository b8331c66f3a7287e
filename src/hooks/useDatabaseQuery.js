import { useQuery } from '@tanstack/react-query';
import { useRuntime } from './useRuntime';

/** Runs `queryFn(database)`, and runs it again after each commit to one of `tables`. */
export function useDatabaseQuery({ tables, queryFn, ...options }) {
  const { database } = useRuntime();
  return useQuery({
    ...options,
    queryFn: () => queryFn(database),
    meta: { tables },
  });
}
