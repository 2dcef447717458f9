import { test as base, expect } from '@playwright/test';
import { buildSync } from 'esbuild';
import { startAwkwardServer } from '../support/awkwardServer.js';
import { fault, quick } from '../support/scenarios.js';

const [{ text: content }] = buildSync({
  entryPoints: ['test/support/probeTrial.js'],
  bundle: true,
  write: false,
}).outputFiles;

const test = base.extend({
  server: async ({ page }, provide) => {
    const server = await startAwkwardServer();
    await page.goto(`${server.url}/page`);
    await page.addScriptTag({ content });
    const send = (path, trial) =>
      page.evaluate((one) => window.tryProbe(one), { probe: 'real', url: `${server.url}/${path}`, ...trial });
    await provide({ ...server, send });
    server.close();
  },
});

const during = (kind, more) => quick([fault(kind, 0, 9, more)]);
const failure = (cause, more) => ({ result: { cause, ...more }, reported: 0 });
const SOME = expect.any(Number);

// Each row is a real server's behaviour, the scenario that stands for it, and what both probes must report.
const CONTRACT = [
  ['latency', 'small', quick(), { result: { ms: SOME }, reported: 0 }],
  ['download', 'file', quick(), { result: { bytes: 1_000_000, seconds: SOME }, reported: SOME }],
  ['download', 'page', during('wrongFile'), failure('wrong_body')],
  ...['latency', 'download'].flatMap((method) => [
    [method, 'error', during('status', { target: method, code: 500 }), failure('status', { status: 500 })],
    [method, 'portal', during('portal'), failure('redirected')],
    [method, 'reset', during('refused'), failure('unreachable')],
    [method, 'stall', during('silent'), failure('unreachable'), 500],
  ]),
];

for (const probe of ['real', 'fake']) {
  test(`the ${probe} probe keeps the contract`, async ({ server }) => {
    for (const [method, path, scenario, outcome, abortAfterMs] of CONTRACT) {
      expect(await server.send(path, { probe, method, scenario, abortAfterMs }), `${method} ${path}`).toEqual(
        outcome,
      );
    }
  });

  test(`the ${probe} probe reports the bytes of a trickle before it is cut off`, async ({ server }) => {
    const scenario = quick([], { line: { mbps: 0.3 } });
    const { result, reported } = await server.send('trickle', {
      probe,
      method: 'download',
      scenario,
      abortAfterMs: 3000,
    });
    expect(result).toEqual({ cause: 'unreachable' });
    expect(reported).toBeGreaterThan(0);
  });
}

test('a body that never ends is cut off', async ({ server }) => {
  expect((await server.send('endless', { method: 'download' })).result.bytes).toBeGreaterThan(5_000_000);
  expect(await server.send('endless', { method: 'latency' })).toEqual(failure('wrong_body'));
});

test('a broken download has reported how far it came', async ({ server }) => {
  expect(await server.send('breaks', { method: 'download' })).toEqual({
    ...failure('unreachable'),
    reported: 300_000,
  });
});

test('a small body is not the test file, and a redirect on the same host is followed', async ({ server }) => {
  expect((await server.send('small', { method: 'download' })).result).toEqual({ cause: 'wrong_body' });
  expect((await server.send('moved', { method: 'download' })).result.bytes).toBe(1_000_000);
});

test('no two requests share an address or a cache', async ({ server }) => {
  await server.send('small', { method: 'latency' });
  await server.send('small', { method: 'latency' });
  const [first, second] = server.requests.filter(({ url }) => url.startsWith('/small'));
  expect(first.url).not.toBe(second.url);
  expect(first.headers['cache-control']).toBe('no-cache, no-store');
});
