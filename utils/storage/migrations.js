// One entry per format version, in order. A released entry never changes: add another.
export const MIGRATIONS = [
  `
  CREATE TABLE sites (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    note TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE runs (
    runKey INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    siteId TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    note TEXT,
    network TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    utcOffsetMin INTEGER NOT NULL,
    state TEXT NOT NULL,
    timeSlot TEXT NOT NULL,
    verdict TEXT,
    verdictReason TEXT,
    signalAccess TEXT NOT NULL,
    probeHost TEXT NOT NULL,
    platform TEXT NOT NULL,
    appVersion TEXT NOT NULL,
    CHECK ((state = 'completed') = (verdict IS NOT NULL))
  );
  CREATE INDEX runsBySite ON runs (siteId, startedAt);

  CREATE TABLE samples (
    runKey INTEGER NOT NULL REFERENCES runs (runKey) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    t INTEGER NOT NULL,
    kind TEXT NOT NULL,
    value REAL,
    ok INTEGER NOT NULL,
    tookMs INTEGER,
    cause TEXT,
    status INTEGER,
    network TEXT,
    watch INTEGER,
    loaded INTEGER,
    capped INTEGER,
    PRIMARY KEY (runKey, seq)
  ) WITHOUT ROWID;

  CREATE TABLE events (
    runKey INTEGER NOT NULL REFERENCES runs (runKey) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    t INTEGER NOT NULL,
    type TEXT NOT NULL,
    detail TEXT NOT NULL,
    durationMs INTEGER,
    endT INTEGER,
    value REAL,
    cause TEXT,
    PRIMARY KEY (runKey, seq)
  ) WITHOUT ROWID;

  CREATE TABLE summaries (
    runKey INTEGER PRIMARY KEY REFERENCES runs (runKey) ON DELETE CASCADE,
    json TEXT NOT NULL
  );
  `,
];
