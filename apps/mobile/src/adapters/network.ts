import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../interfaces/network';

export function createNetwork(): Network {
  // The default reachability probe contacts Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, options) => fetch(url, options),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
