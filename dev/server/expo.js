import { execFileSync, spawn } from 'node:child_process';
import { inProject } from '../project.js';

const CLI = inProject('node_modules', 'expo', 'bin', 'cli');

// Without the last of these, Expo downloads DevTools and announces itself on the local network.
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const withQuietEnv = ({ env, ...options } = {}) => ({
  ...options,
  env: { ...process.env, ...QUIET, ...env },
});

export const startExpo = (args, options) => spawn(process.execPath, [CLI, ...args], withQuietEnv(options));

/** Returns what the command printed, and throws with its errors if it fails. */
export const runExpo = (args, options) =>
  execFileSync(process.execPath, [CLI, ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    ...withQuietEnv(options),
  });

export const PREVIEW_EXPORT = inProject('build', 'preview');

/** Builds the preview as a production export, for tests, screenshots and benchmarks. */
export function exportPreview() {
  console.error('Building the preview…');
  runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_EXPORT], { cwd: inProject('dev') });
}
