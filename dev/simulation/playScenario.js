/** Starts the test that a scenario describes, as New test would. */
export const startScenario = (scenario, { liveRun, settings }) =>
  liveRun.start({
    siteName: scenario.site?.name ?? scenario.name ?? 'Scenario',
    note: scenario.site?.note ?? null,
    durationSec: scenario.durationSec,
    addresses: settings.store.getState(),
    signalAccess: 'granted',
  });

/** Runs a scenario to its end as fast as the engine goes. Resolves to the run as it started. */
export async function playScenario(scenario, services, world) {
  world.follow(services.liveRun);
  const run = await startScenario(scenario, services);
  const { store } = services.liveRun;
  const stored = new Promise((resolve) => store.subscribe(({ phase }) => phase === 'idle' && resolve()));
  await world.clock.advance(Infinity, () => store.getState().phase !== 'running');
  await stored;
  return run;
}
