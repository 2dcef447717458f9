import { LIMITS } from '../rules/limits.js';
import { createDownloadSampler } from './downloadSampler.js';
import { createLatencySampler } from './latencySampler.js';
import { createLinkSampler } from './linkSampler.js';
import { createRunClock } from './runClock.js';
import { createStint } from './stint.js';

/**
 * Measures until the countdown ends or `stop` is called, pausing while the app is away. Each sample goes to
 * `record`. `onTick` gets the elapsed time once a second, at a moment when work disturbs no reading.
 */
export function startSampler({ run, probe, link, appState, clock, readsSignal, record, onTick, onTimeUp }) {
  const durationMs = run.durationSec * 1000;
  const runClock = createRunClock(clock);
  const elapsed = () => Math.min(Math.round(runClock.now()), durationMs);

  const downloads = createDownloadSampler({ probe, record });
  const sampleLatency = createLatencySampler({ probe, record, latestDownload: downloads.latestTrace });
  const sampleLink = createLinkSampler({ link, record, testedNetwork: run.network, readsSignal });

  let stint;
  let comeBack = null;

  function measureFrom(from) {
    stint = createStint({ clock, now: runClock.now, from, until: durationMs, onFrozen });
    stint.after(durationMs - from, () => onTimeUp(durationMs));
    if (from >= durationMs) return;
    sampleLink(stint, sampleLatency(stint).linkChanged);
    downloads.sampleDuring(stint);
    stint.every(LIMITS.tick, () => onTick(elapsed()));
  }

  function pause(cause) {
    const t = Math.min(Math.round(stint.end()), durationMs);
    record({ t, kind: 'presence', value: null, ok: false, cause });
  }

  function resume() {
    const t = elapsed();
    record({ t, kind: 'presence', value: null, ok: true });
    measureFrom(t);
  }

  function onFrozen() {
    pause('frozen');
    resume();
  }

  measureFrom(0);

  // "inactive" is Control Centre or a system dialog over an app that is still running.
  const unsubscribe = appState.onChange((state) => {
    if (state === 'background' && !comeBack) {
      pause('away');
      comeBack = runClock.leave();
    } else if (state === 'active' && comeBack) {
      comeBack();
      comeBack = null;
      resume();
    }
  });

  return {
    /** Returns how far the run got. */
    stop() {
      unsubscribe();
      stint.end();
      comeBack?.();
      return elapsed();
    },
  };
}
