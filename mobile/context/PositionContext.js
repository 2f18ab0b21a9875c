import * as Location from 'expo-location';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

// A phone may grant the permission and then never give a position.
const PATIENCE_MS = 5000;
const RECENT_MS = 5 * 60_000;

const PositionContext = createContext(null);

const pointOf = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

/** `prompt` is 'never', 'once' (unless the user has answered before) or 'always'. */
async function permission(prompt) {
  const current = await Location.getForegroundPermissionsAsync();
  const ask = prompt === 'always' || (prompt === 'once' && current.status === 'undetermined');
  return ask && !current.granted ? Location.requestForegroundPermissionsAsync() : current;
}

export function PositionProvider({ children }) {
  const [state, setState] = useState({ status: 'asking', position: null });
  const patience = useRef(null);

  const locate = useCallback(async (prompt = 'always') => {
    const found = (fix) => setState({ status: 'found', position: pointOf(fix) });
    const lost = () => setState((last) => (last.position ? last : { ...last, status: 'lost' }));
    if (prompt === 'always')
      setState((last) => (last.status === 'lost' ? { ...last, status: 'asking' } : last));
    clearTimeout(patience.current);
    patience.current = setTimeout(lost, PATIENCE_MS);
    try {
      const { granted, canAskAgain } = await permission(prompt);
      if (!granted) {
        clearTimeout(patience.current);
        setState({ status: 'denied', position: null });
        return canAskAgain ? 'denied' : 'blocked';
      }
      const recent = await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
      if (recent) found(recent);
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: prompt === 'always',
      }).then(found, lost);
    } catch {
      lost();
    }
    return 'granted';
  }, []);

  useEffect(() => {
    locate('once');
    // The driver has moved, or comes back from the phone's settings.
    const appState = AppState.addEventListener(
      'change',
      (next) => next === 'active' && locate('never'),
    );
    return () => {
      appState.remove();
      clearTimeout(patience.current);
    };
  }, [locate]);

  const value = useMemo(() => ({ ...state, locate }), [state, locate]);
  return <PositionContext value={value}>{children}</PositionContext>;
}

/**
 * `{position, status, locate}`. The position is `{lat, lng}` or null, and the status `asking`,
 * `found`, `denied` or `lost`. `locate()` asks again, and resolves with `granted`, `denied`, or
 * `blocked` when only the system's settings can change the answer.
 */
export const usePosition = () => useContext(PositionContext);
