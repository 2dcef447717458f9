export const clock = {
  monotonicNow: () => performance.now(),
  wallNow: () => Date.now(),
  utcOffsetMin: () => -new Date().getTimezoneOffset(),

  /** Returns the function that cancels the timer. */
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, Math.ceil(delayMs));
    return () => clearTimeout(timer);
  },
};
