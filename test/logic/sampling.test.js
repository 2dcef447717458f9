import { range } from 'd3-array';
import { createHeadlessApp, replay } from '../../dev/simulation/headlessApp.js';
import { eventsOf, fault, quick, samplesOf } from '../support/scenarios.js';

const timesOf = (samples) => samples.map(({ t }) => t);
const watchTimes = (result) => timesOf(samplesOf(result, 'latency').filter(({ watch }) => watch));
const QUEUEING = { line: { mbps: 1.2, loadedRttMs: 2600 } };

describe('traffic', () => {
  test('a healthy line gets the scheduled requests and one warm-up, whose set-up time is not read', async () => {
    const sent = { latency: 0, download: 0 };
    const answerAfter = (ms, result) =>
      new Promise((resolve) => app.clock.setTimer(() => resolve(result), ms));
    const probe = {
      latency: () =>
        (sent.latency += 1) === 1 ? answerAfter(900, { ms: 900 }) : answerAfter(40, { ms: 40 }),
      download: () => (sent.download += 1) && answerAfter(400, { bytes: 1e6, seconds: 0.4 }),
    };
    const app = await createHeadlessApp(quick(), { createProbe: () => probe });
    const result = await (await app.start()).finish();

    expect(sent).toEqual({ latency: 61, download: 10 });
    expect(timesOf(samplesOf(result, 'latency'))).toEqual([900, ...range(5000, 300_000, 5000)]);
    expect(timesOf(samplesOf(result, 'download'))).toEqual(range(2500, 300_000, 30_000));
    expect(timesOf(samplesOf(result, 'signal'))).toEqual(range(0, 300_000, 2000));
    expect(result.events).toEqual([]);
  });

  test.each([
    ['a lost request', fault('silent', 100, 0.5)],
    ['a refused request', fault('refused', 100, 0.5)],
    ['an answer that takes over a second', fault('line', 100, 0.5, { rttMs: 1200 })],
  ])('%s starts a request every second, to the end', async (_, trouble) => {
    const everySecond = range(101_000, 300_000, 1000).filter((t) => t % 5000 !== 0);
    expect(watchTimes(await replay(quick([trouble])))).toEqual(everySecond);
  });

  test('a request goes out the moment the link is lost, and the moment it returns', async () => {
    const result = await replay(quick([fault('linkDown', 100.6, 1.7)]));
    expect(watchTimes(result).slice(0, 5)).toEqual([100_600, 101_000, 102_000, 102_300, 103_000]);
  });

  test('watch requests enter no figure and raise no high latency', async () => {
    const result = await replay(quick([fault('silent', 100, 1.5), fault('line', 111, 3.5, { rttMs: 900 })]));
    expect(result.summary).toMatchObject({ latP95Ms: 40, counts: { requests: 60, failures: 1 } });
    expect(result.events.map(({ t, type }) => [t, type])).toEqual([
      [100_000, 'timeout'],
      [101_000, 'timeout'],
    ]);
  });

  test.each([
    ['Stop', [fault('silent', 39.9, 9), { kind: 'stop', at: 41.5 }]],
    ['a pause', [fault('silent', 39.9, 2), fault('away', 41.5, 20)]],
    ["the countdown's end", [fault('line', 290, 1, { rttMs: 1500 }), fault('silent', 298.5, 9)]],
  ])('a request cancelled by %s leaves no sample', async (_, faults) => {
    expect(samplesOf(await replay(quick(faults)), 'latency').filter(({ ok }) => !ok)).toEqual([]);
  });

  test('slots missed while away are skipped, not bunched', async () => {
    const times = timesOf(samplesOf(await replay(quick([fault('away', 101, 41)])), 'latency'));
    expect(times.filter((t) => t >= 100_000 && t <= 150_000)).toEqual([100_000, 145_000, 150_000]);
  });
});

describe('own load', () => {
  test('queueing behind the download is no trouble at all', async () => {
    const result = await replay(quick([], QUEUEING));
    expect(samplesOf(result, 'latency').filter(({ loaded }) => loaded)).toHaveLength(10);
    expect(watchTimes(result)).toEqual([]);
    expect(result.events).toEqual([]);
  });

  test('a short wait between two progress reports is loaded too', async () => {
    const { summary } = await replay(quick([], { line: { mbps: 0.6, loadedRttMs: 100 } }));
    expect(summary).toMatchObject({ latP95Ms: 40, counts: { latencies: 30 } });
  });

  test('queueing makes no drop while watch requests are going out', async () => {
    const { summary } = await replay(quick([fault('silent', 20, 0.5)], QUEUEING));
    expect(summary).toMatchObject({ drops: 0, counts: { failures: 1 } });
  });

  test.each([33, 34.9, 35])(
    'an outage that stalls a download at %s s is timed like any other',
    async (at) => {
      const outage = [fault('silent', at, 43.4 - at)];
      for (const line of [{}, QUEUEING]) {
        expect(eventsOf(await replay(quick(outage, line)), 'drop')).toMatchObject([
          { t: 32_500, endT: 43_500 },
        ]);
      }
    },
  );
});
