// Runs in a browser page, where the real probe goes through XMLHttpRequest as it does on a phone.
import { conditionsAt } from '../../dev/simulation/conditions.js';
import { createJitter } from '../../dev/simulation/jitter.js';
import { clock } from '../../utils/device/clock.js';
import { createProbe } from '../../utils/device/probe.js';
import { createFakeProbe } from './fakeProbe.js';

const PROBES = {
  real: ({ url }) =>
    createProbe({ latencyUrl: url, testFileUrl: url }, { clock, newId: () => crypto.randomUUID() }),
  fake: ({ scenario }) =>
    createFakeProbe({
      clock,
      line: { now: () => conditionsAt(scenario, 0), msUntilChange: () => Infinity, vary: createJitter(0, 1) },
    }),
};

/** Sends one request, aborting it after `abortAfterMs`. Resolves to { result, reported }, the bytes last reported. */
window.tryProbe = async ({ probe, method, abortAfterMs = 20_000, ...target }) => {
  let reported = 0;
  const onProgress = (bytes) => (reported = bytes);
  const result = await PROBES[probe](target)[method]({
    signal: AbortSignal.timeout(abortAfterMs),
    onProgress,
  });
  return { result, reported };
};
