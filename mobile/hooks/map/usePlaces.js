import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getOffers } from '../../api/map';
import { keptOffline } from '../../api/queryCache';
import { serverNow } from '../../utils/clock';
import { merged, remember } from '../../utils/map/knownPlaces';
import { placesOf } from '../../utils/map/places';
import { useLatest } from './useLatest';

const KNOWN_KEY = ['known-places'];
const NONE = [];

/** How prices are kept fresh on a screen that is in front, and left alone on one that is not. */
export function useFreshness() {
  return {
    subscribed: useIsFocused(),
    staleTime: 15_000,
    gcTime: 60_000,
    refetchInterval: 60_000,
    structuralSharing: false,
  };
}

/** The places seen lately, which outlast a restart. */
export function useKnownPlaces() {
  const { data } = useQuery({
    queryKey: KNOWN_KEY,
    queryFn: skipToken,
    structuralSharing: false,
    ...keptOffline,
  });
  return data ?? NONE;
}

/**
 * The places in an `area`, which may be null. Until it has answered, and when it cannot, they are
 * the last answer's and those known from before. The stay is sent for the sake of hosts' spaces,
 * which only the server knows to be free: prices are worked out on the phone.
 */
export function usePlaces(area, { minutes, start }) {
  const client = useQueryClient();
  const known = useKnownPlaces();
  const query = useQuery({
    queryKey: ['offers', area, minutes, start],
    async queryFn({ signal }) {
      const answer = await getOffers(area, { duration: minutes, start }, signal);
      const { truncated, unavailableProviders } = answer;
      const places = placesOf(answer, serverNow());
      client.setQueryData(KNOWN_KEY, (old = []) => remember(old, area, places, truncated));
      return { places, truncated, unavailableProviders };
    },
    enabled: Boolean(area),
    ...useFreshness(),
  });
  const latest = useLatest(query.data);
  const fallback = query.data ? null : known;
  const places = useMemo(
    () => (fallback ? merged(latest?.places ?? [], fallback) : latest.places),
    [latest, fallback],
  );
  return {
    places,
    truncated: Boolean(query.data?.truncated),
    unavailableProviders: (area && !query.error && latest?.unavailableProviders) || NONE,
    loading: Boolean(area) && query.isPending,
    error: query.error,
    retry: query.refetch,
  };
}
