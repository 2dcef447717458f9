import { PALETTES } from './styles/tokens.js';
import { addressesInFolder } from './utils/input/probeAddress.js';

const IDENTIFIER = 'app.tillworthy';
const { light, dark } = PALETTES;

function readProbeUrl() {
  const probeUrl = process.env.TILLWORTHY_PROBE_URL ?? '';
  const isRelease = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  if (isRelease && !addressesInFolder(probeUrl).latencyUrl?.startsWith('https:')) {
    throw new Error(
      'A release needs a probe address. Set TILLWORTHY_PROBE_URL to the https folder that holds the files from ' +
        '"npm run probe-files". See docs/probe-files.md.',
    );
  }
  return probeUrl;
}

// The version comes from package.json, by way of `config`.
export default ({ config }) => ({
  ...config,
  name: 'Tillworthy',
  slug: 'tillworthy',
  scheme: 'tillworthy',
  platforms: ['android', 'ios'],
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { ...config.extra, probeUrl: readProbeUrl() },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: IDENTIFIER,
    // Android's backup would upload the database.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.brandSolid,
    },
    permissions: ['android.permission.ACCESS_NETWORK_STATE', 'android.permission.ACCESS_WIFI_STATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: light.page,
        dark: { backgroundColor: dark.page },
      },
    ],
    // iOS gives no signal reading, so the app never asks for location there.
    [
      'expo-location',
      {
        locationWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
});
