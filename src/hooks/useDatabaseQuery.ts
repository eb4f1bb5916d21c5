import { NavigationContext } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useContext } from 'react';
import { useDatabase } from '../context/DatabaseContext';
import type { Page } from '../database/queryRanges';
import type { Database } from '../types/adapters';

export function createQueryClient(): QueryClient {
  // The default, a timeout, shows a finished read one frame later.
  notifyManager.setScheduler(callback => Promise.resolve().then(callback));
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

const UNFOCUSED_READ_DELAY_MS = 300;

/** Delays an unfocused screen's reads, so that the focused screen paints first after a write. */
function usePrioritizedDatabase(): () => Promise<Database> {
  const database = useDatabase();
  const navigation = useContext(NavigationContext);
  return async () => {
    if (navigation?.isFocused() === false) {
      await new Promise<void>(resolve =>
        setTimeout(resolve, UNFOCUSED_READ_DELAY_MS),
      );
    }
    return database;
  };
}

/** While a new `queryKey` loads, the previous data stays on screen. */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  readData: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const waitForDatabase = usePrioritizedDatabase();
  return useQuery({
    queryKey,
    queryFn: async () => readData(await waitForDatabase()),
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
  const waitForDatabase = usePrioritizedDatabase();
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam }) =>
      readPage(await waitForDatabase(), pageParam),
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
