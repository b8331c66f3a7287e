import { QueryClient } from '@tanstack/react-query';

export function createQueryClient() {
  // With any other networkMode, SQLite reads and writes pause while offline.
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: {
      // A screen must not open on rows cached before the latest commit.
      queries: { ...options, gcTime: 0 },
      mutations: { ...options, gcTime: 0 },
    },
  });
}

/** Refetches the queries whose `meta.tables` includes one of `tableNames`. */
export async function invalidateTables(queryClient, tableNames) {
  const filters = {
    predicate: ({ meta }) => meta?.tables?.some(name => tableNames.has(name)),
  };
  // Invalidation alone keeps a first fetch that started before the commit.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
