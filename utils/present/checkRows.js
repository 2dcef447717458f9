import { DASH, lengthOfTime } from '../rules/words/quantities.js';
import { showValue } from './units.js';

const LABELS = {
  drops: 'Drops',
  failRate: 'Failed requests',
  latP95: 'Latency, slowest 5%',
  latMedian: 'Latency, typical',
  speed: 'Speed, slowest 10%',
  signal: 'Signal, average',
};

const STATUSES = {
  pass: { tone: 'yes', result: 'passed' },
  fail: { tone: 'no', result: 'failed' },
  skipped: { tone: 'muted', result: 'skipped' },
};

const dropTally = (count, seconds) => `${count} (${lengthOfTime(seconds * 1000)})`;

function valuesOf(check, summary, units) {
  const { id, measured, limit, unit, bound, status } = check;
  if (status === 'skipped') return { measured: DASH, limit: 'not read' };
  if (id === 'drops') {
    return {
      measured: measured > 0 ? dropTally(measured, check.downtimeSec) : '0',
      limit: limit > 0 ? dropTally(limit, check.downtimeLimitSec) : 'none',
    };
  }
  const { number, text } = showValue(limit, unit, units);
  const isSignal = id === 'signal';
  return {
    measured: showValue(measured, unit, units, { atLeast: isSignal && summary.counts.cappedSignals > 0 })
      .text,
    limit: {
      under: `under ${text}`,
      max: `up to ${number}`,
      min: `${number} or ${isSignal ? 'better' : 'more'}`,
    }[bound],
  };
}

/** The stored checks, each as { id, label, measured, limit, tone, result }. */
export const checkRows = (summary, units) =>
  summary.checks.map((check) => ({
    id: check.id,
    label: LABELS[check.id],
    ...STATUSES[check.status],
    ...valuesOf(check, summary, units),
  }));
