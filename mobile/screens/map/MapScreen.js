import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Page } from '../../components/kit';
import { MapCanvas } from '../../components/map/MapCanvas';
import { CONTROLS_HEIGHT, MapControls } from '../../components/map/MapControls';
import { MapNotes } from '../../components/map/MapNotes';
import { PlaceList } from '../../components/map/PlaceList';
import { ResultsSummary } from '../../components/map/ResultsSummary';
import { usePosition } from '../../context/PositionContext';
import { useClusterPins } from '../../hooks/map/useClusterPins';
import { useComparison } from '../../hooks/map/useComparison';
import { useLocate } from '../../hooks/map/useLocate';
import { useMapFocus } from '../../hooks/map/useMapFocus';
import { usePricePins } from '../../hooks/map/usePricePins';
import { useStay } from '../../hooks/map/useStay';
import { useFormat } from '../../hooks/useFormat';
import { mapColors } from '../../utils/map/colors';
import { DEFAULT_MINUTES } from '../../utils/map/duration';
import { STREET_ZOOM } from '../../utils/map/view';
import { colors, radii, shadows, sizes, space } from '../../utils/theme';

const NO_FILTERS = {};
const SUMMARY_HEIGHT = 72;
const LIST_SHARE = 0.58;
const CLUSTER_ZOOM_STEP = 2.5;

export function MapScreen({ navigation, route }) {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { position, status } = usePosition();
  const { focus, destination, moveTo, stayPut, followPosition } = useMapFocus(route.params?.focus);
  const [settledFocus, setSettledFocus] = useState(route.params?.focus);
  const locate = useLocate(() => {
    setSettledFocus(route.params?.focus);
    followPosition();
  });
  const [view, setView] = useState(null);
  const [wanted, setWanted] = useState({ minutes: DEFAULT_MINUTES });
  const [filters, setFilters] = useState(NO_FILTERS);
  const [listWanted, setListWanted] = useState(false);

  const stay = useStay(wanted.minutes, wanted.start);
  const comparison = useComparison({ view, stay, filters, destination });
  const { matches, far, stale, seenAt } = comparison;
  const pricePins = usePricePins(matches, view?.zoom, stale);
  const clusters = useClusterPins(far ? view : null);

  const listOpen = listWanted && matches.length > 0;
  const listHeight = Math.round(useWindowDimensions().height * LIST_SHARE);

  function open(id) {
    const cluster = clusters.pins.find((pin) => pin.id === id);
    if (cluster) {
      const zoom = cluster.count === 1 ? STREET_ZOOM : view.zoom + CLUSTER_ZOOM_STEP;
      moveTo({ lat: cluster.lat, lng: cluster.lng, zoom });
    } else {
      navigation.navigate('ParkingDetail', {
        locationId: id,
        durationMinutes: stay.minutes,
        ...(stay.start && { start: stay.start }),
        from: comparison.origin,
      });
    }
  }
  // Markers and rows are redrawn only when they change, so the handler they hold must not.
  const latestOpen = useRef(open);
  useLayoutEffect(() => void (latestOpen.current = open));
  const onOpen = useCallback((id) => latestOpen.current(id), []);

  // A driver who has searched since opening the map has found their own way.
  const searched = route.params?.focus !== settledFocus;
  const positionTrouble =
    ['denied', 'lost'].includes(status) && !searched && !listOpen ? status : null;
  const age = seenAt && format.ago(seenAt);
  return (
    <Page offlineBanner={age ? t('notes.offline', { age }) : true}>
      {({ top, bottom }) => (
        <View style={styles.screen}>
          <View style={[styles.controls, { top }]}>
            <MapControls
              destination={destination}
              stay={stay}
              filters={filters}
              local={comparison}
              onSearch={() =>
                navigation.navigate('Search', {
                  durationMinutes: stay.minutes,
                  ...(view && { near: { lat: view.lat, lng: view.lng } }),
                })
              }
              onLocate={locate}
              onStay={(change) => setWanted({ ...wanted, ...change })}
              onFilters={(change) => setFilters({ ...filters, ...change })}
            />
            <MapNotes
              positionTrouble={positionTrouble}
              onLocate={locate}
              unavailableProviders={comparison.unavailableProviders}
              truncated={comparison.truncated}
              staleAge={stale && comparison.online ? age : null}
            />
          </View>
          <View
            style={[
              styles.results,
              listOpen
                ? [styles.sheet, { height: listHeight }]
                : [styles.card, { bottom: bottom + space.s }],
            ]}
          >
            <ResultsSummary
              comparison={
                far
                  ? { ...comparison, ...clusters }
                  : { ...comparison, loading: comparison.loading || !view }
              }
              minutes={stay.minutes}
              listOpen={listOpen}
              onToggleList={() => setListWanted(!listOpen)}
              onClearFilters={() => setFilters(NO_FILTERS)}
            />
            {listOpen && (
              <PlaceList
                comparison={comparison}
                minutes={stay.minutes}
                bottom={bottom}
                onOpen={onOpen}
              />
            )}
          </View>
          {focus && (
            // The map slides up with the list, so that its centre stays in sight.
            <View
              style={[
                styles.map,
                listOpen && {
                  transform: [{ translateY: (bottom + SUMMARY_HEIGHT - listHeight) / 2 }],
                },
              ]}
            >
              <MapCanvas
                label={t('title')}
                focus={focus}
                onViewChange={setView}
                onTouch={stayPut}
                pins={far ? clusters.pins : pricePins}
                onPinPress={onOpen}
                position={position}
                destination={destination}
                credits={comparison.credits}
                top={top + CONTROLS_HEIGHT + space.gutter}
                bottom={bottom + SUMMARY_HEIGHT}
              />
            </View>
          )}
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    alignItems: 'center',
    zIndex: 0,
    backgroundColor: mapColors.ground,
  },
  map: { position: 'absolute', inset: 0 },
  controls: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.column,
    pointerEvents: 'box-none',
  },
  results: {
    position: 'absolute',
    zIndex: 1,
    maxWidth: sizes.column,
    backgroundColor: colors.white,
    ...shadows.floating,
  },
  card: { width: '94%', borderRadius: radii.card },
  sheet: {
    width: '100%',
    bottom: 0,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
});
