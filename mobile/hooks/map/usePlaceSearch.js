import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findPlaces, findZones } from '../../api/map';
import { useLatest } from './useLatest';

export const LONGEST_SEARCH = 200;
const TYPING_PAUSE_MS = 150;
const ZONE_CODE = /^(?=.*\d)[\p{L}\d][\p{L}\d ./-]{0,19}$/u;
const NOTHING = [];

function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

// Ranking needs no more than the part of town, so the server learns no more.
const roughly = (point) => point && { lat: +point.lat.toFixed(2), lng: +point.lng.toFixed(2) };

function useSearch(name, text, search, params) {
  const settled = useSettled(text);
  const query = useQuery({
    queryKey: [name, settled, params],
    queryFn: ({ signal }) => search(settled, signal),
    enabled: settled !== '',
    staleTime: 60_000,
  });
  const latest = useLatest(settled === '' ? NOTHING : query.data);
  return {
    results: text === '' || query.error ? NOTHING : (latest ?? NOTHING),
    searching: text !== '' && (text !== settled || query.isPending),
    error: text === '' ? null : query.error,
    retry: query.refetch,
  };
}

/**
 * Searches as `text` is typed, favouring what is `near` a point. Gives `{results, searching, error,
 * retry}`. The last results, `{name, address, lat, lng, kind}`, stay until the next arrive.
 */
export function usePlaceSearch(text, near) {
  const params = { ...roughly(near), language: useTranslation().i18n.language };
  const search = (q, signal) => findPlaces({ q, ...params }, signal);
  return useSearch('places', text.trim().slice(0, LONGEST_SEARCH), search, params);
}

/** The same for text that could be the code on a parking sign. */
export function useZoneSearch(text, near) {
  const params = roughly(near);
  const search = (code, signal) => findZones({ code, ...params }, signal);
  return useSearch('zones', ZONE_CODE.test(text.trim()) ? text.trim() : '', search, params);
}
