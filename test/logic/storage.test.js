import { readFileSync } from 'node:fs';
import { inProject } from '../../dev/project.js';
import { replay } from '../../dev/simulation/headlessApp.js';
import { openSqlJsDatabase } from '../../dev/simulation/sqlJsDatabase.js';
import { reportModel } from '../../utils/present/reportModel.js';
import { DEFAULT_UNITS } from '../../utils/present/units.js';
import { createDatabase } from '../../utils/storage/database.js';
import { MIGRATIONS } from '../../utils/storage/migrations.js';
import { launch } from '../support/launch.js';
import { fault, quick } from '../support/scenarios.js';

const fixture = (version) =>
  openSqlJsDatabase(new Uint8Array(readFileSync(inProject('test', 'fixtures', `format-${version}.sqlite`))));
const count = async (db, table) => (await db.getFirstAsync(`SELECT count(*) AS n FROM ${table}`)).n;

describe('formats', () => {
  test.each(MIGRATIONS.map((_, i) => i + 1))('a database of format %i opens whole', async (version) => {
    const { results } = await launch({ database: await fixture(version) });
    const [site] = await results.listSites();
    const [interrupted, no, yes] = await Promise.all(site.runs.map(({ id }) => results.getRun(id)));

    expect(site).toMatchObject({ name: 'Harbour Café', note: 'By the window' });
    expect(yes).toMatchObject({
      run: { verdict: 'yes', timeSlot: 'morning' },
      summary: { latMedianMs: 40 },
      events: [],
    });
    expect(yes.samples).toHaveLength(221);
    expect(interrupted.run).toMatchObject({ state: 'incomplete', verdict: null });
    expect(reportModel({ site, ...no }, DEFAULT_UNITS)).toMatchObject({
      period: '7 January 2027, 12:30 to 12:35 (UTC+1)',
      reason: '1 drop, 20 s offline. A quick test allows none.',
      drops: [{ start: 101_000, end: 121_000, cause: 'link_lost' }],
    });
  });

  test('a database from a newer app is refused and left as it is', async () => {
    const database = await fixture(1);
    await database.execAsync('PRAGMA user_version = 99');
    const before = database.exportBytes();
    await expect(launch({ database })).rejects.toThrow('newer version');
    expect(Buffer.compare(database.exportBytes(), before)).toBe(0);
  });

  test('only new migrations run, and one that fails changes nothing', async () => {
    const db = await fixture(1);
    const open = (sql) => createDatabase(async () => db, [...MIGRATIONS, sql]).open();
    await expect(open('DELETE FROM sites; SELECT nonsense')).rejects.toThrow('nonsense');
    await open('ALTER TABLE sites ADD COLUMN postcode TEXT');
    expect(await db.getFirstAsync('SELECT name, postcode FROM sites')).toEqual({
      name: 'Harbour Café',
      postcode: null,
    });
  });
});

describe('sites and runs', () => {
  let database;
  let results;
  const testAt = (name, note) =>
    replay(quick([fault('linkDown', 9, 9)], { site: { name, note } }), { database });
  beforeEach(async () => {
    database = await openSqlJsDatabase();
    ({ results } = await launch({ database }));
  });

  test('a name that differs in case, spacing or Unicode form joins the site', async () => {
    for (const name of ['Café Test', 'CAFE\u0301  test', 'ｃａｆé\u00A0Test']) await testAt(name);
    expect(await results.listSites()).toMatchObject([{ name: 'Café Test', runs: { length: 3 } }]);
  });

  test("a later test's note does not replace the site's", async () => {
    await testAt('Kiosk', 'First');
    expect(await testAt('Kiosk', 'Second')).toMatchObject({
      site: { note: 'First' },
      run: { note: 'Second' },
    });
  });

  test.each(["'); DROP TABLE runs; --", '{"a": [1]}', '007', '港 ☕ \\ "'])(
    '%s is stored as text',
    async (text) => {
      expect((await testAt(text, text)).site).toMatchObject({ name: text, note: text });
    },
  );

  test("renaming to another site's name is refused, but a change of case is not", async () => {
    const { site } = await testAt('Kiosk');
    await testAt('Stall');
    await expect(results.updateSite({ ...site, name: 'STALL' })).rejects.toThrow('already called “Stall”');
    await results.updateSite({ ...site, name: 'KIOSK' });
    expect((await results.getSite(site.id)).name).toBe('KIOSK');
  });

  test.each(['deleteRun', 'deleteSite', 'deleteAll'])('%s leaves nothing of the run', async (action) => {
    const { run } = await testAt('Kiosk');
    await results[action](action === 'deleteRun' ? run.id : run.siteId);
    for (const table of ['runs', 'samples', 'events', 'summaries'])
      expect(await count(database, table)).toBe(0);
  });

  test('a stored verdict cannot be replaced', async () => {
    const { site, ...stored } = await testAt('Kiosk');
    await results.finishRun({ ...stored, run: { ...stored.run, verdict: 'yes' } }, []);
    expect(await results.getRun(stored.run.id)).toEqual(stored);
  });

  test('overlapping writes take turns', async () => {
    const { site } = await testAt('Kiosk');
    await Promise.all(['A', 'B', 'C'].map((name) => results.updateSite({ ...site, name })));
    expect((await results.getSite(site.id)).name).toBe('C');
  });
});
