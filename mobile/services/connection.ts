import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '@/config/server';

// Left alone, NetInfo would ask a third party's address.
NetInfo.configure({ reachabilityUrl: `${API_URL}/health` });

/** Reports whether the device has a network, now and at each change. */
export const watchConnection = (listener: (online: boolean) => void) =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));

/** Calls back when a network is found, or the app is brought to the front. */
export function watchChancesToSend(listener: () => void): () => void {
  const stop = watchConnection(online => online && listener());
  const front = AppState.addEventListener(
    'change',
    state => state === 'active' && listener()
  );
  return () => {
    stop();
    front.remove();
  };
}
