import { LIMITS } from './limits.js';

const { verdict, closeWithin } = LIMITS;

/**
 * The verdict's conditions, in order. Each is { id, measured, limit, unit, bound, status, close }, where
 * bound is max, under or min, status is pass, fail or skipped, and close marks a narrow pass.
 */
export function runChecks(figures, durationSec) {
  return [
    dropCheck(figures, durationSec),
    check('failRate', figures.failRatePct, 'under', verdict.failRateUnderPct, '%'),
    check('latP95', figures.latP95Ms, 'max', verdict.latP95Ms, 'ms'),
    check('latMedian', figures.latMedianMs, 'max', verdict.latMedianMs, 'ms'),
    check('speed', figures.dlP10Mbps, 'min', verdict.dlP10Mbps, 'Mbps'),
    signalCheck(figures),
  ];
}

function check(id, measured, bound, limit, unit, narrowMargin = closeWithin[id]) {
  const margin = bound === 'min' ? measured - limit : limit - measured;
  const passes = measured !== null && (bound === 'under' ? margin > 0 : margin >= 0);
  const status = passes ? 'pass' : 'fail';
  return { id, measured, limit, unit, bound, status, close: passes && margin <= narrowMargin };
}

function dropCheck({ drops, downtimeSec }, durationSec) {
  const isThorough = durationSec >= LIMITS.duration.thoroughSec;
  const limit = isThorough ? verdict.thoroughDrops : 0;
  const downtimeLimitSec = isThorough ? verdict.thoroughDowntimeSec : 0;
  const passes = drops <= limit && downtimeSec <= downtimeLimitSec;
  return {
    id: 'drops',
    measured: drops,
    limit,
    unit: 'drops',
    bound: 'max',
    status: passes ? 'pass' : 'fail',
    close: passes && drops > 0,
    downtimeSec,
    downtimeLimitSec,
  };
}

function signalCheck({ signalAvg, signalUnit: unit }) {
  const result = check(
    'signal',
    signalAvg,
    'min',
    verdict.signal[unit] ?? null,
    unit,
    closeWithin.signal[unit],
  );
  return unit === 'none' ? { ...result, status: 'skipped' } : result;
}

export const failedChecks = (checks) => checks.filter(({ status }) => status === 'fail');
