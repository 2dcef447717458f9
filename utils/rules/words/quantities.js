import { LIMITS } from '../limits.js';
import { roundTo } from '../samples.js';

export const DASH = '–';
export const MINUS = '−';

const { verdict, event } = LIMITS;
const MOST_DIGITS = 6;

const UNITS = {
  ms: { digits: () => 0, limits: [verdict.latMedianMs, verdict.latP95Ms, event.highLatencyMs] },
  Mbps: { digits: (value) => (value < 2 ? 2 : Number(value < 100)), limits: [0, verdict.dlP10Mbps] },
  dBm: { digits: () => 0, limits: [verdict.signal.dBm, event.weakBelowDbm] },
  bars: { digits: () => 1, limits: [verdict.signal.bars] },
  '%': { digits: () => 1, limits: [0, verdict.failRateUnderPct] },
  s: {
    digits: (value) => Number(value < 10),
    limits: [0, verdict.thoroughDowntimeSec, LIMITS.unobserved.maxMs / 1000],
  },
};

/** Rounds for display, with as many digits as it takes to stay on the true side of every limit. */
export function roundClearOfLimits(value, unit) {
  const { digits, limits } = UNITS[unit];
  const isClear = (shown) => limits.every((limit) => Math.sign(shown - limit) === Math.sign(value - limit));
  let shownDigits = digits(value);
  while (shownDigits < MOST_DIGITS && !isClear(roundTo(value, shownDigits))) shownDigits += 1;
  return roundTo(value, shownDigits);
}

export const numeral = (number) => String(number).replace('-', MINUS);

export const unitAfter = (number, unit) => (unit === 'bars' && number === 1 ? 'bar' : unit);

export const withUnit = (number, unit) =>
  `${numeral(number)}${unit === '%' ? '' : ' '}${unitAfter(number, unit)}`;

export const quantity = (value, unit) =>
  value === null ? DASH : withUnit(roundClearOfLimits(value, unit), unit);

export function lengthOfTime(ms) {
  const seconds = Math.round(ms / 1000);
  if (seconds < 120) return quantity(ms / 1000, 's');
  const minutes = `${Math.floor(seconds / 60)} min`;
  return seconds % 60 === 0 ? minutes : `${minutes} ${seconds % 60} s`;
}
