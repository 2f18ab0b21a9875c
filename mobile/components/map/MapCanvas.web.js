import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGround } from '../../hooks/map/useGround';
import { useStableHandler } from '../../hooks/map/useStableHandler';
import { MapCredits } from './MapCredits';
import { createBrowserMap } from './web/browserMap';

const NO_PINS = [];

/** The browser's twin of the phone's map, with the same props. */
export function MapCanvas({
  focus,
  onViewChange,
  onTouch,
  label,
  pins = NO_PINS,
  onPinPress,
  position,
  destination,
  credits = [],
  top = 0,
  bottom = 0,
}) {
  const { t } = useTranslation('map');
  const element = useRef(null);
  const pressPin = useStableHandler(onPinPress);
  const tellView = useStableHandler(onViewChange);
  const [map, setMap] = useState(null);
  const [view, setView] = useState(null);
  const ground = useGround(view);

  useLayoutEffect(() => {
    const created = createBrowserMap(element.current, {
      onPinPress: pressPin,
      onRest(next) {
        startTransition(() => setView(next));
        tellView(next);
      },
    });
    setMap(created);
    return created.remove;
  }, [pressPin, tellView]);

  useLayoutEffect(() => map?.setCovered(top, bottom), [map, top, bottom]);
  useLayoutEffect(() => map?.moveTo(focus), [map, focus]);
  useLayoutEffect(() => map?.showPins(pins), [map, pins]);
  useEffect(() => map?.showTiles(ground.tileUrl), [map, ground.tileUrl]);
  useEffect(() => map?.showBasemap(ground.basemap), [map, ground.basemap]);
  useEffect(() => map?.showPosition(position), [map, position]);
  useEffect(
    () => map?.showDestination(destination, (minutes) => t('walk', { minutes })),
    [map, destination, t],
  );

  return (
    <View style={styles.frame}>
      <div
        ref={element}
        className="kw-map"
        role="group"
        aria-label={label ?? t('title')}
        onPointerDownCapture={onTouch}
        onWheelCapture={onTouch}
        onKeyDownCapture={onTouch}
      />
      <MapCredits credits={[...credits, ...ground.credits]} bottom={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
