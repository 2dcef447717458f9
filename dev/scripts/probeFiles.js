import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { inProject } from '../project.js';
import { createProbeFiles } from '../server/probeFiles.js';
import { runWithPaths } from './cli.js';

await runWithPaths(([folder = inProject('probe-files')]) => {
  mkdirSync(folder, { recursive: true });
  for (const [name, bytes] of Object.entries(createProbeFiles())) {
    writeFileSync(path.join(folder, name), bytes);
    console.log(`Wrote ${path.join(folder, name)}`);
  }
  console.log('Put both in one folder on an HTTPS host, and set TILLWORTHY_PROBE_URL to its address.');
});
