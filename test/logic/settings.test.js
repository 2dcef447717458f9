import { addressesInFolder } from '../../utils/input/probeAddress.js';
import { launch } from '../support/launch.js';

const holding = (text) => ({
  keyValueStore: { getItem: async (key) => (key === 'tillworthy.settings.v1' ? text : null) },
});

test('settings of format 1 open whole', async () => {
  const stored = {
    defaultEmail: 'office@shop.example',
    lastEmail: 'help@isp.example',
    defaultDurationSec: 1800,
    speedUnit: 'MB/s',
    wifiSignalUnit: 'bars',
    testFileUrl: 'https://own.example/file',
    latencyUrl: 'https://own.example/ping',
  };
  expect((await launch(holding(JSON.stringify(stored)))).settings.store.getState()).toEqual(stored);
});

test.each(['{"speedUnit', 'null', '7', '[]', '"text"', ''])(
  'corrupt settings, %j, give the defaults',
  async (text) => {
    const { settings } = await launch(holding(text));
    expect(settings.store.getState()).toMatchObject({
      defaultDurationSec: 300,
      latencyUrl: 'https://probe.example/ping.txt',
    });
  },
);

test('a damaged field does not take the others with it', async () => {
  const { settings } = await launch(
    holding('{"defaultDurationSec": 7, "latencyUrl": "ftp://x", "speedUnit": "MB/s"}'),
  );
  expect(settings.store.getState()).toEqual({ ...settings.defaults, speedUnit: 'MB/s' });
});

test("a new build's probe address reaches those who never changed it", async () => {
  const { settings, keyValueStore } = await launch();
  await settings.update({ ...settings.defaults, speedUnit: 'MB/s' });
  const updated = await launch({ keyValueStore, builtInAddresses: addressesInFolder('new.example') });
  expect(updated.settings.store.getState()).toMatchObject({
    speedUnit: 'MB/s',
    latencyUrl: 'https://new.example/ping.txt',
  });
});

test('only a changed default recipient displaces the last one used', async () => {
  const { settings } = await launch();
  await settings.update({ defaultEmail: 'a@shop.example' });
  await settings.update({ lastEmail: 'b@shop.example' });
  await settings.update({ defaultEmail: 'a@shop.example' });
  expect(settings.store.getState().lastEmail).toBe('b@shop.example');
  await settings.update({ defaultEmail: 'c@shop.example' });
  expect(settings.store.getState().lastEmail).toBeNull();
});

test('a change that could not be saved is not shown as saved', async () => {
  const { settings, keyValueStore } = await launch();
  keyValueStore.setItem = () => Promise.reject(new Error('full'));
  await expect(settings.update({ speedUnit: 'MB/s' })).rejects.toThrow('full');
  expect(settings.store.getState().speedUnit).toBe('Mbps');
});
