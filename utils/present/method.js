import { LIMITS, SURE_TO_SEE_MS } from '../rules/limits.js';
import { lengthOfTime as time } from '../rules/words/quantities.js';

export const NOT_COVERED =
  "This test does not cover other times of day, the terminal's own radio, or the payment provider's servers.";

const { latency, download, link, drop } = LIMITS;

/** How a run was measured, as [topic, text] pairs. */
export const methodOf = (run) => [
  [
    'Sampling',
    `Link and signal every ${time(link.everyMs)}. Latency every ${time(latency.everyMs)}, as the round trip of a small web request with ${time(latency.deadlineMs)} to answer. A download of the test file every ${time(download.everyMs)}, with ${time(download.deadlineMs)} to finish. Latency timed during a download is left out.`,
  ],
  [
    'Drops',
    `A lost link, or ${drop.failuresInARow} failed requests in a row. From the first sign of trouble a request goes out every ${time(latency.watchEveryMs)}. Any outage over ${time(SURE_TO_SEE_MS)} is sure to be seen; a shorter one can be missed.`,
  ],
  ['Measured with', `Tillworthy ${run.appVersion} on ${run.platform}, against ${run.probeHost}.`],
  ['Limits', `${NOT_COVERED} A small test file understates a fast line.`],
];
