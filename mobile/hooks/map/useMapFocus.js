import { useEffect, useRef, useState } from 'react';
import { usePosition } from '../../context/PositionContext';
import { EUROPE, STREET_ZOOM, isPoint } from '../../utils/map/view';
import { useRecentSearches } from './useRecentSearches';

// Long enough for a position that the phone already has, so that the map does not open twice.
const OPENING_WAIT_MS = 700;
const TOWN_ZOOM = 14.5;

const around = ({ lat, lng, kind }) => ({
  lat,
  lng,
  zoom: kind === 'town' ? TOWN_ZOOM : STREET_ZOOM,
});

/**
 * Decides where the map looks: at the `asked` place, else at the phone, else at the last search or
 * all of Europe. Gives the `focus` (null while that is not known) and the `destination`, if any.
 */
export function useMapFocus(asked) {
  const { position, status } = usePosition();
  const { recent } = useRecentSearches();
  const [target, setTarget] = useState(null);
  const [waited, setWaited] = useState(false);
  // The map goes to one position and then stays, unless the driver has taken it elsewhere by then.
  const awaitsPosition = useRef(true);

  useEffect(() => {
    const timer = setTimeout(() => setWaited(true), OPENING_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isPoint(asked)) return;
    awaitsPosition.current = false;
    setTarget({ focus: around(asked), destination: asked });
  }, [asked]);

  useEffect(() => {
    if (!position || !awaitsPosition.current) return;
    awaitsPosition.current = false;
    setTarget({ focus: around(position) });
  }, [position]);

  useEffect(() => {
    if (!recent || (status === 'asking' && !waited)) return;
    const [last] = recent;
    setTarget((current) => current ?? { focus: last ? around(last) : EUROPE, destination: last });
  }, [recent, status, waited]);

  return {
    focus: target?.focus ?? null,
    destination: target?.destination,
    moveTo: (focus) => setTarget((current) => ({ ...current, focus })),
    stayPut: () => void (awaitsPosition.current = false),
    followPosition() {
      awaitsPosition.current = true;
      if (position) setTarget({ focus: around(position) });
    },
  };
}
