import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../types/ports';

/** Online means that `apiUrl` responds. NetInfo's default reachability URL is Google's. */
export function createConnectivity(apiUrl: string): Connectivity {
  const probeListeners = new Set<(isOnline: boolean) => void>();

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    // On a network change, Android's own isInternetReachable overwrites NetInfo's state, and NetInfo
    // corrects it only when the probe result changes. So every probe result is reported directly.
    async reachabilityTest(response) {
      probeListeners.forEach(listener => listener(response.ok));
      return response.ok;
    },
  });

  return {
    watch(listener) {
      let wasOnline: boolean | undefined;

      function reportIfChanged(isOnline: boolean) {
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      }

      probeListeners.add(reportIfChanged);
      const unsubscribe = NetInfo.addEventListener(({isInternetReachable}) => {
        if (typeof isInternetReachable === 'boolean') {
          reportIfChanged(isInternetReachable);
        }
      });
      return () => {
        probeListeners.delete(reportIfChanged);
        unsubscribe();
      };
    },
  };
}
