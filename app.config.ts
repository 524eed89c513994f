import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.kafila';
const BRAND_COLOR = '#0F172A';
const LOCALES = ['en', 'hi', 'bn', 'pa'];

const linkOrigin = process.env.EXPO_PUBLIC_LINK_ORIGIN;
const inviteUrls = linkOrigin ? [new URL(`${linkOrigin.replace(/\/+$/, '')}/join/`)] : [];

const config: ExpoConfig = {
  name: 'Kafila',
  slug: 'kafila',
  version: '1.0.0',
  scheme: 'kafila',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LOCALES.map((locale) => [locale, `./src/i18n/locales/${locale}/native.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: inviteUrls.map((url) => `applinks:${url.host}`),
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: inviteUrls.map((url) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host: url.host, pathPrefix: url.pathname },
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
    ],
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Kafila uses the camera to photograph receipts. They stay on this phone.',
        photosPermission: 'Kafila attaches the receipt photos you choose. They stay on this phone.',
        microphonePermission: false,
      },
    ],
    ['./plugins/withAndroidAccentColor', { light: '#0369A1', dark: '#7DD3FC' }],
    './plugins/withUpiQueries',
    './plugins/withAsyncStorageSize',
    './plugins/withIosBackupExclusion',
  ],
};

export default config;
