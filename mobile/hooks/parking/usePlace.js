import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getLocation } from '../../api/map';
import { serverNow } from '../../utils/clock';
import { useLatest } from '../map/useLatest';
import { useFreshness, useKnownPlaces } from '../map/usePlaces';

/** The most recent copy of a place among those that the map has loaded. */
function useSeenPlace(locationId) {
  const client = useQueryClient();
  const known = useKnownPlaces();
  return useMemo(() => {
    const loaded = client
      .getQueriesData({ queryKey: ['offers'] })
      .map(([, data]) => data?.places ?? []);
    return [known, ...loaded]
      .flatMap((places) => places.filter(({ location }) => location.id === locationId))
      .sort((a, b) => b.seenAt - a.seenAt)[0];
  }, [client, known, locationId]);
}

/** One place as a query for `QueryState`. What the map saw of it shows until the server answers. */
export function usePlace(locationId, { minutes, start }) {
  const { data, error, refetch } = useQuery({
    queryKey: ['place', locationId, minutes, start],
    async queryFn({ signal }) {
      const answer = await getLocation(locationId, { duration: minutes, start }, signal);
      return { ...answer, seenAt: serverNow() };
    },
    ...useFreshness(),
    staleTime: 0,
  });
  const latest = useLatest(data);
  const seen = useSeenPlace(locationId);
  const gone = error?.code === 'not_found';
  return {
    data: gone ? undefined : latest?.location.id === locationId ? latest : seen,
    error,
    refetch,
  };
}
