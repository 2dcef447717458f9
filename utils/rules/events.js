import { min } from 'd3-array';
import { overlapsDrop } from './drops.js';
import { LIMITS } from './limits.js';
import { isFailure, isServerError, isWeakSignal } from './samples.js';

/**
 * The events of an observation, in time order, each { t, type } and, as its type needs, durationMs, endT,
 * value, cause, and the `source` that it came from. words/eventDetails.js puts them into sentences.
 */
export function findEvents(observation) {
  return [
    ...timelineEvents(observation),
    ...observation.drops.flatMap(dropEvents),
    ...latencyEvents(observation),
    ...downloadEvents(observation),
    ...weakSignalEvents(observation),
  ].sort((a, b) => a.t - b.t);
}

export const withEventIds = (runId, events) =>
  events.map((event, seq) => ({ id: `${runId}:${seq}`, runId, ...event }));

const fromSample = (type) => (source) => ({
  t: source.t,
  type,
  value: source.value,
  cause: source.cause,
  source,
});

function timelineEvents({ timeline, elapsedMs }) {
  return [
    ...timeline.switches.map((source) => ({ t: source.t, type: 'network_switch', source })),
    ...timeline.pauses.map(({ start, end, cause }) => ({
      t: start,
      type: 'paused',
      durationMs: Math.min(end, elapsedMs) - start,
      cause,
    })),
  ];
}

function dropEvents(source) {
  const { start, end, durationMs, cause, open } = source;
  const drop = { t: start, type: 'drop', endT: end, durationMs, cause, source };
  return open ? [drop] : [drop, { t: end, type: 'restore', source }];
}

function latencyEvents({ requests, scheduled, latencies, drops }) {
  const lost = requests.filter((request) => isFailure(request) && !overlapsDrop({ t: request.t }, drops));
  return [
    ...lost.map(fromSample('timeout')),
    ...scheduled.filter(isServerError).map(fromSample('server_error')),
    ...latencies.filter(({ value }) => value > LIMITS.event.highLatencyMs).map(fromSample('high_latency')),
  ];
}

function downloadEvents({ downloads, speeds, badTries, drops }) {
  const slow = speeds.filter(({ value }) => value < LIMITS.event.slowMbps);
  const isLogged = (download) => slow.includes(download) || badTries.includes(download);
  const broken = downloads.filter((one) => !one.ok && !isLogged(one) && !overlapsDrop(one, drops));
  return [
    ...slow.map(fromSample('slow_speed')),
    ...badTries.map(fromSample('server_error')),
    ...broken.map(fromSample('timeout')),
  ];
}

// Only a good reading ends a spell, and only the time that was read counts towards its length.
function weakSignalEvents({ signals, network, elapsedMs }) {
  const spells = [];
  let wasWeak = false;
  for (const signal of signals) {
    const isWeak = isWeakSignal(signal.value, network);
    if (isWeak && !wasWeak) spells.push([]);
    if (isWeak) spells.at(-1).push(signal);
    wasWeak = isWeak;
  }
  return spells.map((readings) => ({
    t: readings[0].t,
    type: 'weak_signal',
    value: min(readings, (reading) => reading.value),
    durationMs: Math.min(readings.length * LIMITS.link.everyMs, elapsedMs - readings[0].t),
  }));
}
