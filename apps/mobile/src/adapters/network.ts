import type NetInfo from '@react-native-community/netinfo';
import type { Network } from '../interfaces/network';

export function createNetwork(netInfo: typeof NetInfo): Network {
  // The default reachability probe contacts Google.
  netInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (url, options) => fetch(url, options),
    subscribe: (listener) => netInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
