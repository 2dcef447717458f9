import AsyncStorage from '@react-native-async-storage/async-storage';
import { requireOptionalNativeModule } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import Constants from 'expo-constants';
import { addressesInFolder } from '../input/probeAddress.js';
import { appState } from './appState.js';
import { clock } from './clock.js';
import { confirm } from './confirm.js';
import { keepAwake } from './keepAwake.js';
import { createLinkMonitor } from './link.js';
import { outbox } from './outbox.js';
import { createProbe } from './probe.js';
import { createSignalPermission } from './signalPermission.js';

/** Every service that the app needs from a real phone. */
export function createPhone() {
  const { version, extra } = Constants.expoConfig;
  const signalReader = requireOptionalNativeModule('SignalReader');
  // Compression would inflate the speed, and the phone undoes it without a word.
  const headers = { 'Accept-Encoding': 'identity' };

  return {
    about: {
      version,
      platform: Platform.select({
        ios: `iOS ${Platform.Version}`,
        android: `Android ${Platform.constants.Release}`,
      }),
    },
    builtInAddresses: addressesInFolder(extra.probeUrl),
    clock,
    newId: randomUUID,
    createProbe: (addresses) => createProbe(addresses, { clock, newId: randomUUID, headers }),
    link: createLinkMonitor(signalReader),
    signalPermission: createSignalPermission(signalReader),
    appState,
    keepAwake,
    openDatabase: () => openDatabaseAsync('tillworthy.db'),
    keyValueStore: AsyncStorage,
    confirm,
    outbox,
  };
}
