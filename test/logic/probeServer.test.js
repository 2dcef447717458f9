import { createHeadlessApp, replay } from '../../dev/simulation/headlessApp.js';
import { checkAddresses } from '../../utils/run/checkAddresses.js';
import { eventsOf, fault, quick, samplesOf } from '../support/scenarios.js';

const download = { target: 'download' };
const latency = { target: 'latency' };

test('a download that breaks counts at the speed it reached', async () => {
  const result = await replay(quick([fault('refused', 34.6, 1, download)], { line: { mbps: 2 } }));
  expect(samplesOf(result, 'download')[1]).toMatchObject({ ok: false, cause: 'unreachable' });
  expect(result.summary).toMatchObject({ dlMinMbps: expect.closeTo(1.9, 1), counts: { downloads: 10 } });
});

test('a download that overlaps a drop enters no figure', async () => {
  const result = await replay(quick([fault('silent', 32.6, 12)]));
  expect(result.summary).toMatchObject({ dlMinMbps: 20, counts: { downloads: 9 } });
  expect(eventsOf(result, 'slow_speed')).toEqual([]);
});

test.each([
  ['is refused', fault('refused', 0, 300, download)],
  ['sends nothing', fault('line', 0, 300, { mbps: 0 })],
])('a test file that %s while latency is answered fails the run', async (_, trouble) => {
  const result = await replay(quick([trouble]));
  expect(result.run).toMatchObject({
    state: 'failed',
    verdictReason: expect.stringMatching(/^Speed test server unreachable/),
  });
  expect(samplesOf(result, 'download')).toHaveLength(3);
});

test.each(['silent', 'refused', 'linkDown', 'portal'])(
  '%s after two bad tries is not blamed on the server',
  async (kind) => {
    const { run } = await replay(
      quick([fault('status', 0, 40, { ...download, code: 503 }), fault(kind, 61, 100)]),
    );
    expect(run).toMatchObject({ state: 'completed', verdict: 'no' });
  },
);

test('a good download between bad tries starts the count again', async () => {
  const { run } = await replay(quick([fault('wrongFile', 0, 40), fault('wrongFile', 90, 40)]));
  expect(run.verdict).toBe('yes');
});

test('two error statuses from the latency address are no drop, failure or reading', async () => {
  const { run, summary } = await replay(quick([fault('status', 99, 10, { ...latency, code: 503 })]));
  expect(run.verdict).toBe('yes');
  expect(summary).toMatchObject({ drops: 0, failRatePct: 0, counts: { latencies: 58 } });
});

test('three good downloads with no latency answer fail the run, and charge the shop with nothing', async () => {
  const { run, summary, events } = await replay(quick([fault('refused', 50, 300, latency)]));
  expect(run).toMatchObject({
    state: 'failed',
    verdictReason: expect.stringMatching(/^Latency server unreachable/),
  });
  expect({ ...summary, events }).toMatchObject({ drops: 0, failRatePct: 0, events: [] });
});

test('a latency address that only times out does not clear the site', async () => {
  const { summary } = await replay(quick([], { line: { rttMs: 2500 } }));
  expect(summary.advice[0]).toContain('or this network blocks it or is very slow');
});

test('one good download inside a drop raises a doubt about the server', async () => {
  const { summary } = await replay(quick([fault('refused', 50, 30, latency)]));
  expect(summary.advice.join(' ')).toContain('test server may share the blame');
});

test.each([
  [fault('linkStale', 0, 60), 'works'],
  [fault('refused', 0, 60), 'could not be reached'],
  [fault('silent', 0, 60), 'did not answer in time'],
  [fault('status', 0, 60, { ...download, code: 404 }), 'HTTP 404'],
  [fault('portal', 0, 60), 'redirected to another host'],
  [fault('wrongFile', 0, 60), 'is not the test file'],
])('the address check names what it finds: %j', async (trouble, finding) => {
  const { services, clock, start } = await createHeadlessApp(quick([trouble]));
  await start();
  const checking = checkAddresses({ probe: services.createProbe(), clock });
  await clock.advance(20_000);
  expect((await checking).download).toEqual({
    ok: finding === 'works',
    message: expect.stringContaining(finding),
  });
});
