import { createFinisher } from './run/finisher.js';
import { createLiveRun } from './run/liveRun.js';
import { createDatabase } from './storage/database.js';
import { createResults } from './storage/results.js';
import { createSettings } from './storage/settings.js';

/** Builds storage and the engine on the device services that an entry point hands in (docs/architecture.md). */
export function createServices(device) {
  const { clock, newId } = device;
  const listeners = new Set();
  const onChange = () => listeners.forEach((listener) => listener());

  const database = createDatabase(device.openDatabase);
  const results = createResults({ database, clock, newId, onChange });
  const settings = createSettings(device);
  const finisher = createFinisher({ results, clock });
  let opening = null;

  async function open() {
    await Promise.all([database.open(), settings.load()]);
    await finisher.recoverInterrupted();
  }

  return {
    ...device,
    results,
    settings,
    unsavedRuns: finisher.unsaved,
    liveRun: createLiveRun({ ...device, results, finisher }),

    onResultsChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /** Succeeds once only: a second recovery would take a live run for an interrupted one. */
    open: () =>
      (opening ??= open().catch((error) => {
        opening = null;
        throw error;
      })),
  };
}
