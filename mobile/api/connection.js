// "Online" means that our backend answers. NetInfo only prompts a check, because it can be wrong.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from './client';
import { pingServer } from './service';

const RETRY_MS = 3000;

/** Keeps React Query's idea of being online and in front up to date, until the result is called. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health/ping`,
    reachabilityTest: async ({ status }) => status === 204,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) setOnline(false);
      if (isInternetReachable === false || !onlineManager.isOnline()) pingServer();
    }),
  );
  const retry = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) pingServer();
  }, RETRY_MS);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    onlineManager.setEventListener(() => {});
    clearInterval(retry);
    appState.remove();
  };
}
