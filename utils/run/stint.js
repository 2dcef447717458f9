import { LIMITS } from '../rules/limits.js';

/**
 * An unbroken stretch of measuring, from `from` until `until` or `end()`, in run time. It owns every timer and
 * request, so that ending it leaves nothing behind to record a sample.
 */
export function createStint({ clock, now, from, until, onFrozen }) {
  const cancels = new Set();
  let ended = false;
  let lastActiveAt = now();
  const wasFrozen = () => now() - lastActiveAt > LIMITS.unobserved.frozenAfterMs;

  // After the phone has held the app up, a late answer or deadline says nothing about the network.
  const whileActive =
    (callback) =>
    (...args) => {
      if (ended) return;
      if (wasFrozen()) return onFrozen();
      lastActiveAt = now();
      callback(...args);
    };

  function own(cancel) {
    cancels.add(cancel);
    return () => cancels.delete(cancel) && cancel();
  }

  function after(delayMs, callback) {
    const fire = whileActive(() => {
      cancel();
      callback();
    });
    const cancel = own(clock.setTimer(fire, Math.max(0, delayMs)));
    return cancel;
  }

  /** Calls back with each slot's due time. Slots count from the run's start, and missed ones are skipped. */
  function every({ everyMs, offsetMs = 0 }, callback) {
    const plan = (notBefore) => {
      const dueAt = Math.ceil((notBefore - offsetMs) / everyMs) * everyMs + offsetMs;
      if (dueAt >= until) return;
      after(dueAt - now(), () => {
        plan(Math.max(dueAt + everyMs, now() + everyMs / 2));
        callback(dueAt);
      });
    };
    plan(from);
  }

  /** Sends a probe request, and calls back once with its result or with a timeout. */
  function request(deadlineMs, send, callback) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const giveUp = own(abort);
    const cancelDeadline = after(deadlineMs, () => {
      giveUp();
      callback({ cause: 'timeout' });
    });
    send(controller.signal).then(
      whileActive((result) => {
        if (!cancels.delete(abort)) return;
        cancelDeadline();
        callback(result);
      }),
    );
  }

  /** Starts a pulse. The returned function stops it, and says whether the app was held up meanwhile. */
  function takePulse() {
    let beatAt = now();
    let cancel;
    const isLate = () => now() - beatAt > LIMITS.pulse.lateAfterMs;
    (function beat() {
      if (isLate()) return;
      beatAt = now();
      cancel = after(LIMITS.pulse.everyMs, beat);
    })();
    return () => {
      cancel?.();
      return isLate();
    };
  }

  /** Returns the last moment that was really observed. */
  function end() {
    ended = true;
    cancels.forEach((cancel) => cancel());
    cancels.clear();
    return wasFrozen() ? lastActiveAt : now();
  }

  return { from, now, own, whileActive, after, every, request, takePulse, end };
}
