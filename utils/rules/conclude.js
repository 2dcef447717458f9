import { failedChecks, runChecks } from './checks.js';
import { findEvents, withEventIds } from './events.js';
import { computeFigures } from './figures.js';
import { observe } from './observe.js';
import { untestedSlots } from './timeSlots.js';
import { adviceForVerdict } from './words/advice.js';
import { describeEvent } from './words/eventDetails.js';
import { explainNoVerdict } from './words/noVerdict.js';
import { reasonForVerdict, withSwitchFlag } from './words/reasons.js';

/**
 * Turns a run's samples into what is stored for good: { run, summary, events }.
 * `ending` is measured (the rules decide), stopped or interrupted. `siteRuns` are the site's other runs.
 */
export function conclude({ run, samples, elapsedMs, ending, siteRuns = [] }) {
  const observation = observe({ network: run.network, samples, elapsedMs });
  const figures = computeFigures(observation);
  const events = findEvents(observation).map((event) => describeEvent(event, run.network));
  const obstacle = obstacleToVerdict(observation, ending);
  const { state, verdict, checks, reason, advice } = obstacle
    ? withoutVerdict(obstacle, run, observation)
    : withVerdict(figures, run, observation, siteRuns);

  return {
    run: {
      ...run,
      state,
      verdict,
      verdictReason: withSwitchFlag(reason, observation.timeline.switches),
      endedAt: new Date(Date.parse(run.startedAt) + elapsedMs).toISOString(),
    },
    summary: { runId: run.id, ...figures, checks, advice },
    events: withEventIds(run.id, events),
  };
}

function obstacleToVerdict(observation, ending) {
  if (observation.serverFault) return 'server';
  if (observation.tooLittleObserved) return 'unobserved';
  return ending === 'measured' ? null : ending;
}

const withoutVerdict = (obstacle, run, observation) => ({
  state: obstacle === 'server' ? 'failed' : 'incomplete',
  verdict: null,
  checks: [],
  ...explainNoVerdict(obstacle, run, observation),
});

function withVerdict(figures, run, observation, siteRuns) {
  const checks = runChecks(figures, run.durationSec);
  const slotsToTest = untestedSlots([{ ...run, state: 'completed' }, ...siteRuns]);
  return {
    state: 'completed',
    verdict: failedChecks(checks).length === 0 ? 'yes' : 'no',
    checks,
    reason: reasonForVerdict({ checks, figures, observation }),
    advice: adviceForVerdict({ checks, observation, slotsToTest }),
  };
}
