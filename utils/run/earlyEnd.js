import { observe } from '../rules/observe.js';

/** Notices when a run can no longer earn a verdict, and runs the rules only when that has become possible. */
export function createEarlyEndCheck(network, log) {
  const doubts = { latency: false, download: false, link: false, presence: false };

  return {
    note(sample) {
      if (sample.kind === 'presence') doubts.presence = true;
      else if (sample.kind === 'link') doubts.link = sample.network !== network;
      else if (sample.kind !== 'signal' && !sample.watch) doubts[sample.kind] = !sample.ok;
    },

    isHopeless(elapsedMs) {
      if (!Object.values(doubts).includes(true)) return false;
      doubts.presence = false;
      const { serverFault, tooLittleObserved } = observe({ network, samples: log.all(), elapsedMs });
      return Boolean(serverFault) || tooLittleObserved;
    },
  };
}
