import { useQuery } from '@tanstack/react-query';
import { alwaysKeptOffline } from '../api/queryCache';
import { getServerConfig } from '../api/service';

const NOT_YET_KNOWN = {};

/** The server's public settings. Every field is undefined until they have been loaded once. */
export function useServerConfig() {
  const { data } = useQuery({
    queryKey: ['server-config'],
    queryFn: getServerConfig,
    staleTime: 60_000,
    ...alwaysKeptOffline,
  });
  return data ?? NOT_YET_KNOWN;
}
