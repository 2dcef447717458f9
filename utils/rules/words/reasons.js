import { failedChecks } from '../checks.js';
import { counted, listed, NETWORK_NAMES } from './phrases.js';
import { lengthOfTime, quantity } from './quantities.js';

const measured = (check) => quantity(check.measured, check.unit);
const limit = (check) => quantity(check.limit, check.unit);
const downtime = (check) => lengthOfTime(check.downtimeSec * 1000);

function tooManyDrops(check) {
  const allowance =
    check.limit === 0
      ? 'A quick test allows none.'
      : `The limit is ${counted(check.limit, 'drop')} of ${quantity(check.downtimeLimitSec, 's')}.`;
  const total = check.measured > 1 ? ' in total' : '';
  return `${counted(check.measured, 'drop')}, ${downtime(check)} offline${total}. ${allowance}`;
}

const FAILURES = {
  drops: tooManyDrops,
  failRate: (check, { failures, requests }) =>
    `${failures} of ${requests} requests failed (${measured(check)}). The failure rate must be under ${limit(check)}.`,
  latP95: (check) =>
    `High latency: the slowest 5% of responses took ${measured(check)} or more. The limit is ${limit(check)}.`,
  latMedian: (check) =>
    `High latency: a typical response took ${measured(check)}. The limit is ${limit(check)}.`,
  speed: (check) =>
    `Low speed: the slowest 10% of downloads ran at ${measured(check)} or less. The minimum is ${limit(check)}.`,
  signal: (check) => `Weak signal: it averaged ${measured(check)}. The minimum is ${limit(check)}.`,
};

export const CHECK_SUBJECTS = {
  failRate: 'failed requests',
  latP95: 'latency of the slowest responses',
  latMedian: 'typical latency',
  speed: 'download speed',
  signal: 'signal',
};

const narrowPass = (check) =>
  check.id === 'drops'
    ? `drops (one of ${downtime(check)}, limit ${quantity(check.downtimeLimitSec, 's')})`
    : `${CHECK_SUBJECTS[check.id]} (${measured(check)}, limit ${limit(check)})`;

export function reasonForVerdict({ checks, figures, observation }) {
  const observed = lengthOfTime(observation.elapsedMs - observation.unobservedMs);
  if (observation.nothingAnswered) return `There was no internet: one drop lasted the whole ${observed}.`;

  const [failed] = failedChecks(checks);
  if (failed?.measured === null) return `The test got no usable reading of ${CHECK_SUBJECTS[failed.id]}.`;
  if (failed) return FAILURES[failed.id](failed, figures.counts);

  const close = checks.filter((check) => check.close);
  if (close.length > 0) return `Passed, but close to the limit for ${listed(close.map(narrowPass))}.`;
  return `Stayed online for ${observed}, with a typical response of ${quantity(figures.latMedianMs, 'ms')}.`;
}

export function withSwitchFlag(reason, switches) {
  if (switches.length === 0) return reason;
  const [{ from, to }] = switches;
  const tally = switches.length > 1 ? ` (${switches.length} switches in all)` : '';
  return `${reason} The phone switched from ${NETWORK_NAMES[from]} to ${NETWORK_NAMES[to]}${tally}.`;
}
