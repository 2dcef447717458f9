import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import app from '../../package.json';
import { keepAwake } from '../../utils/device/keepAwake.js';
import { addressesInFolder } from '../../utils/input/probeAddress.js';
import { createServices } from '../../utils/services.js';
import { sampleRuns } from '../sampleSites.js';
import { testOf, untilIdle } from '../simulation/scenarioTest.js';
import { openBrowserDatabase } from './browserDatabase.js';
import { createBrowserOutbox } from './browserOutbox.js';
import { createBrowserPrompts } from './browserPrompts.js';
import { createControls } from './controls.js';
import { createLiveWorld } from './liveWorld.js';
import { createScenarioPlayer } from './scenarioPlayer.js';

/** The app's services for a browser, and the handles that the panel pulls. */
export function createPreview() {
  const controls = createControls();
  const player = createScenarioPlayer(controls, createLiveWorld(controls));
  const core = createServices({
    ...player.device,
    ...createBrowserPrompts(controls),
    about: { version: app.version, platform: 'the browser preview (simulated line)' },
    builtInAddresses: addressesInFolder(`${window.location.origin}/probe`),
    newId: randomUUID,
    keepAwake,
    openDatabase: () => openBrowserDatabase(controls),
    keyValueStore: AsyncStorage,
    outbox: createBrowserOutbox(controls),
  });
  const liveRun = player.wrap(core.liveRun);

  /** Starts the test that `plan` describes: on that scenario, or over real HTTP if `scenario` is null. */
  const start = (plan, scenario = plan, startAt) =>
    liveRun.start(testOf(plan, core.settings), scenario, startAt);

  /** Runs each { scenario, startAt } through the engine at full speed. Resolves to the runs. */
  async function record(plans) {
    const { playSeconds } = controls.getState();
    controls.setState({ playSeconds: 0, holdAtSec: Infinity });
    const runs = [];
    for (const { scenario, startAt } of plans) {
      runs.push(await start(scenario, scenario, startAt));
      await untilIdle(liveRun);
    }
    controls.setState({ playSeconds });
    return runs;
  }

  return {
    controls,
    router,
    start,
    record,
    services: { ...core, liveRun },
    loadSampleSites: () => record(sampleRuns(new Date())),
    async play(scenario) {
      await start(scenario);
      router.navigate('/live');
    },
  };
}
