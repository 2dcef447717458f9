import { groups, sum } from 'd3-array';
import { failedChecks } from '../checks.js';
import { LIMITS } from '../limits.js';
import { settledAt } from '../samples.js';
import { capitalised, listed, NETWORK_NAMES, slotWithHours, times } from './phrases.js';
import { lengthOfTime, quantity } from './quantities.js';
import { CHECK_SUBJECTS } from './reasons.js';
import { remediesFor } from './remedies.js';

/** What to do after a completed run, most important first. Findings that share a remedy share a sentence. */
export function adviceForVerdict({ checks, observation, slotsToTest }) {
  const failed = failedChecks(checks);
  const dropsFailed = failed.some(({ id }) => id === 'drops');
  const { switches } = observation.timeline;
  const remedies = remediesFor(observation.network);

  const findings = observation.nothingAnswered
    ? [{ fact: 'every request failed', remedy: 'noInternet' }]
    : [
        ...dropFindings(observation),
        ...checkFindings(failed.length > 0 ? failed : checks.filter(({ close }) => close), dropsFailed),
      ];
  if (switches.length > 0) {
    findings.push({ fact: `the phone changed network ${times(switches.length)}`, remedy: 'oneNetwork' });
  }

  return [
    ...groups(findings, ({ remedy }) => remedy).map(
      ([remedy, some]) => `${capitalised(listed(some.map(({ fact }) => fact)))}. ${remedies[remedy]}`,
    ),
    dropsFailed && remedies.backup,
    slotsToTest.length > 0 &&
      `Run the peak-time tests still missing: ${listed(slotsToTest.map(slotWithHours))}.`,
  ].filter(Boolean);
}

function dropFindings({ drops, downloads, network }) {
  const name = NETWORK_NAMES[network];
  const byCause = {
    upstream: (tally) => ({
      fact: `${name} stayed connected but the internet stopped ${tally}`,
      remedy: 'upstream',
    }),
    link_lost: (tally) => ({ fact: `${name} itself cut out ${tally}`, remedy: 'link' }),
    weak_signal: (tally) => ({ fact: `${name} cut out ${tally} on a weak signal`, remedy: 'signal' }),
    redirected: (tally) => ({ fact: `requests were redirected ${tally}`, remedy: 'signIn' }),
    fallback: (tally) => ({ fact: `Wi-Fi gave way to mobile data ${tally}`, remedy: 'link' }),
  };
  const findings = groups(drops, (drop) => drop.cause)
    .map(([cause, some]) => ({ cause, count: some.length, ms: sum(some, (drop) => drop.durationMs) }))
    .sort((a, b) => b.ms - a.ms)
    .map(({ cause, count, ms }) => byCause[cause](`${times(count)} (${lengthOfTime(ms)})`));

  const gotThrough = drops.some((drop) => downloads.some((one) => one.ok && isWellInside(one, drop)));
  return gotThrough
    ? [...findings, { fact: 'a download got through during a drop', remedy: 'doubtServer' }]
    : findings;
}

const EDGE_DOUBT_MS = LIMITS.latency.everyMs / 2;
const isWellInside = (sample, { start, end }) =>
  sample.t > start + EDGE_DOUBT_MS && settledAt(sample) < end - EDGE_DOUBT_MS;

// Weak signal comes first, since it causes the others.
const CHECK_FINDINGS = {
  signal: { say: (value) => `the signal averaged ${value}`, remedy: 'signal' },
  failRate: { say: (value) => `${value} of requests failed`, remedy: 'loss' },
  latP95: { say: (value) => `the slowest responses took ${value}`, remedy: 'congestion' },
  latMedian: { say: (value) => `typical latency was ${value}`, remedy: 'congestion' },
  speed: { say: (value) => `the slowest downloads ran at ${value}`, remedy: 'congestion' },
};

const checkFindings = (checks, dropsFailed) =>
  Object.entries(CHECK_FINDINGS).flatMap(([id, { say, remedy }]) => {
    const check = checks.find((one) => one.id === id);
    if (!check) return [];
    if (check.measured === null)
      return { fact: `${CHECK_SUBJECTS[id]} could not be measured`, remedy: 'retest' };
    return {
      fact: say(quantity(check.measured, check.unit)) + (check.close ? ' (close to the limit)' : ''),
      remedy: id === 'failRate' && dropsFailed ? 'dropsFirst' : remedy,
    };
  });
