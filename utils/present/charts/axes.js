import { max, min, range } from 'd3-array';
import { denoise } from '../../rules/samples.js';

const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 10];

function roundUp(value) {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return denoise(magnitude * ROUND_STEPS.find((step) => step * magnitude >= value));
}

/** Three round, evenly spaced labels that span the values and the limit, lowest first. */
export function valueTicks(values, limit, unit) {
  if (unit === 'bars') return [0, 2, 4];
  if (unit === 'dBm') {
    const furthest = Math.max(30, -60 - (min(values) ?? -60), (max(values) ?? -60) + 60);
    const reach = Math.ceil(furthest / 10) * 10;
    return [-60 - reach, -60, -60 + reach];
  }
  const middle = roundUp(Math.max(max(values) ?? 0, limit * 1.5) / 2);
  return [0, middle, middle * 2];
}

export function minuteTicks(durationMs) {
  const minutes = durationMs / 60_000;
  return range(0, minutes + 1, minutes > 5 ? 10 : 1);
}
