// A download's trace is { startedAt, movedAt: [time of each report of new bytes], endedAt }.
import { LIMITS } from './limits.js';

const { reportLagMs, stalledAfterMs } = LIMITS.download;

/** Whether an answered request shared the line with the test's own download. */
export const sharedLineWith = (trace, sentAt) =>
  (trace.endedAt ?? Infinity) > sentAt && trace.movedAt.some((at) => at > sentAt - stalledAfterMs);

/**
 * Whether the download explains an unanswered request: bytes flowed without a stall across the moment
 * it was sent. Bytes from just before an outage, or from after it, explain nothing.
 */
export function wasQueuedBehind(trace, sentAt) {
  const marks = [trace.startedAt, ...trace.movedAt];
  const before = marks.findLastIndex((at) => at <= sentAt);
  const surelyAfter = marks.findIndex((at) => at > sentAt + reportLagMs);
  const after = surelyAfter < 0 && trace.endedAt !== null ? marks.length - 1 : surelyAfter;
  if (before < 0 || after <= before) return false;
  return marks.slice(before, after).every((at, i) => marks[before + i + 1] - at <= stalledAfterMs);
}
