import { sortOutSamples } from '../rules/observe.js';
import { capitalised, networkLabel } from '../rules/words/phrases.js';
import { chartSeries } from './charts/series.js';
import { checkRows } from './checkRows.js';
import { reportFileName } from './fileName.js';
import { NOT_COVERED } from './method.js';
import { metricCards } from './metricCards.js';
import { describeDuration, dotted, outcomeOf, peakRows } from './runLabels.js';
import { stripOf, troubleBands } from './strip.js';
import { elapsedOf, runPeriod } from './times.js';
import { inUnits } from './units.js';

/** A stored run, ready to show. Result, the PDF and the text summary all read this, so they cannot disagree. */
export function reportModel({ site, run, summary, events, samples }, units) {
  const elapsedMs = elapsedOf(run);
  const { timeline, taken } = sortOutSamples(samples, run.network);
  const drops = events
    .filter(({ type }) => type === 'drop')
    .map((one) => ({ ...one, start: one.t, end: one.endT }));
  const bands = troubleBands({ drops, timeline, elapsedMs });
  const slot = run.timeSlot === 'other' ? 'Off-peak' : capitalised(run.timeSlot);

  return {
    run,
    units,
    events,
    drops,
    siteName: site.name,
    notes: [
      { label: 'Site note', text: site.note },
      { label: 'Note on this test', text: run.note },
    ].filter(({ text }) => text),
    period: runPeriod(run),
    setting: dotted(slot, networkLabel(run.network), `${describeDuration(run.durationSec).name} test`),
    outcome: outcomeOf(run),
    reason: inUnits(run.verdictReason, units),
    caveat: run.verdict === 'yes' ? NOT_COVERED : null,
    advice: summary.advice.map((sentence) => inUnits(sentence, units)),
    checks: checkRows(summary, units),
    metrics: metricCards(summary, elapsedMs, units),
    strip: stripOf(bands, elapsedMs, run),
    charts: chartSeries({ run, taken, drops, bands }),
    peaks: peakRows(site.runs),
    fileName: reportFileName(site.name, run),
  };
}
