import { findEvents } from '../rules/events.js';
import { LIMITS } from '../rules/limits.js';
import { observe } from '../rules/observe.js';
import { isFailure, settledAt } from '../rules/samples.js';
import { timeOutside } from '../rules/spans.js';
import { describeEvent } from '../rules/words/eventDetails.js';
import { dropCause, NETWORK_NAMES } from '../rules/words/phrases.js';
import { lengthOfTime } from '../rules/words/quantities.js';
import { chartSeries, latencyPoint, readingOf } from './charts/series.js';
import { eventLine } from './eventRows.js';
import { stripOf, troubleBands } from './strip.js';

export const NEWEST_EVENTS = 3;

/** What Live test shows of the samples so far. It does not depend on the clock, so a tick redraws none of it. */
export function liveView(run, samples, units) {
  const elapsedMs = samples.length > 0 ? settledAt(samples.at(-1)) + 1 : 0;
  const observation = observe({ network: run.network, samples, elapsedMs });
  const { drops, taken, timeline } = observation;
  const charts = chartSeries({ run, taken, drops, bands: troubleBands(observation) });
  const lastRequest = taken.latency.at(-1);
  const isElsewhere = timeline.elsewhere.at(-1)?.end === Infinity;
  const newestOf = ({ kind, points }) =>
    kind === 'latency' ? lastRequest && latencyPoint(lastRequest) : points.at(-1);
  const openDrop = drops.at(-1)?.open ? drops.at(-1) : null;

  return {
    drops,
    timeline,
    openDrop,
    charts,
    readings: charts.map((chart) => readingOf(isElsewhere ? null : newestOf(chart), chart.unit, units)),
    status: statusOf(openDrop, isElsewhere, lastRequest),
    nothingAnswered: observation.nothingAnswered,
    switchNotice: switchNotice(timeline, run.network),
    newestEvents: findEvents(observation)
      .slice(-NEWEST_EVENTS)
      .reverse()
      .map((event) => briefLine(event, run, units)),
  };
}

/** The parts that grow with the clock: the strip, and the open drop's length and cause. */
export function liveProgress({ drops, timeline, openDrop }, run, elapsedMs) {
  const untilNow = drops.map((drop) => (drop.open ? { ...drop, end: elapsedMs } : drop));
  const offlineSec =
    openDrop && Math.ceil(timeOutside(timeline.unobserved, openDrop.start, elapsedMs) / 1000);
  return {
    strip: stripOf(troubleBands({ drops: untilNow, timeline, elapsedMs }), elapsedMs, run),
    outage: openDrop && {
      title: `Offline for ${lengthOfTime(offlineSec * 1000)}`,
      cause: `${dropCause(openDrop.cause, run.network)}.`,
    },
  };
}

function briefLine(event, run, units) {
  const line = eventLine([describeEvent(event, run.network)], run, units);
  return event.type === 'drop' ? { ...line, detail: `${dropCause(event.cause, run.network)}.` } : line;
}

function statusOf(openDrop, isElsewhere, lastRequest) {
  if (openDrop) return { label: 'Offline', tone: 'no' };
  if (isElsewhere) return { label: 'Paused', tone: 'caution' };
  if (!lastRequest) return { label: 'Starting', tone: 'muted' };
  return isFailure(lastRequest) ? { label: 'No answer', tone: 'caution' } : { label: 'Online', tone: 'yes' };
}

function switchNotice({ switches, fallbacks }, network) {
  if (switches.length === 0) return null;
  const { from, to } = switches.at(-1);
  const tested = NETWORK_NAMES[network];
  if (to === network) return `The phone switched to ${NETWORK_NAMES[from]} and is back on ${tested}.`;
  const consequence =
    fallbacks.at(-1)?.end === Infinity
      ? `This counts as a drop until ${tested} is back.`
      : `Return to ${tested} within ${lengthOfTime(LIMITS.unobserved.maxMs)} to get a verdict.`;
  return `The phone switched to ${NETWORK_NAMES[to]}. ${consequence}`;
}
