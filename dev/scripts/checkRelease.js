import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';
import { execFileSync } from 'node:child_process';
import { APP_VERSION, inProject } from '../project.js';
import { runExpo } from '../server/expo.js';

const PLATFORMS = ['android', 'ios'];
const MOST_BUNDLE_BYTES = 5_000_000;
const env = { TILLWORTHY_PROBE_URL: 'https://probe.example/files' };

const inExport = (...parts) => inProject('build', 'release', ...parts);
const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));
const exportArgs = [
  'export',
  ...PLATFORMS.flatMap((name) => ['--platform', name]),
  '--output-dir',
  inExport(),
];

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], { env }));
const { android, ios } = config._internal.modResults;

test('a release with no probe address stops and says what to set', () => {
  const unset = { TILLWORTHY_PROBE_URL: '', EXPO_NO_DOTENV: '1' };
  assert.throws(() => runExpo(exportArgs, { env: unset }), /Set TILLWORTHY_PROBE_URL/);
  assert.throws(
    () => runExpo(['config'], { env: { ...unset, EAS_BUILD: 'true' } }),
    /Set TILLWORTHY_PROBE_URL/,
  );
});

test('the config carries the version and the probe address', () => {
  assert.equal(config.version, APP_VERSION);
  assert.equal(config.extra.probeUrl, env.TILLWORTHY_PROBE_URL);
});

test('Android has no backup, and only the permissions that the app uses', () => {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
  ]);
});

test('iOS asks for nothing, and refuses plain http', () => {
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
    [],
  );
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('the signal reader and location are linked on Android, and neither on iOS', () => {
  const autolinking = inProject('node_modules', 'expo', 'bin', 'autolinking');
  const [onAndroid, onIos] = ['android', 'apple'].map((platform) =>
    String(execFileSync(process.execPath, [autolinking, 'resolve', '--platform', platform, '--json'])),
  );
  for (const name of ['app.tillworthy.signalreader.SignalReaderModule', 'expo-location']) {
    assert.deepEqual([onAndroid.includes(name), onIos.includes(name)], [true, false], name);
  }
});

test('both bundles are small, and hold nothing from dev/ or test/', (t) => {
  // Hermes ships no compiler for Linux on Arm, so there the size is that of the JavaScript.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo([...exportArgs, '--source-maps', ...bytecode], { env });

  for (const platform of PLATFORMS) {
    const bundle = inExport(readJson(inExport('metadata.json')).fileMetadata[platform].bundle);
    const ownSources = readJson(`${bundle}.map`).sources.filter((source) => !source.includes('node_modules'));
    const { size } = statSync(bundle);
    t.diagnostic(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
    assert.ok(ownSources.some((source) => source.endsWith('utils/device/phone.js')));
    assert.deepEqual(
      ownSources.filter((source) => /^\/?(dev|test)\//.test(source.replace(inProject(), ''))),
      [],
    );
    assert.ok(size < MOST_BUNDLE_BYTES, `${platform} is ${size} bytes`);
  }
});
