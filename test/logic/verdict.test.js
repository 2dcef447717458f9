import { replay } from '../../dev/simulation/headlessApp.js';
import { openSqlJsDatabase } from '../../dev/simulation/sqlJsDatabase.js';
import { failedChecks, runChecks } from '../../utils/rules/checks.js';
import { timeSlotOf } from '../../utils/rules/timeSlots.js';
import { quantity } from '../../utils/rules/words/quantities.js';
import { eventsOf, fault, quick, thorough } from '../support/scenarios.js';

const AT_THE_LIMITS = {
  drops: 1,
  downtimeSec: 5,
  failRatePct: 1.999,
  latP95Ms: 500,
  latMedianMs: 200,
  dlP10Mbps: 1,
  signalAvg: -70,
  signalUnit: 'dBm',
};

test.each([
  [{}, []],
  [{ downtimeSec: 5.001 }, ['drops']],
  [{ drops: 2 }, ['drops']],
  [{ failRatePct: 2 }, ['failRate']],
  [{ latP95Ms: 500.001 }, ['latP95']],
  [{ latMedianMs: 200.001 }, ['latMedian']],
  [{ dlP10Mbps: 0.999 }, ['speed']],
  [{ signalAvg: -70.001 }, ['signal']],
  [{ signalAvg: 2, signalUnit: 'bars' }, []],
  [{ signalAvg: 1.999, signalUnit: 'bars' }, ['signal']],
  [{ signalAvg: null, signalUnit: 'none' }, []],
  [
    { dlP10Mbps: null, latMedianMs: null, latP95Ms: null, failRatePct: null },
    ['failRate', 'latP95', 'latMedian', 'speed'],
  ],
])('on every limit, with %j, these fail: %j', (change, ids) => {
  expect(failedChecks(runChecks({ ...AT_THE_LIMITS, ...change }, 1800)).map(({ id }) => id)).toEqual(ids);
});

test('a line exactly on its limits passes, and the reason says which are close', async () => {
  const { run } = await replay(
    thorough([fault('linkDown', 20.5, 5)], { line: { rttMs: 200, mbps: 1, signal: -70 } }),
  );
  expect(run.verdict).toBe('yes');
  expect(run.verdictReason).toMatch(/close to the limit for drops .*latency .*speed .*signal/);
});

test.each([
  ['high_latency', 'wifi', { rttMs: 300 }, { rttMs: 300.1 }],
  ['slow_speed', 'wifi', { mbps: 1 }, { mbps: 0.999 }],
  ['weak_signal', 'wifi', { signal: -75 }, { signal: -76 }],
  ['weak_signal', 'cellular', { signal: 2 }, { signal: 1 }],
])('%s on %s is logged past its limit, not on it', async (type, network, onLimit, pastLimit) => {
  expect(eventsOf(await replay(quick([], { network, line: onLimit })), type)).toEqual([]);
  expect(eventsOf(await replay(quick([], { network, line: pastLimit })), type)).not.toEqual([]);
});

test('percentiles interpolate as PERCENTILE.INC does', async () => {
  const speeds = [0.8, 2, 4, 5, 8, 10, 16, 20, 25, 40];
  const { summary } = await replay(quick(speeds.map((mbps, i) => fault('line', i * 30, 30, { mbps }))));
  expect(summary).toMatchObject({ dlMinMbps: 0.8, dlP10Mbps: 1.88, dlMedianMbps: 9 });
});

test.each([
  [200.04, 'ms', '200.04 ms'],
  [187.4, 'ms', '187 ms'],
  [0.9996, 'Mbps', '0.9996 Mbps'],
  [0.002, 'Mbps', '0.002 Mbps'],
  [-70.3, 'dBm', '−70.3 dBm'],
  [1.96, 'bars', '1.96 bars'],
  [1.96, '%', '1.96%'],
  [5.02, 's', '5.02 s'],
  [null, 'ms', '–'],
])('%s %s is shown as %s', (value, unit, text) => {
  expect(quantity(value, unit)).toBe(text);
});

test('the reason names the first failure, and the advice covers them all', async () => {
  const { run, summary } = await replay(quick([], { line: { rttMs: 250, mbps: 0.9, signal: -72 } }));
  expect(run.verdictReason).toBe('High latency: a typical response took 250 ms. The limit is 200 ms.');
  expect(summary.advice[0]).toMatch(/−72 dBm.*access point/);
  expect(summary.advice[1]).toMatch(/250 ms.*0\.9 Mbps.*dedicated network/);
});

test.each([
  ['08:59', 'other'],
  ['09:00', 'morning'],
  ['10:59', 'morning'],
  ['11:00', 'other'],
  ['12:00', 'lunch'],
  ['13:59', 'lunch'],
  ['14:00', 'other'],
  ['17:00', 'evening'],
  ['18:59', 'evening'],
  ['19:00', 'other'],
])('%s in India is %s', (time, slot) => {
  expect(timeSlotOf(Date.parse(`2027-01-07T${time}+05:30`), 330)).toBe(slot);
});

test('peak-time advice lasts until completed runs cover all three slots', async () => {
  const database = await openSqlJsDatabase();
  const adviceAt = async (time, faults) =>
    (await replay(quick(faults), { database, startAt: `2027-01-07T${time}Z` })).summary.advice.join(' ');

  expect(await adviceAt('09:20')).toMatch(/missing: lunch \(12:00–13:59\) and evening \(17:00–18:59\)/);
  await adviceAt('12:30', [{ kind: 'stop', at: 10 }]);
  expect(await adviceAt('17:10')).toMatch(/missing: lunch \(12:00–13:59\)\./);
  expect(await adviceAt('12:40')).toBe('');
});
