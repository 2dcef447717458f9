import { randomLcg, randomNormal } from 'd3-random';

const SPIKE_SHARE = 0.02;

/** Seeded noise like a real line's: log-normal timing with rare spikes, and a signal that wanders. */
export function createJitter(amount, seed) {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  const scatter = () => Math.exp(amount * normal());
  let driftDb = 0;

  return {
    rtt: (ms) => ms * scatter() * (random() < SPIKE_SHARE ? 1 + amount * 10 : 1),
    speed: (mbps) => mbps * scatter(),
    signal(value, network) {
      if (value === null || amount === 0) return value;
      driftDb = driftDb * 0.95 + normal() * amount * 3;
      if (network === 'wifi') return Math.round(value + driftDb);
      return Math.min(4, Math.max(0, Math.round(value + driftDb / 8)));
    },
  };
}
