import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isFromBackend } from '../services/transport';

// "Online" means that our backend answers. The system's view and each request both report to it.
export const isOnline = () => onlineManager.isOnline();
export const reportOnline = (online) => onlineManager.setOnline(online);
export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** Calls `onBack` whenever the network or the app comes back. Gives the function that stops it. */
export function watchConnection(backendUrl, onBack) {
  NetInfo.configure({
    // Left to itself, it would poll a Google host.
    reachabilityUrl: `${backendUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => isFromBackend(response),
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && onBack()),
  );
  return () => stops.forEach((stop) => stop());
}
