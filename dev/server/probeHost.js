import { setTimeout as wait } from 'node:timers/promises';
import express from 'express';
import { PROBE_FILES } from '../../utils/input/probeAddress.js';
import { createJitter } from '../simulation/jitter.js';
import { createProbeFiles } from './probeFiles.js';
import { SHOP_LINE } from './shopLine.js';

const PACE_MS = 5;

/** Serves the probe files under /probe, through a line that PUT /preview/line can delay, throttle, cut or break. */
export function createProbeHost() {
  const files = createProbeFiles();
  const router = express.Router();
  let line;
  let vary;

  function setLine(changes) {
    line = { ...SHOP_LINE, ...changes };
    vary = createJitter(line.jitter, 1);
  }

  async function trickle(response, bytes) {
    const speedFactor = vary.speed(1);
    let allowed = 0;
    let pacedAt = performance.now();
    while (allowed < bytes.length && !response.destroyed) {
      await wait(PACE_MS);
      const sent = Math.floor(allowed);
      const now = performance.now();
      if (!line.cut) allowed += (now - pacedAt) * line.mbps * speedFactor * 125;
      pacedAt = now;
      response.write(bytes.subarray(sent, Math.floor(allowed)));
    }
    response.end();
  }

  const serve = (target, name, send) =>
    router.get(`/probe/${name}`, async (_request, response) => {
      // A cut line swallows a small request for good, and stalls a download until it is mended.
      if (line.cut && target === 'latency') return;
      await wait(vary.rtt(line.rttMs));
      response.set('Cache-Control', 'no-store');
      if (line.broken === target) return response.sendStatus(500);
      await send(response.type(name).set('Content-Length', files[name].length), files[name]);
    });

  setLine({});
  serve('latency', PROBE_FILES.latencyUrl, (response, bytes) => response.end(bytes));
  serve('download', PROBE_FILES.testFileUrl, trickle);
  router.put('/preview/line', express.json(), (request, response) => {
    setLine(request.body);
    response.json(line);
  });
  return router;
}
