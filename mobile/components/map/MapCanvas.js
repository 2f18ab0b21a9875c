import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { pinSize } from '../../utils/map/pinLook';
import { viewOf, zoomOfSpan } from '../../utils/map/view';
import { colors, mapColors } from '../../utils/theme';
import { MapCredits } from './MapCredits';
import { PinMarker } from './PinMarker';

const MOVE_MS = 350;

function regionOf(focus, size) {
  const { south, west, north, east } = viewOf(focus, size);
  return {
    latitude: focus.lat,
    longitude: focus.lng,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/**
 * The map, filling its parent. It moves whenever `focus` (`{lat, lng, zoom}`) is a new object, tells
 * `onViewChange` each view at which it comes to rest, and `onTouch` when the user takes hold of it.
 * `top` and `bottom` are how much of it lies under bars: the view, and its centre, is what remains.
 */
export function MapCanvas({
  focus,
  onViewChange,
  onTouch,
  label,
  pins = [],
  onPinPress,
  position,
  destination,
  credits,
  top = 0,
  bottom = 0,
}) {
  const map = useRef(null);
  const shownFocus = useRef(null);
  const [frame, setFrame] = useState(null);
  const [ready, setReady] = useState(false);
  const size = frame && { width: frame.width, height: Math.max(1, frame.height - top - bottom) };

  useEffect(() => {
    if (!size || shownFocus.current === focus || (shownFocus.current && !ready)) return;
    if (shownFocus.current) map.current.animateToRegion(regionOf(focus, size), MOVE_MS);
    shownFocus.current = focus;
    // Told at once, so that prices load while the map is on its way.
    onViewChange?.(viewOf(focus, size));
  });

  function handleRest({ latitude, longitude, longitudeDelta }) {
    if (!(longitudeDelta > 0)) return;
    const zoom = zoomOfSpan(longitudeDelta, size.width);
    onViewChange?.(viewOf({ lat: latitude, lng: longitude, zoom }, size));
  }

  return (
    <View
      testID="map-frame"
      style={styles.frame}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
    >
      {size && (
        <MapView
          ref={map}
          style={StyleSheet.absoluteFill}
          accessibilityLabel={label}
          provider={
            Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] ? PROVIDER_GOOGLE : undefined
          }
          initialRegion={regionOf(focus, size)}
          mapPadding={ready ? { top, bottom, left: 0, right: 0 } : undefined}
          userInterfaceStyle="light"
          showsUserLocation={Boolean(position)}
          showsMyLocationButton={false}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          onPanDrag={onTouch}
          onMapReady={() => setReady(true)}
          onRegionChangeComplete={handleRest}
        >
          {destination && (
            <Marker
              coordinate={{ latitude: destination.lat, longitude: destination.lng }}
              title={destination.name}
              pinColor={colors.red}
              tracksViewChanges={false}
            />
          )}
          {pins.map((pin) => (
            // Android keeps a marker's first size and clips a longer price, so that is a new marker.
            <PinMarker key={`${pin.id} ${pinSize(pin).width}`} pin={pin} onPress={onPinPress} />
          ))}
        </MapView>
      )}
      <MapCredits credits={credits} bottom={bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
});
