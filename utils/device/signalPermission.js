import { Platform } from 'react-native';

// Loaded on use, because package.json keeps this module out of the iOS build.
const location = () => require('expo-location');

/** Location permission, which Android ties to signal readings. Coordinates are never read. */
export function createSignalPermission(signalReader) {
  const readable = signalReader ? ['wifi', 'cellular'] : ['wifi'];

  return {
    /** granted, denied or undetermined; or unavailable where there is no signal to ask for. */
    async status(network) {
      if (Platform.OS !== 'android' || !readable.includes(network)) return 'unavailable';
      const { status, canAskAgain } = await location().getForegroundPermissionsAsync();
      // An "only this time" that has run out reads as denied, though nobody refused.
      return status === 'denied' && canAskAgain ? 'undetermined' : status;
    },

    request: async () =>
      (await location().requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied',
  };
}
