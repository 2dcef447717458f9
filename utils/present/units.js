// Units are for display only. Runs are measured, judged and stored in Mbps and dBm.
import { roundTo } from '../rules/samples.js';
import { DASH, MINUS, numeral, roundClearOfLimits, unitAfter, withUnit } from '../rules/words/quantities.js';

export const SPEED_DISPLAY_UNITS = ['Mbps', 'MB/s'];
export const SIGNAL_DISPLAY_UNITS = ['dBm', 'bars'];
export const DEFAULT_UNITS = { speedUnit: SPEED_DISPLAY_UNITS[0], wifiSignalUnit: SIGNAL_DISPLAY_UNITS[0] };

const CONVERSIONS = {
  'MB/s': (mbps) => mbps / 8,
  // A bar for each 10 dB puts the Wi-Fi limit, −70 dBm, on the 2 bars that mobile data needs.
  bars: (dBm) => Math.min(4, Math.max(0, (dBm + 90) / 10)),
};

export const displayUnit = (unit, units) =>
  ({ Mbps: units.speedUnit, dBm: units.wifiSignalUnit })[unit] ?? unit;

export function convert(value, unit, units) {
  const shownUnit = displayUnit(unit, units);
  return shownUnit === unit ? value : CONVERSIONS[shownUnit](value);
}

// Converts a number that is already rounded, so that a sentence and a table always agree. The extra digits keep
// it on its own side of the limit.
function convertRounded(number, unit, units) {
  const shownUnit = displayUnit(unit, units);
  if (shownUnit === unit) return number;
  const digits = (String(number).split('.')[1] ?? '').length + 1;
  const speedDigits = number < 2 ? Math.max(3, digits) : 2;
  return roundTo(convert(number, unit, units), shownUnit === 'MB/s' ? speedDigits : digits);
}

/** { number, unit, text } for a measured value, or a dash for null. `atLeast` marks "this or better". */
export function showValue(value, unit, units, { atLeast = false } = {}) {
  if (value === null) return { number: DASH, unit: '', text: DASH };
  const shown = convertRounded(roundClearOfLimits(value, unit), unit, units);
  const shownUnit = displayUnit(unit, units);
  const prefix = atLeast ? '≥ ' : '';
  return {
    number: prefix + numeral(shown),
    unit: unitAfter(shown, shownUnit),
    text: prefix + withUnit(shown, shownUnit),
  };
}

/** One of the engine's stored sentences, with its speeds and signal levels in the chosen units. */
export const inUnits = (sentence, units) =>
  sentence.replace(/(−?\d+(?:\.\d+)?) (Mbps|dBm)/g, (_, number, unit) =>
    withUnit(convertRounded(Number(number.replace(MINUS, '-')), unit, units), displayUnit(unit, units)),
  );
