import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './serverUrl';

// The default probe calls Google.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

export function onConnectionChange(listener: () => void): () => void {
  return NetInfo.addEventListener(listener);
}
