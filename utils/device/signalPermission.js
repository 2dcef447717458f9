import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

/** Location permission, which Android ties to signal readings. Coordinates are never read. */
export function createSignalPermission(signalReader) {
  const readable = signalReader ? ['wifi', 'cellular'] : ['wifi'];

  return {
    /** granted, denied or undetermined; or unavailable where there is no signal to ask for. */
    async status(network) {
      if (Platform.OS !== 'android' || !readable.includes(network)) return 'unavailable';
      return (await getForegroundPermissionsAsync()).status;
    },

    request: async () => ((await requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied'),
  };
}
