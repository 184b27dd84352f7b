import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_ADDRESS } from './server-address';

// netinfo would otherwise probe a third party's address.
NetInfo.configure({
  reachabilityUrl: `${SERVER_ADDRESS}/health`,
  reachabilityShouldRun: () => false,
});

// At launch netinfo reports null, which is not yet "offline".
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

/** Calls `listener` when the network or the app comes back. Returns the way to stop. */
export function onResume(listener: () => void): () => void {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && listener()),
  );
  return () => stops.forEach((stop) => stop());
}

/** Calls are tried whatever netinfo says, so that a screen can show "Needs connection". */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The API module retries; a second layer would double it.
      queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
