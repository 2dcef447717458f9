import { mean, min, quantile, sum } from 'd3-array';
import { denoise, isFailure, SIGNAL_UNITS } from './samples.js';

const valueOf = (sample) => sample.value;
const orNull = (figure) => (Number.isFinite(figure) ? denoise(figure) : null);

// d3's quantile is the R-7 method, which is what a spreadsheet's PERCENTILE.INC computes.
const percentile = (samples, share) => orNull(quantile(samples, share, valueOf));

/** The summary's numbers. One that has no samples behind it is null. */
export function computeFigures({ network, scheduled, latencies, speeds, signals, drops, unobservedMs }) {
  const failures = scheduled.filter(isFailure).length;
  return {
    dlMedianMbps: percentile(speeds, 0.5),
    dlMinMbps: orNull(min(speeds, valueOf)),
    dlP10Mbps: percentile(speeds, 0.1),
    latMedianMs: percentile(latencies, 0.5),
    latP95Ms: percentile(latencies, 0.95),
    failRatePct: orNull((failures * 100) / scheduled.length),
    drops: drops.length,
    downtimeSec: sum(drops, (drop) => drop.durationMs) / 1000,
    unobservedSec: unobservedMs / 1000,
    signalAvg: orNull(mean(signals, valueOf)),
    signalMin: orNull(min(signals, valueOf)),
    signalUnit: signals.length > 0 ? SIGNAL_UNITS[network] : 'none',
    counts: {
      requests: scheduled.length,
      failures,
      latencies: latencies.length,
      downloads: speeds.length,
      signals: signals.length,
      cappedSignals: signals.filter((signal) => signal.capped).length,
    },
  };
}
