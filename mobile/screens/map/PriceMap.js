import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MapCanvas } from '../../components/map/MapCanvas';
import { MapControls } from '../../components/map/MapControls';
import { MapLayout } from '../../components/map/MapLayout';
import { MapNotes } from '../../components/map/MapNotes';
import { PlaceList } from '../../components/map/PlaceList';
import { ResultsSummary } from '../../components/map/ResultsSummary';
import { usePosition } from '../../context/PositionContext';
import { useClusterPins } from '../../hooks/map/useClusterPins';
import { useComparison } from '../../hooks/map/useComparison';
import { useLocate } from '../../hooks/map/useLocate';
import { useMapFocus } from '../../hooks/map/useMapFocus';
import { usePricePins } from '../../hooks/map/usePricePins';
import { useStableHandler } from '../../hooks/map/useStableHandler';
import { useStay } from '../../hooks/map/useStay';
import { useFormat } from '../../hooks/useFormat';
import { DEFAULT_MINUTES } from '../../utils/map/duration';
import { STREET_ZOOM } from '../../utils/map/view';

const NO_FILTERS = {};
const CLUSTER_ZOOM_STEP = 2.5;

/** The map with its filters and list. `asked` is the place that was searched for, if any. */
export function PriceMap({ asked, top, bottom, onStaleAge }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const navigation = useNavigation();
  const { position } = usePosition();
  const { focus, destination, moveTo, stayPut, followPosition } = useMapFocus(asked);
  const { locate, trouble, dismiss } = useLocate(asked, followPosition);
  const [view, setView] = useState(null);
  const [minutes, setMinutes] = useState(DEFAULT_MINUTES);
  const [start, setStart] = useState();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [listWanted, setListWanted] = useState(false);

  const stay = useStay(minutes, start);
  const comparison = useComparison({ view, stay, filters, destination });
  const { matches, far, stale, online, seenAt } = comparison;
  const pricePins = usePricePins(matches, view?.zoom, stale);
  const clusters = useClusterPins(far ? view : null);
  const listOpen = listWanted && matches.length > 0;

  const staleAge = stale && seenAt ? format.ago(seenAt) : null;
  useEffect(() => onStaleAge(staleAge), [onStaleAge, staleAge]);

  const open = useStableHandler((id) => {
    const cluster = clusters.pins.find((pin) => pin.id === id);
    if (cluster) {
      const zoom = cluster.count === 1 ? STREET_ZOOM : view.zoom + CLUSTER_ZOOM_STEP;
      moveTo({ lat: cluster.lat, lng: cluster.lng, zoom });
    } else {
      navigation.navigate('ParkingDetail', {
        locationId: id,
        durationMinutes: minutes,
        ...(stay.start && { start: stay.start }),
        from: comparison.origin,
      });
    }
  });

  function takeOver() {
    stayPut();
    dismiss();
  }

  const search = useStableHandler(() =>
    navigation.navigate('Search', {
      durationMinutes: minutes,
      ...(view && { near: { lat: view.lat, lng: view.lng } }),
    }),
  );

  return (
    <MapLayout
      top={top}
      bottom={bottom}
      controls={
        <>
          <MapControls
            placeName={destination?.name}
            minutes={minutes}
            start={stay.start}
            filters={filters}
            localCurrency={comparison.currency}
            timezone={comparison.timezone}
            onSearch={search}
            onLocate={locate}
            onMinutes={setMinutes}
            onStart={setStart}
            onFilters={setFilters}
          />
          <MapNotes
            positionTrouble={listOpen || !online ? null : trouble}
            onLocate={locate}
            unavailableProviders={comparison.unavailableProviders}
            truncated={comparison.truncated}
            staleAge={online ? staleAge : null}
          />
        </>
      }
      summary={
        <ResultsSummary
          comparison={far ? { ...comparison, ...clusters } : comparison}
          minutes={minutes}
          listOpen={listOpen}
          onToggleList={() => setListWanted(!listOpen)}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      }
      list={
        listOpen && (
          <PlaceList comparison={comparison} minutes={minutes} bottom={bottom} onOpen={open} />
        )
      }
      renderMap={(covered) =>
        focus && (
          <MapCanvas
            label={t('title')}
            focus={focus}
            onViewChange={(next) => startTransition(() => setView(next))}
            onTouch={takeOver}
            pins={far ? clusters.pins : pricePins}
            onPinPress={open}
            position={position}
            destination={destination}
            credits={comparison.credits}
            {...covered}
          />
        )
      }
    />
  );
}
