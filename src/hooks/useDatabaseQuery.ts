import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDatabase } from '../context/DatabaseContext';
import type { Page } from '../database/queryRanges';
import type { Database } from '../types/adapters';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Only a write makes data stale. Nothing is cached past unmount, so a
      // form never starts from outdated values.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** While a new `queryKey` loads, the previous data stays on screen. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => readData(database),
    placeholderData: keepPreviousData,
  });
}

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(page => page.items);
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, offset: number) => Promise<Page<Item>>,
  isEnabled: boolean = true,
): UseInfiniteQueryResult<Item[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(database, pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: flattenPages,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

/** Waits for a running refetch instead of cancelling it, which would keep outdated pages. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) {
    query.fetchNextPage({ cancelRefetch: false });
  }
}
