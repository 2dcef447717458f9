import { availableParallelism } from 'node:os';
import { Tinypool } from 'tinypool';
import { readScenario } from '../simulation/scenarioFile.js';
import { runWithPaths } from './cli.js';

// Starting a thread costs about as much as replaying this many scenarios.
const SCENARIOS_PER_THREAD = 8;

await runWithPaths(async (files) => {
  if (files.length === 0) throw new Error('Usage: npm run -s replay -- SCENARIO.json...');
  const scenarios = files.map(readScenario);
  const pool = new Tinypool({
    filename: new URL('../simulation/replayWorker.js', import.meta.url).href,
    maxThreads: Math.min(availableParallelism(), Math.ceil(files.length / SCENARIOS_PER_THREAD)),
  });
  for (const line of scenarios.map((scenario) => pool.run(scenario))) console.log(await line);
  await pool.destroy();
});
