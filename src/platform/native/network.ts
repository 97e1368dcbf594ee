import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import type {Network} from '../adapters';

/** An unknown state counts as online, so that the request is tried. */
function isStateOnline(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // The default reachability probe contacts Google every minute on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    isOnline: async () => isStateOnline(await NetInfo.fetch()),
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(isStateOnline(state))),
  };
}
