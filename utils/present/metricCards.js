import { counted } from '../rules/words/phrases.js';
import { lengthOfTime } from '../rules/words/quantities.js';
import { showValue } from './units.js';

const plain = (label, text) => ({ label, number: text, unit: '', text });

/** The summary as cards, each { kind, title, figures, basis }. The first figure is the card's headline. */
export function metricCards(summary, elapsedMs, units) {
  const { counts, signalUnit } = summary;
  const figure = (label, value, unit, atLeast) => ({ label, ...showValue(value, unit, units, { atLeast }) });
  const observed = `in ${lengthOfTime(elapsedMs - summary.unobservedSec * 1000)} observed`;

  return [
    {
      kind: 'download',
      title: 'Download',
      figures: [
        figure('Median', summary.dlMedianMbps, 'Mbps'),
        figure('10th percentile', summary.dlP10Mbps, 'Mbps'),
        figure('Minimum', summary.dlMinMbps, 'Mbps'),
      ],
      basis: `of ${counted(counts.downloads, 'download')}`,
    },
    {
      kind: 'latency',
      title: 'Latency',
      figures: [
        figure('Median', summary.latMedianMs, 'ms'),
        figure('95th percentile', summary.latP95Ms, 'ms'),
      ],
      basis: `of ${counted(counts.latencies, 'reading')}`,
    },
    {
      kind: 'signal',
      title: 'Signal',
      figures: [
        figure('Average', summary.signalAvg, signalUnit, counts.cappedSignals > 0),
        figure('Minimum', summary.signalMin, signalUnit, counts.cappedSignals === counts.signals),
      ],
      basis: signalUnit === 'none' ? 'not available' : `of ${counted(counts.signals, 'reading')}`,
    },
    {
      title: 'Failure rate',
      figures: [figure(`${counts.failures} failed`, summary.failRatePct, '%')],
      basis: `of ${counted(counts.requests, 'request')}`,
    },
    { title: 'Drops', figures: [plain('Counted', String(summary.drops))], basis: observed },
    {
      title: 'Total downtime',
      figures: [plain('Offline', lengthOfTime(summary.downtimeSec * 1000))],
      basis: observed,
    },
  ];
}
