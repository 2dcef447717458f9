const GOOD_LINE = { rttMs: 40, mbps: 20, signal: -58 };

/** A 5-minute test of good Wi-Fi, with these faults and changes. */
export const quick = (faults = [], { line, ...more } = {}) => ({
  durationSec: 300,
  network: 'wifi',
  site: { name: 'Harbour Café' },
  line: { ...GOOD_LINE, ...line },
  faults,
  ...more,
});

export const thorough = (faults, more) => quick(faults, { durationSec: 1800, ...more });

export const ON_MOBILE = { network: 'cellular', line: { signal: 4 } };

export const fault = (kind, at, length, more) => ({ kind, at, for: length, ...more });

export const eventsOf = ({ events }, type) => events.filter((event) => event.type === type);

export const samplesOf = ({ samples }, kind) => samples.filter((sample) => sample.kind === kind);
