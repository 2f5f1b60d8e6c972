import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '../../types/services';

/** Call once: configuring NetInfo removes its existing listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default, NetInfo on iOS requests a Google address every minute.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
