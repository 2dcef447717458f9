import { replay } from './headlessApp.js';

export default async function replayToJson(scenario) {
  const { run, summary, events, samples } = await replay(scenario);
  return JSON.stringify({ run, summary, events, samples });
}
