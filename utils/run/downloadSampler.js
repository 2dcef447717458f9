import { LIMITS } from '../rules/limits.js';
import { denoise, megabitsPerSecond } from '../rules/samples.js';

const CUT_SHORT = ['timeout', 'unreachable'];

function speedOf(result, bytesSoFar, tookMs) {
  if (result.cause && !(CUT_SHORT.includes(result.cause) && bytesSoFar > 0)) return null;
  const { bytes, seconds } = result.cause ? { bytes: bytesSoFar, seconds: tookMs / 1000 } : result;
  return denoise(megabitsPerSecond(bytes, Math.max(seconds, 0.001)));
}

/** Fetches the test file on schedule, and keeps a trace of when the latest download moved bytes. */
export function createDownloadSampler({ probe, record }) {
  let latestTrace = null;

  function download(stint) {
    const trace = { startedAt: stint.now(), movedAt: [], endedAt: null };
    const closeTrace = stint.own(() => (trace.endedAt = stint.now()));
    latestTrace = trace;

    let bytesSoFar = 0;
    const onProgress = (bytes) => {
      if (trace.endedAt !== null || !(bytes > bytesSoFar)) return;
      bytesSoFar = bytes;
      trace.movedAt.push(stint.now());
    };

    const fetchFile = (signal) => probe.download({ signal, onProgress });
    stint.request(LIMITS.download.deadlineMs, fetchFile, (result) => {
      onProgress(result.bytes);
      closeTrace();
      const tookMs = trace.endedAt - trace.startedAt;
      record({
        t: Math.round(trace.startedAt),
        kind: 'download',
        value: speedOf(result, bytesSoFar, tookMs),
        ok: !result.cause,
        tookMs: Math.round(tookMs),
        cause: result.cause,
        status: result.status,
      });
    });
  }

  return {
    latestTrace: () => latestTrace,
    sampleDuring: (stint) => stint.every(LIMITS.download, () => download(stint)),
  };
}
