import { LIMITS } from '../rules/limits.js';
import { sharedLineWith, wasQueuedBehind } from '../rules/ownLoad.js';
import { isFailure, isServerError, roundTo } from '../rules/samples.js';

const { everyMs, deadlineMs, suspectAfterMs, watchEveryMs } = LIMITS.latency;

/** Sends the 5 s requests and, from the first sign of trouble, a watch request in each second between them. */
export function createLatencySampler({ probe, record, latestDownload }) {
  let watching = false;
  let lastSlotAt = -Infinity;

  function isLoaded({ cause }, sentAt) {
    const trace = latestDownload();
    if (!trace) return false;
    return cause ? cause === 'timeout' && wasQueuedBehind(trace, sentAt) : sharedLineWith(trace, sentAt);
  }

  return function sampleDuring(stint) {
    const ask = (signal) => probe.latency({ signal });

    function send({ watch }) {
      const sentAt = stint.now();
      const wasHeldUp = watch ? null : stint.takePulse();
      const cancelSuspicion = stint.after(suspectAfterMs, () => {
        if (!isLoaded({ cause: 'timeout' }, sentAt)) startWatching();
      });
      stint.request(deadlineMs, ask, (result) => {
        cancelSuspicion();
        const sample = {
          t: Math.round(sentAt),
          kind: 'latency',
          value: result.cause ? null : roundTo(result.ms, 3),
          ok: !result.cause,
          tookMs: Math.round(stint.now() - sentAt),
          cause: result.cause,
          status: result.status,
          // An answer that the phone was slow to notice still shows that the line is up, but enters no figure.
          watch: watch || (wasHeldUp() && !result.cause),
          loaded: isLoaded(result, sentAt),
        };
        record(sample);
        if (isFailure(sample)) startWatching();
      });
    }

    function fillSlot(slotAt) {
      if (slotAt <= lastSlotAt) return;
      const watch = slotAt % everyMs !== 0;
      if (watch && !watching) return;
      lastSlotAt = slotAt;
      if (watching) send({ watch });
      else onceWarm(() => send({ watch }));
    }

    function startWatching() {
      watching = true;
      const slotAt = Math.floor(stint.now() / watchEveryMs) * watchEveryMs;
      if (slotAt >= stint.from) fillSlot(slotAt);
    }

    const onceWarm = warmUp(stint, ask, startWatching);
    stint.every({ everyMs: watchEveryMs }, fillSlot);

    return {
      /** A request at this very moment shows whether a link report is true, or that an outage is over. */
      linkChanged({ lost }) {
        watching ||= lost;
        send({ watch: true });
      },
    };
  };
}

/**
 * Opens the connection with an unrecorded request, and returns a function that holds a reading back until that is
 * done. The request outlives the wait, so that a slow handshake is not cut off and started over.
 */
function warmUp(stint, ask, onTrouble) {
  let waiting = [];
  const release = () => {
    waiting?.forEach((send) => send());
    waiting = null;
  };
  const cancelSuspicion = stint.after(suspectAfterMs, onTrouble);
  stint.request(everyMs, ask, (result) => {
    cancelSuspicion();
    if (result.cause && !isServerError(result)) onTrouble();
    release();
  });
  stint.after(deadlineMs, release);
  return (send) => (waiting ? waiting.push(send) : send());
}
