import { useQuery } from '@tanstack/react-query';
import type { Live } from './use-live';

/** Code or data that ships with the app in a chunk of its own. `load` gives the same value each time. */
export function useLoaded<Data>(
  name: string,
  load: () => Promise<Data>,
  enabled = true,
): Live<Data> {
  const { data, error, refetch } = useQuery({
    queryKey: ['loaded', name],
    queryFn: () => load(),
    gcTime: Infinity,
    structuralSharing: false,
    enabled,
  });
  return { data, isLoading: data === undefined, error, retry: refetch };
}
