import { createHeadlessApp, replay } from '../../dev/simulation/headlessApp.js';
import { testOf } from '../../dev/simulation/scenarioTest.js';
import { clockTime, runPeriod } from '../../utils/present/times.js';
import { eventsOf, fault, quick, samplesOf, thorough } from '../support/scenarios.js';

/** A run 100 s in, whose app state the test sets by hand. */
async function runInHand(line) {
  let setAppState;
  const appState = { onChange: (listener) => (setAppState = listener) && (() => {}) };
  const app = await createHeadlessApp(quick([], { line }), { appState });
  const { finish } = await app.start();
  await app.clock.advance(100_500);
  return { ...app, finish, setAppState };
}

describe('leaving the app', () => {
  test('Control Centre is not leaving', async () => {
    const { setAppState, finish } = await runInHand();
    setAppState('inactive');
    const result = await finish();
    expect(result.events).toEqual([]);
    expect(samplesOf(result, 'latency')).toHaveLength(60);
  });

  test.each([
    [60_000, 'completed'],
    [60_001, 'incomplete'],
  ])('a sleep of %s ms, which stops the monotonic clock, leaves the run %s', async (sleptMs, state) => {
    const { setAppState, clock, finish } = await runInHand();
    setAppState('background');
    clock.jumpWallClock(sleptMs);
    setAppState('active');
    expect(await finish()).toMatchObject({
      run: { state },
      events: [{ type: 'paused', durationMs: sleptMs }],
    });
  });

  test('absences add up', async () => {
    const { run } = await replay(quick([fault('away', 20, 35), fault('away', 100, 35)]));
    expect(run).toMatchObject({
      state: 'incomplete',
      verdictReason: expect.stringContaining('70 s went unobserved'),
    });
  });

  test('setting the clock back does not shorten an absence', async () => {
    const { run } = await replay(quick([fault('away', 20, 90), { kind: 'clockJump', at: 30, bySec: -3600 }]));
    expect(run.state).toBe('incomplete');
  });

  test("time away after the countdown's end is no part of the run", async () => {
    const result = await replay(quick([fault('away', 281, 600)]));
    expect(result).toMatchObject({
      run: { verdict: 'yes' },
      events: [{ type: 'paused', durationMs: 19_000 }],
    });
  });

  test('a frozen app is unobserved time, and not a slow or failed request', async () => {
    const app = await createHeadlessApp(quick());
    const { finish } = await app.start();
    await app.clock.advance(100_010);
    app.clock.freeze(12_000);
    const result = await finish();
    expect(result.events).toMatchObject([{ type: 'paused', cause: 'frozen', durationMs: 12_010 }]);
    expect(result.summary).toMatchObject({ failRatePct: 0, counts: { requests: 57 } });
  });
});

describe('a slow phone', () => {
  test('that reports the background late still loses the whole absence', async () => {
    const { setAppState, clock, finish } = await runInHand();
    clock.freeze(100_000);
    setAppState('background');
    setAppState('active');
    expect((await finish()).run.state).toBe('incomplete');
  });

  test.each([40, 150])('that is slow to notice a %i ms answer does not count that reading', async (rttMs) => {
    const { clock, finish } = await runInHand({ rttMs });
    await clock.advance(4510);
    clock.freeze(900);
    expect(await finish()).toMatchObject({ summary: { counts: { latencies: 59, failures: 0 } }, events: [] });
  });

  test('does not let an old link reading undo a newer report', async () => {
    let report;
    let answerPoll;
    const link = {
      network: async () => 'wifi',
      onChange: (listener) => (report = listener) && (() => {}),
      signal: () => new Promise((resolve) => (answerPoll = resolve)),
    };
    const { clock, start } = await createHeadlessApp(quick(), { link });
    const { finish } = await start();
    await clock.advance(100_010);
    report('cellular');
    answerPoll({ network: 'wifi', signal: -58 });
    expect(eventsOf(await finish(), 'network_switch')).toHaveLength(1);
  });
});

describe('starting and finishing', () => {
  test('double taps make one run and one finish, and the screen stays awake for just that long', async () => {
    const letSleep = jest.fn();
    const keepAwake = jest.fn(() => letSleep);
    const { services } = await createHeadlessApp(quick(), { keepAwake });
    const { liveRun, results, settings } = services;
    await services.open();

    const [run, second] = await Promise.all([1, 2].map(() => liveRun.start(testOf(quick(), settings))));
    expect(second).toBeNull();
    expect(letSleep).not.toHaveBeenCalled();
    await Promise.all([liveRun.stop(run.id), liveRun.stop(run.id)]);

    expect(await results.listSites()).toMatchObject([{ runs: [{ state: 'incomplete' }] }]);
    expect([keepAwake.mock.calls.length, letSleep.mock.calls.length]).toEqual([1, 1]);
  });

  test('a late Stop touches neither the finished run nor the next one', async () => {
    const { services, start } = await createHeadlessApp(quick());
    const { run } = await (await start()).finish();
    await start();
    await services.liveRun.stop(run.id);
    expect((await services.results.getRun(run.id)).run.verdict).toBe('yes');
    expect(services.liveRun.store.getState().phase).toBe('running');
  });

  test('with no network nothing starts or is stored', async () => {
    const { services, start } = await createHeadlessApp(quick(), { link: { network: async () => null } });
    await expect(start()).rejects.toThrow('No network');
    expect(await services.results.listSites()).toEqual([]);
    expect(services.liveRun.store.getState().phase).toBe('idle');
  });
});

describe('the calendar', () => {
  test('a run that crosses midnight shows both dates', async () => {
    const result = await replay(thorough([fault('linkDown', 900, 9)]), {
      startAt: '2026-12-31T23:50-03:30',
      utcOffsetMin: -210,
    });
    expect(runPeriod(result.run)).toBe('31 December 2026, 23:50 to 1 January 2027, 00:20 (UTC−3:30)');
    expect(clockTime(result.run, eventsOf(result, 'drop')[0].t)).toBe('00:05:00');
  });

  test('a run that crosses a daylight-saving change keeps its length and its offset', async () => {
    const app = await createHeadlessApp(thorough(), { startAt: '2027-03-28T01:45+01:00', utcOffsetMin: 60 });
    const { finish } = await app.start();
    await app.clock.advance(900_000);
    app.clock.utcOffsetMin = () => 120;
    const { run } = await finish();
    expect(run.verdict).toBe('yes');
    expect(runPeriod(run)).toBe('28 March 2027, 01:45 to 02:15 (UTC+1)');
  });
});
