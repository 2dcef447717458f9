import { extent, least } from 'd3-array';
import { LIMITS } from '../../rules/limits.js';
import { countsAsSpeed } from '../../rules/observe.js';
import { isFailure, SIGNAL_UNITS } from '../../rules/samples.js';
import { DASH } from '../../rules/words/quantities.js';
import { showValue } from '../units.js';

const noSignalNotice = ({ signalAccess }) =>
  `Not available ${signalAccess === 'denied' ? 'without location permission' : 'on this device'}`;

const hasValue = (point) => point.value !== null;

export function latencyPoint(request) {
  const { t, value, loaded } = request;
  if (!loaded) return { t, value, failed: isFailure(request) };
  return { t, value: value ?? LIMITS.latency.deadlineMs, loaded, atLeast: value === null };
}

/**
 * The data of the three charts, each { kind, title, unit, bound, limit, durationMs, points, bands, notice }.
 * A point is { t, value, failed?, loaded?, atLeast? }, and a null value breaks the line.
 */
export function chartSeries({ run, taken, drops, bands }) {
  const breaks = bands.map(({ start }) => ({ t: start, value: null }));
  const chart = (kind, title, unit, bound, limit, points) => ({
    kind,
    title,
    unit,
    bound,
    limit,
    bands,
    durationMs: run.durationSec * 1000,
    points: [...points, ...breaks].sort((a, b) => a.t - b.t),
  });

  const signals = taken.signal.map(({ t, value, capped }) => ({ t, value, atLeast: capped }));
  const speeds = taken.download.map((one) => ({
    t: one.t,
    value: countsAsSpeed(one, drops) ? one.value : null,
  }));
  const latencies = taken.latency.filter((one) => !one.watch || isFailure(one)).map(latencyPoint);

  const { signal, dlP10Mbps, latMedianMs } = LIMITS.verdict;
  const signalUnit = SIGNAL_UNITS[run.network] ?? 'dBm';
  const isUnreadable = run.signalAccess !== 'granted' || (signals.length > 0 && !signals.some(hasValue));
  return [
    {
      ...chart('signal', 'Signal', signalUnit, 'min', signal[signalUnit], signals),
      notice: isUnreadable ? noSignalNotice(run) : null,
    },
    chart('download', 'Download', 'Mbps', 'min', dlP10Mbps, speeds),
    chart('latency', 'Latency', 'ms', 'max', latMedianMs, latencies),
  ];
}

/** What to show for a point: { number, unit, remark? }. */
export function readingOf(point, unit, units) {
  if (point?.failed) return { number: DASH, unit: '', remark: 'no answer' };
  const shown = showValue(point?.value ?? null, unit, units, { atLeast: point?.atLeast });
  return { ...shown, remark: point?.loaded ? 'during download' : undefined };
}

/** The reading nearest to a moment, with its own `t`. */
export function readingAt({ points, bands, unit }, t, units) {
  const band = bands.findLast(({ start, end }) => start <= t && t <= end);
  if (band) return { t, number: DASH, unit: '', remark: band.role === 'drop' ? 'offline' : 'not observed' };
  const readings = points.filter((point) => hasValue(point) || point.failed);
  const nearest = least(readings, (point) => Math.abs(point.t - t));
  return { t: nearest?.t ?? t, ...readingOf(nearest, unit, units) };
}

export function spokenSummary({ title, unit, bound, limit, points }, units) {
  const say = (value) => showValue(value, unit, units).text;
  const [low, high] = extent(points, (point) => point.value);
  const range = low === undefined ? 'No readings' : `From ${say(low)} to ${say(high)}`;
  return `${title} chart. ${range}. The ${bound === 'min' ? 'minimum' : 'limit'} is ${say(limit)}.`;
}
