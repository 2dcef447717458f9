import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { DURATIONS_SEC } from '../../utils/rules/limits.js';

const amount = z.number().nonnegative();
const network = z.enum(['wifi', 'cellular']);
const target = z.enum(['latency', 'download']);
const line = z.object({
  rttMs: amount,
  loadedRttMs: amount.nullish(),
  mbps: amount,
  signal: z.number().nullable(),
});

const lasting = (kind, fields) => z.object({ kind: z.literal(kind), at: amount, for: amount, ...fields });
const fault = z.discriminatedUnion('kind', [
  lasting(['silent', 'linkDown', 'linkStale', 'wrongFile', 'portal', 'away']),
  lasting('refused', { target: target.optional() }),
  lasting('status', { target, code: z.int().min(100).max(599) }),
  lasting('line', {
    ...line.partial().shape,
    network: z
      .enum([...network.options, 'ethernet', 'other'])
      .or(z.enum(['vpn', 'bluetooth', 'wimax', 'unknown']).transform(() => 'other'))
      .optional(),
  }),
  z.object({ kind: z.literal('stop'), at: amount }),
  z.object({ kind: z.literal('clockJump'), at: amount, bySec: z.number() }),
]);

const scenarioSchema = z.object({
  name: z.string().optional(),
  durationSec: z.literal(DURATIONS_SEC),
  network,
  site: z.object({ name: z.string().min(1), note: z.string().nullish() }).optional(),
  seed: z.int().optional(),
  startAt: z.iso.datetime({ offset: true }).optional(),
  line: line.extend({ jitter: amount.max(1).optional() }),
  faults: z.array(fault).default([]),
});

/** Throws an error that names the file and each bad field. `expect` is left out. */
export function readScenario(file) {
  try {
    const { data, error } = scenarioSchema.safeParse(
      JSON.parse(new TextDecoder().decode(readFileSync(file))),
    );
    if (error) throw new Error(z.prettifyError(error));
    return data;
  } catch (error) {
    throw new Error(`${file}: ${error.message}`);
  }
}
