import { LIMITS } from '../rules/limits.js';
import { peakResults, soonestSlot, untestedSlots } from '../rules/timeSlots.js';
import { capitalised, networkLabel, slotHours, slotWithHours } from '../rules/words/phrases.js';
import { elapsedOf, minutesAndSeconds } from './times.js';

const NO_VERDICT = { tone: 'caution', word: 'No verdict' };
const OUTCOMES = {
  yes: { tone: 'yes', badge: 'Yes', word: 'YES', headline: 'Ready for a card terminal' },
  no: { tone: 'no', badge: 'No', word: 'NO', headline: 'Not ready for a card terminal' },
  incomplete: { ...NO_VERDICT, badge: 'Incomplete', headline: 'The test is incomplete' },
  failed: { ...NO_VERDICT, badge: 'No verdict', headline: 'The test server gave no usable answer' },
  running: { tone: 'muted', badge: 'Not saved yet' },
};

export const outcomeOf = (run) => OUTCOMES[run.verdict ?? run.state];

export const dotted = (...parts) => parts.join(' · ');

/** { name, minutes, megabytes } of a test length. */
export const describeDuration = (durationSec) => ({
  name: durationSec === LIMITS.duration.quickSec ? 'Quick' : 'Thorough',
  minutes: durationSec / 60,
  megabytes: (((durationSec * 1000) / LIMITS.download.everyMs) * LIMITS.download.fileBytes) / 1e6,
});

/** "Wi-Fi · 30 min", or how far a shortened run got. */
export function networkAndLength(run) {
  const planned = `${describeDuration(run.durationSec).minutes} min`;
  const wasCutShort = run.endedAt !== null && elapsedOf(run) < run.durationSec * 1000;
  return dotted(
    networkLabel(run.network),
    wasCutShort ? `${minutesAndSeconds(elapsedOf(run))} of ${planned}` : planned,
  );
}

/** The peak-time checklist of a site's runs. */
export const peakRows = (runs) =>
  peakResults(runs).map(({ slot, run }) => ({
    slot,
    run,
    name: capitalised(slot),
    hours: slotHours(slot),
    tone: run ? outcomeOf(run).tone : 'muted',
    result: run ? outcomeOf(run).badge : 'Not tested',
  }));

/** The next peak time worth testing: one that is missing, or else one that got a NO. */
export function peakSuggestion(runs, today) {
  const untested = soonestSlot(untestedSlots(runs), today);
  if (untested) return `Test next: ${slotWithHours(untested)}.`;
  const failing = peakResults(runs).filter(({ run }) => run.verdict === 'no');
  const toRepeat = soonestSlot(
    failing.map(({ slot }) => slot),
    today,
  );
  return toRepeat ? `After a fix, test again: ${slotWithHours(toRepeat)}.` : 'All three peak times passed.';
}
