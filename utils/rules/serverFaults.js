// Tells a broken probe server from a broken line, so that the shop is not blamed for it.
import { overlapsDrop } from './drops.js';
import { LIMITS } from './limits.js';
import { isAnswered, isServerError, settledAt } from './samples.js';

const { badTriesInARow } = LIMITS.server;

/** The item that completes the first long enough run of bad ones. */
function endOfBadStreak(items, isBad) {
  let streak = 0;
  return items.find((item) => {
    streak = isBad(item) ? streak + 1 : 0;
    return streak >= badTriesInARow;
  });
}

/** { server: 'latency', evidence: a failed request, silentSince? }, or null. */
export function findLatencyServerFault(requests, downloads) {
  const scheduled = requests.filter((request) => !request.watch);
  const lastError = endOfBadStreak(scheduled, isServerError);
  if (lastError) return { server: 'latency', evidence: lastError };

  const answers = requests.filter(isAnswered);
  const proofsOfLine = [...answers, ...downloads.filter(({ ok }) => ok)].sort((a, b) => a.t - b.t);
  const lastDownload = endOfBadStreak(proofsOfLine, (sample) => sample.kind === 'download');
  if (!lastDownload) return null;
  return {
    server: 'latency',
    evidence: requests.findLast((request) => !isAnswered(request)) ?? { cause: 'timeout' },
    silentSince: answers.findLast((answer) => answer.t < lastDownload.t)?.t ?? -1,
  };
}

/** Whether a download brought none of the test file although the line was working. */
export function isBadTry(download, requests, drops) {
  if (download.value !== null) return false;
  if (isServerError(download)) return true;
  if (overlapsDrop(download, drops)) return false;
  return requests
    .filter((request) => request.t >= download.t)
    .some((request, i) => (i === 0 || request.t <= settledAt(download)) && isAnswered(request));
}

/** { server: 'download', evidence: the last bad try }, or null. */
export function findDownloadServerFault(downloads, badTries) {
  // A download that an outage stopped says nothing about the server either way.
  const telling = downloads.filter((download) => download.value !== null || badTries.includes(download));
  const evidence = endOfBadStreak(telling, (download) => download.value === null);
  return evidence ? { server: 'download', evidence } : null;
}
