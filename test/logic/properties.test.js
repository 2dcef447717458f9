import { pairs } from 'd3-array';
import fc from 'fast-check';
import { replay } from '../../dev/simulation/headlessApp.js';
import { liveView } from '../../utils/present/liveView.js';
import { reportHtml } from '../../utils/present/pdf/reportHtml.js';
import { reportModel } from '../../utils/present/reportModel.js';
import { reportText } from '../../utils/present/reportText.js';
import { elapsedOf } from '../../utils/present/times.js';
import { DEFAULT_UNITS } from '../../utils/present/units.js';
import { conclude } from '../../utils/rules/conclude.js';
import { eventsOf, fault, quick, thorough } from '../support/scenarios.js';

const SEED = 20270107;

const seconds = (min, max) => fc.integer({ min: Math.round(min * 100), max: max * 100 }).map((n) => n / 100);
const timed = (fields) => fc.record({ at: seconds(0, 300), for: seconds(0.1, 70), ...fields });
const kinds = (...names) => ({ kind: fc.constantFrom(...names) });
const target = fc.constantFrom('latency', 'download');

const anyFault = fc.oneof(
  {
    weight: 6,
    arbitrary: timed(
      kinds('silent', 'refused', 'linkDown', 'linkStale', 'wrongFile', 'portal', 'away', 'stop'),
    ),
  },
  timed({ ...kinds('status', 'refused'), target, code: fc.constant(503) }),
  timed({ ...kinds('line'), rttMs: seconds(5, 2500), mbps: seconds(0, 5) }),
  timed({
    ...kinds('line'),
    network: fc.constantFrom('wifi', 'cellular', 'ethernet'),
    signal: fc.constant(null),
  }),
);
const goodLine = fc.record({
  rttMs: seconds(5, 190),
  mbps: seconds(1.1, 40),
  loadedRttMs: fc.option(seconds(200, 4000)),
});
const anyScenario = fc
  .tuple(
    fc.array(anyFault, { maxLength: 6 }),
    goodLine,
    fc.constantFrom(['wifi', -58], ['wifi', -80], ['wifi', null], ['cellular', 3], ['cellular', 1]),
  )
  .map(([faults, line, [network, signal]]) => quick(faults, { network, line: { ...line, signal } }));

const holds = (numRuns, arbitrary, assertion) =>
  fc.assert(fc.asyncProperty(arbitrary, assertion), { seed: SEED, numRuns });

describe('on any network', () => {
  const results = [];
  beforeAll(async () => {
    for (const scenario of fc.sample(anyScenario, { seed: SEED, numRuns: 250 }))
      results.push(await replay(scenario));
  });

  test('the sample holds every outcome', () => {
    expect(new Set(results.map(({ run }) => run.verdict ?? run.state))).toEqual(
      new Set(['yes', 'no', 'incomplete', 'failed']),
    );
  });

  test('downtime never exceeds observed time', () => {
    for (const { run, summary } of results) {
      expect(Math.round((summary.downtimeSec + summary.unobservedSec) * 1000)).toBeLessThanOrEqual(
        elapsedOf(run),
      );
    }
  });

  test('drops never overlap', () => {
    for (const [earlier, later] of results.flatMap((result) => pairs(eventsOf(result, 'drop')))) {
      expect(later.t).toBeGreaterThanOrEqual(earlier.endT);
    }
  });

  test('every NO has advice beyond the peak-time schedule, and none on mobile data mentions a router', () => {
    for (const { run, summary } of results.filter((result) => result.run.verdict === 'no')) {
      expect(summary.advice[0]).not.toMatch(/^Run the peak-time/);
      if (run.network === 'cellular') expect(summary.advice.join(' ')).not.toMatch(/router|access point/i);
    }
  });

  test('stored samples give the stored result again, with no NaN lost on the way', () => {
    for (const { run, summary, samples } of results.filter((result) => result.run.verdict)) {
      expect(conclude({ run, samples, elapsedMs: elapsedOf(run), ending: 'measured' })).toMatchObject({
        run,
        summary,
      });
    }
  });

  test('nothing that is shown holds NaN or a missing value', () => {
    for (const result of results) {
      const report = reportModel(result, DEFAULT_UNITS);
      const { readings, newestEvents } = liveView(result.run, result.samples, DEFAULT_UNITS);
      const shown = [
        reportText(report),
        reportHtml(report, { regular: '', bold: '' }),
        JSON.stringify([readings, newestEvents]),
      ];
      expect(shown.join('').match(/.{0,40}(NaN|undefined|null|Infinity)/)).toBeNull();
    }
  });
});

test('an observed outage of 10 s or more never gets YES', () =>
  holds(
    30,
    fc.tuple(
      fc.constantFrom('silent', 'refused', 'linkDown', 'portal'),
      seconds(0, 1790),
      seconds(10, 14),
      goodLine,
    ),
    async ([kind, at, length, line]) => {
      expect((await replay(thorough([fault(kind, at, length)], { line }))).run.verdict).toBe('no');
    },
  ));

test('a fault of the phone or the probe server never gets NO', () => {
  const notTheShop = fc.oneof(
    timed(kinds('linkStale', 'wrongFile', 'away')),
    timed({ ...kinds('status'), target, code: fc.constant(500) }),
    timed({ ...kinds('clockJump'), bySec: seconds(-7200, 7200) }),
  );
  return holds(120, fc.tuple(fc.array(notTheShop, { maxLength: 4 }), goodLine), async ([faults, line]) => {
    const { run, summary } = await replay(quick(faults, { line }));
    expect(run.verdict).not.toBe('no');
    expect(summary.drops).toBe(0);
  });
});
