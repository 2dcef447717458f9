import { replay } from '../simulation/headlessApp.js';
import { readScenario } from '../simulation/scenarioFile.js';
import { runWithPaths } from './cli.js';

await runWithPaths(async (files) => {
  if (files.length === 0) throw new Error('Usage: npm run -s replay -- SCENARIO.json...');
  for (const scenario of files.map(readScenario)) {
    const { run, summary, events, samples } = await replay(scenario);
    console.log(JSON.stringify({ run, summary, events, samples }));
  }
});
