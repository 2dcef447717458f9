import fc from 'fast-check';
import { createHeadlessApp, replay } from '../../dev/simulation/headlessApp.js';
import { openSqlJsDatabase } from '../../dev/simulation/sqlJsDatabase.js';
import { reportModel } from '../../utils/present/reportModel.js';
import { DEFAULT_UNITS } from '../../utils/present/units.js';
import { printReport } from '../../utils/printReport.js';
import { settledAt } from '../../utils/rules/samples.js';
import { withFaults } from '../support/faultyDatabase.js';
import { launch } from '../support/launch.js';
import { fault, quick } from '../support/scenarios.js';

const TROUBLED = quick([fault('silent', 50, 20), fault('linkDown', 200, 9)]);
const withoutIds = (samples) => samples.map(({ runId, ...sample }) => sample);

describe('when the app is killed', () => {
  /** Lets `statements` more reach the database from `atMs` on, then launches again on what the file holds. */
  async function killAndRelaunch(atMs, statements) {
    const db = await openSqlJsDatabase();
    const { site, ...earlier } = await replay(TROUBLED, { database: db });
    let left = statements;
    const database = withFaults(
      db,
      () => app.clock.monotonicNow() >= atMs && (left -= 1) < 0 && new Promise(() => {}),
    );
    const app = await createHeadlessApp(TROUBLED, { database });
    const { run } = await app.start();
    await app.clock.advance(atMs);
    // SQLite undoes an unfinished transaction when it next opens the file.
    await db.execAsync('SAVEPOINT killed; ROLLBACK');

    const { results } = await launch({ database: await openSqlJsDatabase(db.exportBytes()) });
    expect(await results.getRun(earlier.run.id)).toEqual(earlier);
    return { whole: earlier, recovered: await results.getRun(run.id) };
  }

  test('during a run, it is incomplete and lacks at most 5 s of samples', () =>
    fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 299_999 }), async (atMs) => {
        const { whole, recovered } = await killAndRelaunch(atMs, 0);
        const old = ({ samples }) =>
          withoutIds(samples).filter(
            (one) => (one.kind === 'download' ? settledAt(one) : one.t) <= atMs - 5000,
          );
        expect(recovered.run).toMatchObject({
          state: 'incomplete',
          verdict: null,
          verdictReason: expect.stringContaining('app closed'),
        });
        expect(recovered.summary.checks).toEqual([]);
        expect(old(recovered)).toEqual(old(whole));
      }),
      { seed: 18, numRuns: 25 },
    ));

  test('at any statement of the finish, there is a whole verdict or none', async () => {
    const outcomes = [];
    for (let statements = 0; statements <= 7; statements += 1) {
      const { run, summary, events } = (await killAndRelaunch(300_000, statements)).recovered;
      outcomes.push([run.state, run.verdict, summary.checks.length, events.length]);
    }
    expect(outcomes).toEqual([...Array(7).fill(['incomplete', null, 0, 4]), ['completed', 'no', 6, 4]]);
  });
});

describe('when the disk is full', () => {
  const limitPages = (db, pages) => db.execAsync(`PRAGMA max_page_count = ${pages}`);

  test('the run goes on, says so, and is stored whole once there is room', async () => {
    const { services, clock, db, start } = await createHeadlessApp(TROUBLED);
    const { run, finish } = await start();
    await limitPages(db, 1);
    await clock.advance(250_000);
    expect(services.liveRun.store.getState()).toMatchObject({ phase: 'running', saveFailed: true });

    expect((await finish()).summary).toBeNull();
    const unsaved = services.unsavedRuns.getState()[run.id];
    expect(unsaved.run.verdict).toBe('no');

    await limitPages(db, 1000);
    await clock.advance(5000);
    const stored = await services.results.getRun(run.id);
    expect(services.unsavedRuns.getState()).toEqual({});
    expect(stored.run.verdict).toBe('no');
    expect(unsaved.events).toEqual(stored.events);
    expect(withoutIds(stored.samples)).toEqual(withoutIds((await replay(TROUBLED)).samples));
  });

  test('a test that cannot be stored does not start, and leaves no site behind', async () => {
    const database = withFaults(await openSqlJsDatabase(), (sql) => {
      if (sql.startsWith('INSERT INTO runs')) throw new Error('database or disk is full');
    });
    const { services, start } = await createHeadlessApp(quick(), { database });
    await expect(start()).rejects.toThrow('full');
    expect(await services.results.listSites()).toEqual([]);
  });
});

test('a site deleted while its report builds leaves no PDF to send', async () => {
  const database = await openSqlJsDatabase();
  const report = reportModel(await replay(quick(), { database }), DEFAULT_UNITS);
  const { results } = await launch({ database });
  const outbox = {
    readFonts: async () => ({ regular: '', bold: '' }),
    print: () => results.deleteSite(report.run.siteId).then(() => 'file:///report.pdf'),
    clear: jest.fn(),
  };
  await expect(printReport(report, { outbox, results })).rejects.toThrow('has been deleted');
  expect(outbox.clear).toHaveBeenCalledTimes(1);
});
