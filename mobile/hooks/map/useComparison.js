import { useDeferredValue, useMemo } from 'react';
import { usePosition } from '../../context/PositionContext';
import { compare, localOf, originOf } from '../../utils/map/places';
import { areaOf, holds } from '../../utils/map/view';
import { useOnline } from '../useOnline';
import { usePlaces } from './usePlaces';

/**
 * The places in a view, priced for a stay. `matches` are those that pass the filters, as `pinsOf`
 * gives them. `far` says that the view is too wide for prices.
 */
export function useComparison({ view, stay, filters, destination }) {
  const online = useOnline();
  const { position } = usePosition();
  const area = useMemo(() => view && areaOf(view), [view]);
  const { places: latest, loading, ...answer } = usePlaces(area, stay);
  // Hundreds of new places are priced between frames, rather than in the middle of a gesture.
  const places = useDeferredValue(latest);

  const inView = useMemo(
    () => (area ? places.filter(({ location }) => holds(view, location)) : []),
    [places, view, area],
  );
  const origin = useMemo(
    () => view && originOf(view, { destination, position }),
    [view, destination, position],
  );
  // Prices that cannot be renewed stay, in grey. Otherwise one that has run out is hidden.
  const stale = !online || Boolean(answer.error);
  const matches = useMemo(
    () => compare(inView, { stay, filters, origin, expiredByMs: stale ? null : stay.nowMs }),
    [inView, stay, filters, origin, stale],
  );
  const about = useMemo(
    () => ({
      ...localOf(inView),
      seenAt: inView.length > 0 ? Math.min(...inView.map(({ seenAt }) => seenAt)) : null,
      demo: inView.some(({ offers }) => offers.some(({ demo }) => demo)),
      credits: inView.flatMap(({ location }) => location.credits ?? []),
    }),
    [inView],
  );
  return {
    ...answer,
    loading: loading || !view || places !== latest,
    ...about,
    matches,
    origin,
    stale,
    online,
    far: Boolean(view) && !area,
    total: inView.length,
  };
}
