import { setImmediate } from 'node:timers/promises';
import { addressesInFolder } from '../../utils/input/probeAddress.js';
import { createServices } from '../../utils/services.js';
import { createScriptedWorld } from './scriptedWorld.js';
import { openSqlJsDatabase } from './sqlJsDatabase.js';
import { createVirtualClock } from './virtualClock.js';
import { playScenario } from './playScenario.js';
import { APP_VERSION } from '../project.js';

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
  { startAt = Date.now(), utcOffsetMin, database, ...device } = {},
) {
  const clock = createVirtualClock({
    wallStart: new Date(startAt).getTime(),
    utcOffsetMin,
    settle: setImmediate,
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
  return { services, world, clock, db };
}

/** Runs a scenario through the real engine. Resolves to what was stored: { site, run, summary, events, samples }. */
export async function replay(scenario, options) {
  const { services, world, db } = await createHeadlessApp(scenario, options);
  await services.open();
  const { id, siteId } = await playScenario(scenario, services, world);
  const stored = { site: await services.results.getSite(siteId), ...(await services.results.getRun(id)) };
  if (!options?.database) db.close();
  return stored;
}
