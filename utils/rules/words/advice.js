import { groups, sum } from 'd3-array';
import { failedChecks } from '../checks.js';
import { settledAt } from '../samples.js';
import { capitalised, listed, networkLabel, slotHours, times } from './phrases.js';
import { lengthOfTime, quantity } from './quantities.js';
import { CHECK_SUBJECTS } from './reasons.js';
import { remediesFor } from './remedies.js';

/** What to do after a completed run, most important first. */
export function adviceForVerdict({ checks, figures, observation, slotsToTest }) {
  const remedies = remediesFor(observation.network);
  const failed = failedChecks(checks);
  const forChecks = (some) => checkAdvice(some, figures, remedies);
  return [
    ...dropAdvice(observation, remedies),
    ...forChecks(failed),
    ...missingReadingAdvice(failed, observation),
    ...switchAdvice(observation.timeline.switches),
    ...(failed.some(({ id }) => id === 'drops') ? [remedies.backup] : []),
    ...(failed.length === 0 ? forChecks(checks.filter(({ close }) => close)) : []),
    ...peakAdvice(slotsToTest),
  ];
}

function dropAdvice({ drops, downloads, network, nothingAnswered }, remedies) {
  if (nothingAnswered) return [remedies.noInternet];

  const name = networkLabel(network);
  const byCause = {
    upstream: (tally) => `${name} stayed connected but the internet stopped ${tally}. ${remedies.upstream}`,
    link_lost: (tally) => `${name} itself cut out ${tally}. ${remedies.link}`,
    weak_signal: (tally) => `${name} cut out ${tally} after its signal turned weak. ${remedies.signal}`,
    redirected: (tally) => `Requests were redirected ${tally}. ${remedies.signIn}`,
    fallback: (tally) => `Wi-Fi gave way to mobile data ${tally}. ${remedies.link}`,
  };
  const advice = groups(drops, (drop) => drop.cause)
    .map(([cause, some]) => ({ cause, count: some.length, ms: sum(some, (drop) => drop.durationMs) }))
    .sort((a, b) => b.ms - a.ms)
    .map(({ cause, count, ms }) => byCause[cause](`${times(count)} (${lengthOfTime(ms)})`));

  const gotThrough = (drop) => downloads.some((one) => one.ok && isWellInside(one, drop));
  if (drops.some(gotThrough)) {
    advice.push(
      'A download got through during a drop, so the test server may share the blame. Test again first.',
    );
  }
  return advice;
}

// A drop's edges are estimates, good to a few seconds.
const EDGE_DOUBT_MS = 3000;
const isWellInside = (sample, { start, end }) =>
  sample.t > start + EDGE_DOUBT_MS && settledAt(sample) < end - EDGE_DOUBT_MS;

// Weak signal comes first, since it causes the others.
function checkAdvice(checks, figures, remedies) {
  const findings = {
    signal: (value) => `signal averaged ${value}`,
    failRate: (value) => `${value} of requests failed`,
    latMedian: (value) => `a typical response took ${value}`,
    latP95: (value) => `the slowest responses took ${value}`,
    speed: (value) => `the slowest downloads ran at ${value}`,
  };
  const explainedByDrops = checks.some(({ id, status }) => id === 'drops' && status === 'fail');
  return [
    [['signal'], remedies.signal],
    [['failRate'], explainedByDrops ? 'Fix the drops first, then test again.' : remedies.loss],
    [['latP95', 'latMedian', 'speed'], remedies.congestion],
  ].flatMap(([ids, remedy]) => {
    const found = checks.filter(({ id, measured }) => ids.includes(id) && measured !== null);
    if (found.length === 0) return [];
    const facts = listed(found.map(({ id, measured, unit }) => findings[id](quantity(measured, unit))));
    return [`${capitalised(facts)}${found[0].close ? ', which leaves little to spare' : ''}. ${remedy}`];
  });
}

function missingReadingAdvice(failed, { nothingAnswered }) {
  const missing = failed.filter(({ measured }) => measured === null).map(({ id }) => CHECK_SUBJECTS[id]);
  if (missing.length === 0 || nothingAnswered) return [];
  return [`There was no usable reading of ${listed(missing)}. Test again with the app open throughout.`];
}

const switchAdvice = (switches) =>
  switches.length === 0
    ? []
    : [
        `The phone changed network ${times(switches.length)}. Fix the terminal to one network, so that it cannot change in mid-payment.`,
      ];

function peakAdvice(slots) {
  if (slots.length === 0) return [];
  return [
    `Run the peak-time tests still missing: ${listed(slots.map((slot) => `${slot} (${slotHours(slot)})`))}.`,
  ];
}
