import { addressesInFolder } from '../../utils/input/probeAddress.js';
import { createServices } from '../../utils/services.js';
import { createScriptedWorld } from './scriptedWorld.js';
import { openSqlJsDatabase } from './sqlJsDatabase.js';
import { createVirtualClock } from './virtualClock.js';
import { testOf, untilIdle } from './scenarioTest.js';
import { APP_VERSION } from '../project.js';

// From inside a promise job, the next tick comes only after every other such job. A turn of the event loop costs far more.
const settle = () => new Promise((resolve) => process.nextTick(resolve));

function createMemoryStore() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** The app's services in Node, on a scenario's world and an in-memory database. `device` overrides any of them. */
export async function createHeadlessApp(
  scenario,
  { startAt = scenario.startAt ?? Date.now(), utcOffsetMin, database, ...device } = {},
) {
  const clock = createVirtualClock({
    wallStart: new Date(startAt).getTime(),
    utcOffsetMin,
    settle,
  });
  const world = createScriptedWorld(scenario, clock);
  const db = database ?? (await openSqlJsDatabase());
  const services = createServices({
    ...world,
    about: { platform: 'a simulated network', version: APP_VERSION },
    builtInAddresses: addressesInFolder('https://probe.example'),
    newId: () => crypto.randomUUID(),
    keepAwake: () => () => {},
    openDatabase: async () => db,
    keyValueStore: createMemoryStore(),
    ...device,
  });
  const { liveRun, results } = services;

  /** Resolves to { run, finish }, where `finish` plays the rest and resolves to what was stored. */
  async function start() {
    await services.open();
    world.follow(liveRun);
    const run = await liveRun.start(testOf(scenario, services.settings));
    const stored = untilIdle(liveRun);
    async function finish() {
      await clock.advance(Infinity, () => liveRun.store.getState().phase !== 'running');
      await stored;
      return { site: await results.getSite(run.siteId), ...(await results.getRun(run.id)) };
    }
    return { run, finish };
  }

  return { services, clock, db, start };
}

/** Runs a scenario through the real engine. Resolves to { site, run, summary, events, samples }, as stored. */
export async function replay(scenario, options) {
  const { db, start } = await createHeadlessApp(scenario, options);
  const stored = await (await start()).finish();
  if (!options?.database) db.close();
  return stored;
}
