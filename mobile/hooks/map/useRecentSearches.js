import { useQuery, useQueryClient } from '@tanstack/react-query';
import { storedValue } from '../../utils/storage';

const MOST_RECENT = 8;
const KEY = ['recent-searches'];
const stored = storedValue('recent-searches', { version: 1 });

const read = async () => (await stored.read().catch(() => null)) ?? [];

/** The places last chosen in Search, newest first. `recent` is undefined until they are read. */
export function useRecentSearches() {
  const client = useQueryClient();
  const { data: recent } = useQuery({ queryKey: KEY, queryFn: read, staleTime: Infinity });

  function save(places) {
    client.setQueryData(KEY, places);
    // A search that is not remembered is no reason to stop the driver.
    stored.write(places).catch(() => {});
  }

  function add({ name, address, lat, lng, kind, category }) {
    const others = (recent ?? []).filter(
      (place) => place.name !== name || place.address !== address,
    );
    save([{ name, address, lat, lng, kind, category }, ...others].slice(0, MOST_RECENT));
  }

  return { recent, add, clear: () => save([]) };
}
