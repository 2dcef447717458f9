// A sample is { t, kind, value, ok }, with t in ms from the run's start, and by kind:
//   latency   value ms; tookMs; cause and status when not ok; watch; loaded
//   download  value Mbps, or null when none of the file came; tookMs; cause and status when not ok
//   signal    value dBm or bars; capped when the phone could only say "this or better"
//   link      ok when connected; network. One at the start and one per change.
//   presence  ok when observing resumes; cause (away, frozen) when it stops
// A request's cause is one of timeout, unreachable, redirected, status, wrong_body.
import { LIMITS } from './limits.js';

export const SIGNAL_UNITS = { wifi: 'dBm', cellular: 'bars' };

export const settledAt = (sample) => sample.t + (sample.tookMs ?? 0);

/** The server that was asked replied with something useless, which still proves the line. */
export const isServerError = (sample) => sample.cause === 'status' || sample.cause === 'wrong_body';

export const isAnswered = (request) => request.ok || isServerError(request);

export const isFailure = (request) => !isAnswered(request) && !request.loaded;

export const isWeakSignal = (value, network) =>
  network === 'wifi' ? value < LIMITS.event.weakBelowDbm : value <= LIMITS.event.weakAtBars;

export const megabitsPerSecond = (bytes, seconds) => (bytes * 8) / seconds / 1_000_000;

export const roundTo = (value, digits) => Math.round(value * 10 ** digits) / 10 ** digits;

/** Removes binary noise, so that a line exactly on a limit is never failed by its 15th digit. */
export const denoise = (value) => roundTo(value, 6);
