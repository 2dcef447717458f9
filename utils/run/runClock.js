/** Time since the run's start: monotonic, plus whatever the phone slept through while the app was away. */
export function createRunClock(clock) {
  let origin = clock.monotonicNow();

  return {
    now: () => clock.monotonicNow() - origin,

    /** Call on leaving, and call what it returns on coming back. */
    leave() {
      const left = { wall: clock.wallNow(), monotonic: clock.monotonicNow() };
      return () => {
        const sleptMs = clock.wallNow() - left.wall - (clock.monotonicNow() - left.monotonic);
        origin -= Math.max(0, sleptMs);
      };
    },
  };
}
