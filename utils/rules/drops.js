import { LIMITS } from './limits.js';
import { isBorneOut, linkReports } from './linkReports.js';
import { isAnswered, isFailure, isWeakSignal, settledAt } from './samples.js';
import { spanAround, timeOutside } from './spans.js';

/**
 * The run's drops, in order, each { start, end, durationMs, open, cause }. The cause is link_lost,
 * weak_signal, upstream, redirected or fallback. durationMs leaves out unobserved time.
 */
export function findDrops({ requests, signals, timeline, network, elapsedMs }) {
  return troubleBetweenSuccesses(requests, linkReports(timeline, requests))
    .map((trouble) => ({
      ...trouble,
      reports: trouble.reports.filter((report) => isBorneOut(report, trouble, timeline, elapsedMs)),
    }))
    .filter(({ failures, reports }) => reports.length > 0 || failures.length >= LIMITS.drop.failuresInARow)
    .map((trouble) => {
      const start = startOf(trouble, timeline.unobserved);
      const end = trouble.after ? endOf(trouble, timeline.unobserved) : elapsedMs;
      return {
        start,
        end,
        durationMs: timeOutside(timeline.unobserved, start, end),
        open: !trouble.after,
        cause: causeOf(trouble, signals, network),
      };
    })
    .filter((drop) => drop.durationMs > 0);
}

// All that goes wrong between two successes is one outage, however it was seen.
function troubleBetweenSuccesses(requests, allReports) {
  const found = [];
  const waiting = [...allReports];
  let before;
  let failures = [];
  const closeAt = (after) => {
    const reports = [];
    while (waiting.length > 0 && waiting[0].t <= (after?.t ?? Infinity)) reports.push(waiting.shift());
    if (failures.length > 0 || reports.length > 0) {
      found.push({ before, after, failures, reports });
      failures = [];
    }
    before = after;
  };
  requests.forEach((request, i) => {
    if (isFailure(request)) failures.push(request);
    else if (failures.length < LIMITS.drop.failuresInARow || !failsAgainUnanswered(requests, i))
      closeAt(request);
  });
  closeAt(undefined);
  return found;
}

// A request lost behind a moving download shows that the line is back, unless failures resume before any answer.
function failsAgainUnanswered(requests, from) {
  const next = requests.slice(from).find((request) => isAnswered(request) || isFailure(request));
  return Boolean(next) && isFailure(next);
}

// An edge that falls in unobserved time moves to the side of it where the drop was seen.
function midway(from, to, unobserved, side) {
  const t = Math.round((from + to) / 2);
  return spanAround(unobserved, t)?.[side] ?? t;
}

function startOf({ before, failures: [failure], reports: [report] }, unobserved) {
  const firstFailureAt = failure?.t ?? Infinity;
  if (report && firstFailureAt >= report.t - LIMITS.drop.inFlightMs)
    return Math.min(report.t, firstFailureAt);
  return before ? midway(before.t, firstFailureAt, unobserved, 'end') : 0;
}

const endOf = ({ after, failures, reports }, unobserved) =>
  reports.length > 0 ? after.t : midway(failures.at(-1).t, after.t, unobserved, 'start');

function causeOf({ failures, reports }, signals, network) {
  if (reports.some((report) => report.fallback)) return 'fallback';
  if (reports.length > 0) return wasWeakBefore(reports[0].t, signals, network) ? 'weak_signal' : 'link_lost';
  return failures.some((failure) => failure.cause === 'redirected') ? 'redirected' : 'upstream';
}

function wasWeakBefore(t, signals, network) {
  const last = signals.findLast((signal) => signal.t <= t);
  return Boolean(last) && t - last.t <= LIMITS.drop.weakSignalWithinMs && isWeakSignal(last.value, network);
}

export const overlapsDrop = (sample, drops) =>
  drops.some((drop) => sample.t <= drop.end && settledAt(sample) >= drop.start);
