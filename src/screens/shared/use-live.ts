import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent, useMemo } from 'react';
import type { Db } from '@/store/connection';
import { PAGE_SIZE } from '@/store/page';
import { useEngine } from './engine-context';
import { counted } from './query-client';

const readIds = new WeakMap<object, number>();
let lastReadId = 0;

/** Functions lose their names in a minified build, so each gets a number. */
function idOf(read: object): number {
  if (!readIds.has(read)) readIds.set(read, ++lastReadId);
  return readIds.get(read) ?? 0;
}

/** Asks rather than renders: a screen that is only covered or uncovered has nothing new to draw. */
function useIsInFront(): () => boolean {
  const navigation = use(NavigationContext);
  return () => navigation?.isFocused() ?? true;
}

function useOnReturn(listener: () => void) {
  const navigation = use(NavigationContext);
  const onFocus = useEffectEvent(listener);
  useEffect(() => navigation?.addListener('focus', () => onFocus()), [navigation]);
}

export interface Live<Data> {
  /** Undefined until the first answer. After that, the last answer stays while the next loads. */
  data: Data | undefined;
  /** Whether `data` is missing, or is left over from other arguments or an earlier visit. */
  isLoading: boolean;
  error: Error | null;
  retry: () => void;
}

/**
 * A read that runs again after each write while its screen is in front, or when that comes back.
 * `read` is a module-level function, and its arguments are plain data.
 */
export function useLive<Args extends unknown[], Data>(
  read: (db: Db, ...args: Args) => Promise<Data>,
  ...args: Args
): Live<Data> {
  const { db } = useEngine();
  const { data, isFetchedAfterMount, error, refetch } = useQuery({
    refetchOnMount: 'always',
    queryKey: [idOf(read), ...args],
    queryFn: async () => ({ value: await counted(() => read(db, ...args)) }),
    placeholderData: keepPreviousData,
    enabled: useIsInFront(),
  });
  useOnReturn(() => void refetch({ cancelRefetch: false }));
  return { data: data?.value, isLoading: !isFetchedAfterMount, error, retry: refetch };
}

export interface Paged<Row> extends Live<Row[]> {
  hasMore: boolean;
  loadMore: () => void;
}

/** Like `useLive`, for a read that gives up to PAGE_SIZE rows after a given one. */
export function usePaged<Params, Row>(
  read: (db: Db, params: Params, after?: NoInfer<Row>) => Promise<Row[]>,
  params: Params,
): Paged<Row> {
  const { db } = useEngine();
  const client = useQueryClient();
  const queryKey = [idOf(read), 'paged', params];
  const { data, isPlaceholderData, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      counted(() => read(db, params, (pageParam as Row | null) ?? undefined)),
    initialPageParam: null as unknown,
    getNextPageParam: (page) => (page.length < PAGE_SIZE ? null : page.at(-1)),
    placeholderData: keepPreviousData,
    enabled: useIsInFront(),
  });
  useOnReturn(() => {
    const state = client.getQueryState(queryKey);
    if (!state?.data || state.isInvalidated) void refetch({ cancelRefetch: false });
  });
  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    isLoading: !data || isPlaceholderData,
    error,
    retry: refetch,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
  };
}
