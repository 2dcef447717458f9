/**
 * A clock whose time moves only when it is told to. `settle` resolves once pending promises have run, so that the
 * consequences of each timer are complete before the next one fires.
 */
export function createVirtualClock({ wallStart, utcOffsetMin = 0, settle }) {
  const timers = [];
  let now = 0;
  let wallOrigin = wallStart;

  return {
    monotonicNow: () => now,
    wallNow: () => wallOrigin + now,
    utcOffsetMin: () => utcOffsetMin,

    setTimer(callback, delayMs) {
      // Rounding keeps moments that should coincide from being split by binary noise.
      const timer = { dueAt: Math.round((now + delayMs) * 1e6) / 1e6, callback };
      timers.splice(timers.findLastIndex(({ dueAt }) => dueAt <= timer.dueAt) + 1, 0, timer);
      return () => timers.includes(timer) && timers.splice(timers.indexOf(timer), 1);
    },

    jumpWallClock: (ms) => (wallOrigin += ms),

    /** Time passes with no timer firing, as when the phone holds the app up. */
    freeze: (ms) => (now += ms),

    async advance(ms, shouldStop = () => false) {
      const until = now + ms;
      await settle();
      while (!shouldStop() && timers[0]?.dueAt <= until) {
        const { dueAt, callback } = timers.shift();
        now = Math.max(now, dueAt);
        callback();
        await settle();
      }
      if (!shouldStop()) now = until;
    },
  };
}
