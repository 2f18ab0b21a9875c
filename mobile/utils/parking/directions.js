import { Platform } from 'react-native';

/** A link that the phone's own maps app opens. It carries no name, which may be a host's. */
export function directionsUrl({ lat, lng }) {
  const point = `${lat},${lng}`;
  return Platform.select({
    ios: `maps://?daddr=${point}&dirflg=d`,
    android: `geo:${point}?q=${point}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
  });
}
