import { findDrops, overlapsDrop } from './drops.js';
import { LIMITS } from './limits.js';
import { isAnswered, isFailure, settledAt } from './samples.js';
import { findDownloadServerFault, findLatencyServerFault, isBadTry } from './serverFaults.js';
import { timeInside } from './spans.js';
import { readTimeline, touchesAnotherNetwork } from './timeline.js';

/** The timeline, and the latency, download and signal samples taken on the network under test. */
export function sortOutSamples(samples, network) {
  const timeline = readTimeline(samples, network);
  const taken = { latency: [], download: [], signal: [] };
  for (const sample of samples) {
    if (!touchesAnotherNetwork(timeline, sample.t, settledAt(sample))) taken[sample.kind]?.push(sample);
  }
  return { timeline, taken };
}

export const countsAsSpeed = (download, drops) => download.value !== null && !overlapsDrop(download, drops);

/** What the samples so far, in time order, show about the network. Live test and the verdict both read it. */
export function observe({ network, samples, elapsedMs }) {
  const { timeline, taken } = sortOutSamples(samples, network);
  const { latency, download: downloads, signal } = taken;
  const signals = signal.filter((sample) => sample.ok);

  const latencyFault = findLatencyServerFault(latency, downloads);
  const serverSilentSince = latencyFault?.silentSince ?? Infinity;
  const requests = latency.filter((request) => request.t <= serverSilentSince);

  const drops = findDrops({ requests, signals, timeline, network, elapsedMs });
  const badTries = downloads.filter((download) => isBadTry(download, requests, drops));
  const scheduled = requests.filter((request) => !request.watch);
  const unobservedMs = timeInside(timeline.unobserved, 0, elapsedMs);

  return {
    network,
    elapsedMs,
    timeline,
    taken,
    drops,
    requests,
    scheduled,
    downloads,
    badTries,
    signals,
    latencies: scheduled.filter((request) => request.ok && !request.loaded),
    speeds: downloads.filter((download) => countsAsSpeed(download, drops)),
    nothingAnswered:
      requests.some(isFailure) &&
      timeline.elsewhere.length === 0 &&
      !requests.some(isAnswered) &&
      !downloads.some(isAnswered),
    serverFault: findDownloadServerFault(downloads, badTries) ?? latencyFault,
    unobservedMs,
    tooLittleObserved: unobservedMs > LIMITS.unobserved.maxMs,
  };
}
