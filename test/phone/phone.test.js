import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Alert, AppState, Platform } from 'react-native';
import { createLinkMonitor } from '../../utils/device/link.js';
import { createPhone } from '../../utils/device/phone.js';
import { createSignalPermission } from '../../utils/device/signalPermission.js';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('axios', () => ({ get: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { probeUrl: 'https://probe.example/p' } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'random' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
// It offers no way to read coordinates, so a test would fail if the app tried.
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-sqlite', () => ({}));

beforeEach(() => jest.clearAllMocks());

describe('the link', () => {
  const reader = (dBm, level) => ({ wifiDbm: async () => dBm, cellularLevel: async () => level });
  const on = (type, details) => ({ type, isConnected: true, isInternetReachable: false, details });

  test("netinfo's own requests are turned off, once, and no network name is asked for", () => {
    createPhone();
    expect(NetInfo.configure.mock.calls).toEqual([[{ reachabilityShouldRun: expect.any(Function) }]]);
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test.each([
    ['Wi-Fi from the module', on('wifi', { strength: 99 }), reader(-41), { network: 'wifi', signal: -41 }],
    ["Android's mark for no reading", on('wifi'), reader(-127), { network: 'wifi', signal: null }],
    ['no Wi-Fi reading', on('wifi'), reader(null), { network: 'wifi', signal: null }],
    ['zero bars', on('cellular'), reader(-41, 0), { network: 'cellular', signal: 0 }],
    [
      'a module that throws',
      on('wifi'),
      { wifiDbm: () => Promise.reject(new Error()) },
      { network: 'wifi', signal: null },
    ],
    [
      "Wi-Fi from netinfo's level",
      on('wifi', { strength: 66 }),
      null,
      { network: 'wifi', signal: -70, capped: false },
    ],
    ['the top level', on('wifi', { strength: 99 }), null, { network: 'wifi', signal: -55, capped: true }],
    ['Wi-Fi on iOS', on('wifi', {}), null, { network: 'wifi', signal: null }],
    ['cellular without the module', on('cellular', {}), null, { network: 'cellular', signal: null }],
    ['a VPN', on('vpn'), reader(-41, 3), { network: 'other', signal: null }],
    ['no link', { type: 'none', isConnected: false }, reader(-41, 3), { network: null, signal: null }],
  ])('reads %s', async (_, state, signalReader, reading) => {
    NetInfo.refresh.mockResolvedValue(state);
    expect(await createLinkMonitor(signalReader).signal()).toEqual(reading);
  });
});

test('location is asked for, also after a one-time grant, only where signal can be read', async () => {
  const onAndroid = Platform.OS === 'android' ? 'undetermined' : 'unavailable';
  expect(await createSignalPermission({}).status('cellular')).toBe(onAndroid);
  expect(await createSignalPermission(null).status('wifi')).toBe(onAndroid);
  expect(await createSignalPermission(null).status('cellular')).toBe('unavailable');
  expect(await createSignalPermission({}).request()).toBe('denied');
});

test('the probe asks for uncached, uncompressed bytes without cookies, and frees them', async () => {
  const data = { size: 1e6, close: jest.fn() };
  axios.get.mockResolvedValue({ data, request: { status: 200, getResponseHeader: () => null } });
  const phone = createPhone();
  const result = await phone.createProbe(phone.builtInAddresses).download(new AbortController());

  expect(result.bytes).toBe(1e6);
  expect(data.close).toHaveBeenCalled();
  expect(axios.get).toHaveBeenCalledWith(
    'https://probe.example/p/test-file.bin',
    expect.objectContaining({
      params: { r: 'random' },
      headers: { 'Cache-Control': 'no-cache, no-store', 'Accept-Encoding': 'identity' },
      responseType: 'blob',
      withCredentials: false,
    }),
  );
});

test('the screen is kept awake until it is let go', async () => {
  const letSleep = createPhone().keepAwake();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await letSleep();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.calls[0][0]);
});

test('the app state reports the present first', () => {
  AppState.currentState = 'background';
  const listener = jest.fn();
  createPhone().appState.onChange(listener);
  expect(listener).toHaveBeenCalledWith('background');
  expect(AppState.addEventListener).toHaveBeenCalledWith('change', listener);
});

test.each([
  [true, (buttons) => buttons[1].onPress()],
  [false, (buttons) => buttons[0].onPress()],
  [false, (_buttons, options) => options.onDismiss()],
])('a confirmation resolves to %s', async (agreed, respond) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => respond(buttons, options));
  expect(await createPhone().confirm({ title: 'Delete?', confirmLabel: 'Delete' })).toBe(agreed);
});
