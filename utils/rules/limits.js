// Every interval and threshold that a verdict depends on. docs/verdict.md explains them.
export const LIMITS = {
  duration: { quickSec: 300, thoroughSec: 1800 },

  link: { everyMs: 2000 },
  latency: { everyMs: 5000, deadlineMs: 2000, suspectAfterMs: 1000, watchEveryMs: 1000, maxBytes: 20_000 },
  download: {
    everyMs: 30_000,
    offsetMs: 2500,
    deadlineMs: 15_000,
    fileBytes: 1_000_000,
    minBytes: 100_000,
    maxBytes: 5_000_000,
    // Progress comes three times a second, so a report can be this much younger than its bytes.
    reportLagMs: 400,
    stalledAfterMs: 900,
  },

  // Drawing and saving happen late in each second, when any reading that could pass has come back.
  tick: { everyMs: 1000, offsetMs: 700 },
  // With the latency deadline, this keeps every request within 5 s of the database.
  save: { everyMs: 3000 },

  drop: { failuresInARow: 3, inFlightMs: 500, weakSignalWithinMs: 10_000 },
  server: { badTriesInARow: 3 },
  unobserved: { maxMs: 60_000, frozenAfterMs: 1800 },
  // A pulse this late shows that the phone, and not the line, delayed a reading.
  pulse: { everyMs: 100, lateAfterMs: 350 },

  event: { highLatencyMs: 300, slowMbps: 1, weakBelowDbm: -75, weakAtBars: 1 },
  verdict: {
    thoroughDrops: 1,
    thoroughDowntimeSec: 5,
    failRateUnderPct: 2,
    latP95Ms: 500,
    latMedianMs: 200,
    dlP10Mbps: 1,
    signal: { dBm: -70, bars: 2 },
  },
  // A pass by less than this margin is named in the reason.
  closeWithin: { failRate: 0.5, latP95: 100, latMedian: 40, speed: 0.3, signal: { dBm: 3, bars: 0.4 } },

  peakHours: { morning: [9, 10], lunch: [12, 13], evening: [17, 18] },
};

/** The longest outage that can slip between the requests without becoming a drop. */
export const SURE_TO_SEE_MS =
  LIMITS.latency.everyMs + (LIMITS.drop.failuresInARow - 1) * LIMITS.latency.watchEveryMs;

export const DURATIONS_SEC = Object.values(LIMITS.duration);
