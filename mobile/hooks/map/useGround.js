import { useQuery } from '@tanstack/react-query';
import { getBasemap } from '../../api/map';
import { boxOf } from '../../utils/map/view';
import { useServerConfig } from '../useServerConfig';
import { useLatest } from './useLatest';

const OPENSTREETMAP = {
  text: '© OpenStreetMap contributors',
  url: 'https://www.openstreetmap.org/copyright',
};
const GEONAMES = { text: 'GeoNames', url: 'https://www.geonames.org' };

/** What the browser's map draws under the pins of a view, and whom it credits for that. */
export function useGround(view) {
  const { mapTileUrl } = useServerConfig();
  const box = view && boxOf(view);
  const { data } = useQuery({
    queryKey: ['basemap', box],
    queryFn: ({ signal }) => getBasemap(box, signal),
    enabled: Boolean(box) && !mapTileUrl,
    staleTime: Infinity,
    gcTime: 60_000,
    structuralSharing: false,
  });
  const basemap = useLatest(data);
  if (mapTileUrl) return { tileUrl: mapTileUrl, credits: [OPENSTREETMAP] };
  return { basemap, credits: basemap?.streets.length ? [OPENSTREETMAP, GEONAMES] : [GEONAMES] };
}
