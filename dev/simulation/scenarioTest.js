/** What New test would hand to the live run for a scenario. */
export const testOf = (scenario, settings) => ({
  siteName: scenario.site?.name ?? scenario.name ?? 'Scenario',
  note: scenario.site?.note ?? null,
  durationSec: scenario.durationSec,
  addresses: settings.store.getState(),
  signalAccess: 'granted',
});

/** Resolves when the run under way has been stored. */
export const untilIdle = ({ store }) =>
  new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (store.getState().phase !== 'idle') return;
      unsubscribe();
      resolve();
    });
  });
