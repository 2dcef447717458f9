import { timeSlotOf } from '../rules/timeSlots.js';

/**
 * A run as it starts. Beyond the test's own settings it keeps the UTC offset, the probe hosts, the platform and the
 * app version, and why signal may be missing: signalAccess is granted, denied or unavailable.
 */
export function newRun({ id, network, durationSec, addresses, signalAccess, clock, about }) {
  const startedAt = clock.wallNow();
  const utcOffsetMin = clock.utcOffsetMin();
  const hosts = [addresses.latencyUrl, addresses.testFileUrl].map((address) => new URL(address).host);
  return {
    id,
    network,
    durationSec,
    startedAt: new Date(startedAt).toISOString(),
    endedAt: null,
    utcOffsetMin,
    state: 'running',
    timeSlot: timeSlotOf(startedAt, utcOffsetMin),
    verdict: null,
    verdictReason: null,
    signalAccess,
    probeHost: [...new Set(hosts)].join(', '),
    platform: about.platform,
    appVersion: about.version,
  };
}
