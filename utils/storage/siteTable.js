import { group } from 'd3-array';
import { siteNameKey } from '../input/siteText.js';
import { Refusal } from '../refusal.js';
import { insertRows, selectRows } from './rows.js';

const SITE_COLUMNS = ['id', 'name', 'note', 'createdAt', 'updatedAt'];

/** What lists need to know of a run. */
export const RUN_LIST_COLUMNS = [
  'id',
  'siteId',
  'network',
  'durationSec',
  'startedAt',
  'endedAt',
  'utcOffsetMin',
  'state',
  'timeSlot',
  'verdict',
];

const NEWEST_FIRST = 'ORDER BY startedAt DESC, runKey DESC';

/** Every site with its `runs`, newest first. The site tested last comes first. */
export async function listSites(db) {
  const sites = await selectRows(db, SITE_COLUMNS, 'sites');
  const runsBySite = group(
    await selectRows(db, RUN_LIST_COLUMNS, `runs ${NEWEST_FIRST}`),
    (run) => run.siteId,
  );
  const lastUsedAt = (site) => site.runs[0]?.startedAt ?? site.createdAt;
  return sites
    .map((site) => ({ ...site, runs: runsBySite.get(site.id) ?? [] }))
    .sort((a, b) => (lastUsedAt(a) < lastUsedAt(b) ? 1 : -1));
}

export async function getSite(db, id) {
  const [site] = await selectRows(db, SITE_COLUMNS, 'sites WHERE id = ?', [id]);
  if (!site) return null;
  return {
    ...site,
    runs: await selectRows(db, RUN_LIST_COLUMNS, `runs WHERE siteId = ? ${NEWEST_FIRST}`, [id]),
  };
}

const findByName = (db, name) =>
  db.getFirstAsync('SELECT * FROM sites WHERE nameKey = ?', [siteNameKey(name)]);

/** The site of this name, made if need be. A site that has a note keeps it. */
export async function joinSite(db, { newId, name, note, now }) {
  const existing = await findByName(db, name);
  const id = existing?.id ?? newId();
  if (existing) {
    await db.runAsync('UPDATE sites SET note = coalesce(note, ?), updatedAt = ? WHERE id = ?', [
      note,
      now,
      id,
    ]);
  } else {
    const site = { id, name, nameKey: siteNameKey(name), note, createdAt: now, updatedAt: now };
    await insertRows(db, 'sites', Object.keys(site), [site]);
  }
  return getSite(db, id);
}

export async function updateSite(db, { id, name, note, now }) {
  const namesake = await findByName(db, name);
  if (namesake && namesake.id !== id) throw new Refusal(`Another site is already called “${namesake.name}”.`);
  await db.runAsync('UPDATE sites SET name = ?, nameKey = ?, note = ?, updatedAt = ? WHERE id = ?', [
    name,
    siteNameKey(name),
    note,
    now,
    id,
  ]);
}
