import { useMemo } from 'react';
import { compare } from '../../utils/map/places';
import { SEARCH_RADIUS_M, cheaperNearby, nearestGreen } from '../../utils/parking/alternatives';
import { usePlaces } from '../map/usePlaces';

/** A `cheaper` and a `green` alternative to a place's cheapest `offer`, where there are any. */
export function useAlternatives(place, offer, stay) {
  const { id, lat, lng } = place.location;
  const { places } = usePlaces(offer ? { lat, lng, radius: SEARCH_RADIUS_M } : null, stay);
  return useMemo(() => {
    if (!offer) return {};
    const around = compare([place, ...places.filter(({ location }) => location.id !== id)], {
      stay,
      origin: place.location,
      expiredByMs: stay.nowMs,
    }).filter(({ location }) => location.distanceM <= SEARCH_RADIUS_M);
    return { cheaper: cheaperNearby(around, offer), green: nearestGreen(around, offer) };
  }, [place, places, id, offer, stay]);
}
