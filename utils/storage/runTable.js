import { withEventIds } from '../rules/events.js';
import { insertRows, selectRows } from './rows.js';
import { RUN_LIST_COLUMNS } from './siteTable.js';

const RUN_COLUMNS = [
  ...RUN_LIST_COLUMNS,
  'note',
  'verdictReason',
  'signalAccess',
  'probeHost',
  'platform',
  'appVersion',
];
const SAMPLE_FLAGS = ['ok', 'watch', 'loaded', 'capped'];
const SAMPLE_COLUMNS = ['t', 'kind', 'value', 'tookMs', 'cause', 'status', 'network', ...SAMPLE_FLAGS];
const EVENT_COLUMNS = ['t', 'type', 'detail', 'durationMs', 'endT', 'value', 'cause'];

// Samples and events point at their run by a small integer, where a uuid would double their size.
const OF_RUN = 'WHERE runKey = (SELECT runKey FROM runs WHERE id = ?)';

export const insertRun = (db, run) => insertRows(db, 'runs', RUN_COLUMNS, [run]);

/** Adds the samples that a running run lacks. Resolves to its key, or to null if it has ended or is gone. */
export async function appendSamples(db, runId, samples) {
  const run = await db.getFirstAsync(
    `SELECT runKey, (SELECT max(seq) FROM samples WHERE runKey = runs.runKey) AS savedUpTo
     FROM runs WHERE id = ? AND state = 'running'`,
    [runId],
  );
  if (!run) return null;
  const missing = samples.filter(({ seq }) => seq > (run.savedUpTo ?? 0));
  await insertRows(db, 'samples', ['seq', ...SAMPLE_COLUMNS], missing, { runKey: run.runKey });
  return run.runKey;
}

/** Does nothing to a run that has already ended, so a stored verdict never changes. */
export async function finishRun(db, { run, summary, events }, lastSamples) {
  const runKey = await appendSamples(db, run.id, lastSamples);
  if (runKey === null) return;
  const numbered = events.map((event, seq) => ({ seq, ...event }));
  await insertRows(db, 'events', ['seq', ...EVENT_COLUMNS], numbered, { runKey });
  await db.runAsync('INSERT INTO summaries (runKey, json) VALUES (?, ?)', [runKey, JSON.stringify(summary)]);
  await db.runAsync(
    'UPDATE runs SET state = ?, verdict = ?, verdictReason = ?, endedAt = ? WHERE runKey = ?',
    [run.state, run.verdict, run.verdictReason, run.endedAt, runKey],
  );
}

/** { run, summary, events, samples }, or null. A run that has not ended has no summary. */
export async function getRun(db, runId) {
  const [run] = await selectRows(db, RUN_COLUMNS, 'runs WHERE id = ?', [runId]);
  if (!run) return null;
  const summary = await db.getFirstAsync(`SELECT json FROM summaries ${OF_RUN}`, [runId]);
  const events = await selectRows(db, EVENT_COLUMNS, `events ${OF_RUN} ORDER BY seq`, [runId]);
  const samples = await selectRows(db, SAMPLE_COLUMNS, `samples ${OF_RUN} ORDER BY seq`, [runId]);
  for (const sample of samples) {
    sample.runId = runId;
    for (const flag of SAMPLE_FLAGS) sample[flag] = Boolean(sample[flag]);
  }
  return {
    run,
    summary: summary && JSON.parse(summary.json),
    events: withEventIds(runId, events),
    samples: samples.sort((a, b) => a.t - b.t),
  };
}

export async function listRunning(db) {
  const running = await selectRows(db, ['id'], "runs WHERE state = 'running'");
  return Promise.all(running.map(({ id }) => getRun(db, id)));
}
