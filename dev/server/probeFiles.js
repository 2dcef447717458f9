import { randomBytes } from 'node:crypto';
import { PROBE_FILES } from '../../utils/input/probeAddress.js';
import { LIMITS } from '../../utils/rules/limits.js';

/** The two probe files, by name. Random bytes cannot be compressed, which would inflate the speed. */
export const createProbeFiles = () => ({
  [PROBE_FILES.latencyUrl]: Buffer.from('ok\n'),
  [PROBE_FILES.testFileUrl]: randomBytes(LIMITS.download.fileBytes),
});
