import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getClusters } from '../../api/map';
import { foldClusters } from '../../utils/map/pinLayout';
import { boxOf, holds } from '../../utils/map/view';
import { useFormat } from '../useFormat';
import { useLatest } from './useLatest';

/** Counts of car parks as pins, for a view too wide for prices. `view` is null otherwise. */
export function useClusterPins(view) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const box = view && boxOf(view);
  const query = useQuery({
    queryKey: ['clusters', box],
    queryFn: ({ signal }) => getClusters(box, signal),
    enabled: Boolean(box),
    staleTime: 60_000,
  });
  const latest = useLatest(query.data);
  const shown = useMemo(() => {
    const clusters =
      view && latest ? latest.clusters.filter((cluster) => holds(view, cluster)) : [];
    const pins = foldClusters(clusters, view?.zoom).map(({ lat, lng, count }) => ({
      id: `${lat} ${lng}`,
      lat,
      lng,
      count,
      shape: 'cluster',
      tone: 'cluster',
      glyphs: [],
      text:
        count < 1000 ? String(count) : `${format.number(count / 1000, count < 10_000 ? 1 : 0)}k`,
      label: t('cluster', { count, number: format.number(count) }),
    }));
    return { pins, demo: clusters.some(({ demo }) => demo) };
  }, [view, latest, t, format]);
  return { ...shown, error: query.error, retry: query.refetch };
}
