import { LIMITS } from '../../utils/rules/limits.js';

const { fileBytes } = LIMITS.download;
const REPORT_EVERY_MS = 1000 / 3;
const UNREACHABLE = { cause: 'unreachable' };

function serverAnswer(now, target) {
  if (now.portal) return { cause: 'redirected' };
  if (now.status[target]) return { cause: 'status', status: now.status[target] };
  return now.wrongFile && target === 'download' ? { cause: 'wrong_body' } : null;
}

/**
 * A ProbeClient on a simulated line. `line.now()` gives the conditions (dev/simulation/conditions.js),
 * `line.msUntilChange()` how long they hold, and `line.vary` adds jitter.
 */
export function createFakeProbe({ clock, line }) {
  let downloadsUnderWay = 0;

  /** Runs `begin(settle, wait)` until it settles or the caller aborts. */
  const abortable = (signal, begin) =>
    new Promise((resolve) => {
      let cancelTimer;
      signal.addEventListener('abort', () => {
        cancelTimer?.();
        resolve(UNREACHABLE);
      });
      begin(resolve, (ms, then) => (cancelTimer = clock.setTimer(then, ms)));
    });

  const latency = ({ signal }) =>
    abortable(signal, (settle, wait) => {
      const now = line.now();
      if (now.refused.latency) return settle(UNREACHABLE);
      if (now.silent) return;
      const ms = line.vary.rtt(downloadsUnderWay > 0 ? (now.loadedRttMs ?? now.rttMs) : now.rttMs);
      wait(ms, () => settle(serverAnswer(now, 'latency') ?? { ms }));
    });

  function flow(onProgress, settle, wait) {
    const speedFactor = line.vary.speed(1);
    let elapsedMs = 0;
    let bytes = 0;
    let reports = 0;

    (function step() {
      const now = line.now();
      if (now.refused.download || (now.portal && bytes > 0)) return settle(UNREACHABLE);
      const answer = bytes === 0 && !now.silent && serverAnswer(now, 'download');
      if (answer) return wait(now.rttMs, () => settle(answer));

      const bytesPerMs = now.silent ? 0 : now.mbps * speedFactor * 125;
      const untilDone = (fileBytes - bytes) / bytesPerMs;
      const untilReport = (reports + 1) * REPORT_EVERY_MS - elapsedMs;
      const stepMs = Math.min(untilDone, untilReport, line.msUntilChange());
      wait(stepMs, () => {
        elapsedMs += stepMs;
        bytes += bytesPerMs * stepMs;
        if (Math.round(bytes) >= fileBytes) return settle({ bytes: fileBytes, seconds: elapsedMs / 1000 });
        if (stepMs === untilReport) {
          reports += 1;
          onProgress?.(Math.round(bytes));
        }
        step();
      });
    })();
  }

  async function download({ signal, onProgress }) {
    downloadsUnderWay += 1;
    const result = await abortable(signal, (settle, wait) => flow(onProgress, settle, wait));
    downloadsUnderWay -= 1;
    return result;
  }

  return { latency, download };
}
