import { LIMITS } from './limits.js';
import { isFailure, settledAt } from './samples.js';
import { timeOutside } from './spans.js';
import { touchesAnotherNetwork } from './timeline.js';

const { suspectAfterMs, watchEveryMs } = LIMITS.latency;

/** Each time that the phone said the network under test was gone: { t, until, fallback }, in order. */
export function linkReports(timeline, requests) {
  const failures = requests.filter(isFailure);
  const losses = timeline.linkLosses
    .filter(({ start }) => !touchesAnotherNetwork(timeline, start, start))
    .map(({ start, end }) => {
      // A report can come a moment before traffic stops, and one last success does not make it false.
      const failure = failures.find(({ t }) => t >= start && t < Math.min(end, start + watchEveryMs + 1));
      return { t: failure?.t ?? start, until: end, fallback: false };
    });
  const fallbacks = timeline.fallbacks.map(({ start, end }) => ({ t: start, until: end, fallback: true }));
  return [...losses, ...fallbacks].sort((a, b) => a.t - b.t);
}

/** Phones report "disconnected" falsely. `after` is the next success, and `failures` came before it. */
export function isBorneOut(report, { failures, after }, timeline, elapsedMs) {
  if (report.fallback || failures.some(({ t }) => t >= report.t)) return true;
  if (after && (after.loaded ? after.t : settledAt(after)) < report.until) return false;
  // With no evidence either way, it stands if a request had fair time to disprove it.
  return timeOutside(timeline.unobserved, report.t, Math.min(report.until, elapsedMs)) > suspectAfterMs;
}
