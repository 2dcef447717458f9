import NetInfo from '@react-native-community/netinfo';

const NAMED_TYPES = ['wifi', 'cellular', 'ethernet'];
const NO_RSSI = -127;
const TOP_WIFI_LEVEL = 99;
const NO_READING = { signal: null };

function networkOf({ isConnected, type }) {
  if (!isConnected) return null;
  return NAMED_TYPES.includes(type) ? type : 'other';
}

// Android's 0–99 level is linear from −100 to −55 dBm. Level 0 is also what it gives for no reading.
function wifiFromLevel(level) {
  if (!(level > 0)) return NO_READING;
  return { signal: Math.round((level * 45) / TOP_WIFI_LEVEL) - 100, capped: level === TOP_WIFI_LEVEL };
}

async function readSignal(state, signalReader) {
  const network = networkOf(state);
  if (!signalReader) return network === 'wifi' ? wifiFromLevel(state.details?.strength) : NO_READING;
  if (network === 'cellular') return { signal: (await signalReader.cellularLevel()) ?? null };
  const dBm = network === 'wifi' ? await signalReader.wifiDbm() : null;
  return dBm > NO_RSSI && dBm < 0 ? { signal: dBm } : NO_READING;
}

/**
 * The LinkMonitor. A network is wifi, cellular, ethernet or other, and null while disconnected.
 * `signalReader` is the Android module in utils/native, or null where it is absent.
 */
export function createLinkMonitor(signalReader) {
  // Otherwise netinfo sends requests of its own. Configuring again later would drop every listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: (listener) => NetInfo.addEventListener((state) => listener(networkOf(state))),

    // fetch() is cached, and a change of signal fires no event.
    network: async () => networkOf(await NetInfo.refresh()),

    /** { network, signal, capped? }, with signal in dBm on Wi-Fi, bars on cellular, or null. */
    async signal() {
      const state = await NetInfo.refresh();
      return {
        network: networkOf(state),
        ...(await readSignal(state, signalReader).catch(() => NO_READING)),
      };
    },
  };
}
