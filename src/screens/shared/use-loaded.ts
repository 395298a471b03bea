import { queryOptions, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { Live } from './use-live';

/** Code or data that ships with the app in a chunk of its own. `load` gives the same value each time. */
export const chunk = <Data>(name: string, load: () => Promise<Data>) =>
  queryOptions({
    queryKey: ['loaded', name],
    queryFn: () => load(),
    gcTime: Infinity,
    staleTime: 'static',
    structuralSharing: false,
  });

export function useLoaded<Data>(
  options: UseQueryOptions<Data, Error, Data, string[]>,
  enabled = true,
): Live<Data> {
  const { data, error, refetch } = useQuery({ ...options, enabled });
  return { data, isLoading: data === undefined, error, retry: refetch };
}
