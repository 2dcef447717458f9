import * as runs from './runTable.js';
import * as sites from './siteTable.js';

/** Sites and their runs. Each change is one transaction, and `onChange` hears of those that screens show. */
export function createResults({ database, clock, newId, onChange }) {
  const now = () => new Date(clock.wallNow()).toISOString();

  async function change(job) {
    const result = await database.write(job);
    onChange();
    return result;
  }

  return {
    listSites: () => database.read(sites.listSites),
    getSite: (id) => database.read((db) => sites.getSite(db, id)),
    getRun: (id) => database.read((db) => runs.getRun(db, id)),
    listRunning: () => database.read(runs.listRunning),

    /** A note becomes the site's if it has none, and otherwise stays with this run, so that neither is lost. */
    beginRun: ({ run: planned, siteName, note }) =>
      change(async (db) => {
        const site = await sites.joinSite(db, { newId, name: siteName, note, now: planned.startedAt });
        const run = { ...planned, siteId: site.id, note: note === site.note ? null : note };
        await runs.insertRun(db, run);
        return { run, site };
      }),
    appendSamples: (runId, samples) => database.write((db) => runs.appendSamples(db, runId, samples)),
    finishRun: (outcome, lastSamples) => change((db) => runs.finishRun(db, outcome, lastSamples)),

    updateSite: (site) => change((db) => sites.updateSite(db, { ...site, now: now() })),
    deleteSite: (id) => change((db) => db.runAsync('DELETE FROM sites WHERE id = ?', [id])),
    deleteRun: (id) => change((db) => db.runAsync('DELETE FROM runs WHERE id = ?', [id])),
    async deleteAll() {
      await change((db) => db.runAsync('DELETE FROM sites', []));
      await database.shrink();
    },
  };
}
