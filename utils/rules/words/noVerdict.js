import { LIMITS } from '../limits.js';
import { isServerError } from '../samples.js';
import { ADDRESS_NAMES, counted, NETWORK_NAMES, serverBehaviour } from './phrases.js';
import { lengthOfTime } from './quantities.js';

const SERVER_NAMES = { latency: 'Latency server', download: 'Speed test server' };

const progress = (run, { elapsedMs }) =>
  `${lengthOfTime(elapsedMs)} of ${lengthOfTime(run.durationSec * 1000)}`;

function unobserved(run, { timeline, unobservedMs }) {
  const name = NETWORK_NAMES[run.network];
  const causes = [
    timeline.pauses.length > 0 && {
      what: 'the app was away',
      remedy: 'Test again, and keep Tillworthy on screen until the countdown ends.',
    },
    timeline.detours.length > 0 && {
      what: `the phone was off ${name}`,
      remedy: `Keep the phone on one network: turn off every connection but ${name}, then test again.`,
    },
  ].filter(Boolean);
  const why = causes.map(({ what }) => what).join(' or ');
  return {
    reason: `${lengthOfTime(unobservedMs)} went unobserved while ${why}. The limit is ${lengthOfTime(LIMITS.unobserved.maxMs)}.`,
    advice: causes.map(({ remedy }) => remedy),
  };
}

// Only an answer from the server itself clears the site for certain.
function whoIsAtFault(evidence) {
  if (isServerError(evidence)) return 'The fault lies with the test server, not with this site.';
  return `Either the test server is down, or this network ${evidence.cause === 'timeout' ? 'blocks it or is very slow' : 'blocks it'}.`;
}

const EXPLANATIONS = {
  unobserved,
  server: (run, { serverFault: { server, evidence } }) => ({
    reason: `${SERVER_NAMES[server]} unreachable: it ${serverBehaviour(evidence)}.`,
    advice: [
      `${whoIsAtFault(evidence)} Check the ${ADDRESS_NAMES[server]} in Settings, under Advanced, then test again.`,
    ],
  }),
  stopped: (run, observation) => ({
    reason: `The test was stopped after ${progress(run, observation)}.`,
    advice: ['Test again and let the countdown finish to get a verdict.'],
  }),
  interrupted: (run, observation) => ({
    reason: `The app closed after ${progress(run, observation)}. What it had measured is kept.`,
    advice: ['Test again with the phone charged, and keep Tillworthy open until the countdown ends.'],
  }),
};

/** { reason, advice } for a run that gets no verdict. */
export function explainNoVerdict(obstacle, run, observation) {
  const { reason, advice } = EXPLANATIONS[obstacle](run, observation);
  const { length: drops } = observation.drops;
  const warning = `The test had already seen ${counted(drops, 'drop')}, so do not count on this connection yet.`;
  return { reason, advice: drops > 0 ? [...advice, warning] : advice };
}
