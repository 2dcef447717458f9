import { replay } from '../../dev/simulation/headlessApp.js';
import { eventsOf, fault, ON_MOBILE, quick, thorough } from '../support/scenarios.js';

const dropsIn = async (faults, more) => eventsOf(await replay(quick(faults, more)), 'drop');
const toMobile = (at, length, more) => fault('line', at, length, { network: 'cellular', signal: 1, ...more });
const toWifi = (at, length) => fault('line', at, length, { network: 'wifi', signal: -50, rttMs: 900 });

describe('edges and causes', () => {
  test.each([
    ['two failures are no drop', [fault('silent', 100, 1.5)], []],
    [
      'three are, with midway edges',
      [fault('silent', 100, 2.5)],
      [{ t: 97_500, endT: 102_500, cause: 'upstream' }],
    ],
    [
      'a link report gives the start',
      [fault('linkDown', 101.3, 6)],
      [{ t: 101_300, endT: 107_300, cause: 'link_lost' }],
    ],
    ['a blink of the link is a drop', [fault('linkDown', 101.3, 0.3)], [{ durationMs: 300 }]],
    [
      'a late link report does not shorten an outage',
      [fault('silent', 100.1, 9.7), fault('linkDown', 106.5, 3.3)],
      [{ t: 102_500, endT: 109_800 }],
    ],
    [
      'an early one is not dismissed',
      [fault('linkStale', 101, 0.1), fault('linkDown', 101.1, 2.8)],
      [{ cause: 'link_lost' }],
    ],
    [
      'nor is one that nothing disproved',
      [fault('silent', 295.1, 10), fault('linkStale', 298.2, 5)],
      [{ durationMs: 1800 }],
    ],
    ['the warm-up hides no outage', [fault('silent', 0, 3.5)], [{ t: 0, endT: 3500 }]],
    [
      'nor does the one after a pause',
      [fault('away', 90, 10.1), fault('silent', 100, 6.9)],
      [{ t: 100_100, endT: 106_500 }],
    ],
    [
      'a download does not split a drop',
      [fault('line', 50, 50, { rttMs: 2500, mbps: 4 })],
      [{ t: 47_500, endT: 99_500 }],
    ],
    ['a false blink is not', [fault('linkStale', 101.3, 0.02)], []],
    [
      'a link drop ends at the first success',
      [fault('linkDown', 101, 5), fault('silent', 105, 9.5)],
      [{ t: 101_000, endT: 115_000 }],
    ],
    [
      'an outage seen both ways is one drop',
      [fault('silent', 98, 10), fault('linkDown', 107, 5)],
      [{ t: 97_500, endT: 112_000 }],
    ],
    [
      'a false report hides no outage',
      [fault('linkStale', 50, 200), fault('silent', 100.5, 10)],
      [{ durationMs: 10_000, cause: 'upstream' }],
    ],
    ['an outage from the start begins at 0', [fault('silent', 0, 10.5)], [{ t: 0, endT: 10_500 }]],
    [
      'weak signal just before',
      [fault('line', 90, 20, { signal: -84 }), fault('linkDown', 101, 9)],
      [{ cause: 'weak_signal' }],
    ],
    [
      'weak signal long before',
      [fault('line', 20, 20, { signal: -84 }), fault('linkDown', 101, 9)],
      [{ cause: 'link_lost' }],
    ],
    ['a sign-in page', [fault('portal', 100, 120)], [{ cause: 'redirected' }]],
    [
      'time away is no downtime',
      [fault('linkDown', 100, 50), fault('away', 110, 30)],
      [{ t: 100_000, endT: 150_000, durationMs: 20_000 }],
    ],
    ['an outage while away was not observed', [fault('away', 101, 30), fault('linkDown', 105, 20)], []],
  ])('%s', async (_, faults, drops) => {
    expect(await dropsIn(faults)).toMatchObject(drops);
  });

  test.each(['silent', 'refused', 'portal', 'linkDown'])(
    '%s throughout is a NO for no internet',
    async (kind) => {
      const { run, summary } = await replay(quick([fault(kind, 0, 400)]));
      expect(run).toMatchObject({ verdict: 'no', verdictReason: expect.stringContaining('no internet') });
      expect(summary).toMatchObject({ downtimeSec: 300, latMedianMs: null, dlP10Mbps: null });
      expect(summary.advice[0]).toContain('sign-in page');
    },
  );
});

describe('network switches', () => {
  test('Wi-Fi, none, mobile data is one switch, and a drop until Wi-Fi answers', async () => {
    const result = await replay(
      quick([fault('linkDown', 101, 2), toMobile(102, 40, { rttMs: 900, mbps: 2 })]),
    );
    expect(eventsOf(result, 'network_switch').map(({ t }) => t)).toEqual([103_000, 142_000]);
    expect(eventsOf(result, 'drop')).toMatchObject([{ t: 101_000, endT: 142_000, cause: 'fallback' }]);
    expect(result.summary).toMatchObject({ latP95Ms: 40, dlMinMbps: 20, signalAvg: -58, signalMin: -58 });
  });

  test('a fallback in the first moment is not taken for a sign-in page', async () => {
    const { summary } = await replay(quick([toMobile(0.01, 400)]));
    expect(summary.advice[0]).toContain('Wi-Fi gave way to mobile data');
  });

  test('a fallback is not named as a cause of unobserved time', async () => {
    const { run } = await replay(quick([toMobile(20, 5), fault('away', 100, 70)]));
    expect(run.verdictReason).toContain('70 s went unobserved while the app was away. ');
  });

  test('a YES flags a switch too', async () => {
    const { run } = await replay(thorough([toMobile(101, 3)]));
    expect(run).toMatchObject({
      verdict: 'yes',
      verdictReason: expect.stringContaining('switched from Wi-Fi'),
    });
  });

  test('time on Wi-Fi during a mobile test is unobserved, whatever happens there', async () => {
    const { run, summary } = await replay(quick([toWifi(101, 40), fault('silent', 110, 15)], ON_MOBILE));
    expect(run).toMatchObject({ network: 'cellular', verdict: 'yes' });
    expect(summary).toMatchObject({
      drops: 0,
      unobservedSec: 40,
      latP95Ms: 40,
      signalAvg: 4,
      failRatePct: 0,
    });
  });

  test('over a minute of it leaves no verdict', async () => {
    const { run } = await replay(quick([toWifi(101, 100)], ON_MOBILE));
    expect(run).toMatchObject({
      state: 'incomplete',
      verdict: null,
      verdictReason: expect.stringContaining('switched'),
    });
  });

  test('the network under test is the one active at Start', async () => {
    const result = await replay(quick([toMobile(0, 400, { signal: 3 })]));
    expect(result).toMatchObject({ run: { network: 'cellular', verdict: 'yes' }, events: [] });
  });
});

test('weak signal is logged once a spell, with its length', async () => {
  const spells = [
    fault('line', 20, 10, { signal: -76 }),
    fault('line', 50, 30, { signal: -75 }),
    fault('line', 100, 40, { signal: -88 }),
  ];
  expect(eventsOf(await replay(quick(spells)), 'weak_signal')).toMatchObject([
    { t: 20_000, durationMs: 10_000 },
    { t: 100_000, durationMs: 40_000, detail: 'Weak for 40 s, down to −88 dBm.' },
  ]);
});
