import { createStore } from 'zustand/vanilla';
import { conclude } from '../rules/conclude.js';
import { LIMITS } from '../rules/limits.js';
import { settledAt } from '../rules/samples.js';

/**
 * The one way that a run ends, live or at launch. A result that cannot be written yet waits in `unsaved`, by run id,
 * where screens can read it, and is retried until it is stored.
 */
export function createFinisher({ results, clock }) {
  const unsaved = createStore(() => ({}));

  function finish({ saveWith, ...measured }) {
    const outcome = conclude(measured);
    const { id } = outcome.run;

    async function save() {
      try {
        await saveWith((lastSamples) => results.finishRun(outcome, lastSamples));
        unsaved.setState(({ [id]: saved, ...others }) => others, true);
      } catch {
        if (!unsaved.getState()[id]) unsaved.setState({ [id]: { ...outcome, samples: measured.samples } });
        clock.setTimer(save, LIMITS.save.everyMs);
      }
    }
    return save();
  }

  /** Closes the runs that were under way when the app last died. */
  async function recoverInterrupted() {
    for (const { run, samples } of await results.listRunning()) {
      const lastSeenAt = samples.reduce((latest, sample) => Math.max(latest, settledAt(sample)), 0);
      const elapsedMs = Math.min(lastSeenAt, run.durationSec * 1000);
      await finish({ run, samples, elapsedMs, ending: 'interrupted', saveWith: (write) => write([]) });
    }
  }

  return { unsaved, finish, recoverInterrupted };
}
