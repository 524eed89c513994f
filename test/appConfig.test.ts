import { execFileSync } from 'node:child_process';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { COLORS_BY_SCHEME } from '@/theme/tokens';

interface NativeProjects {
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    colors: object;
    colorsNight: object;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
  };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

function introspectConfig(): NativeProjects {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_LINK_ORIGIN: 'https://kafila.example' },
  });
  return (JSON.parse(output) as ExpoConfig)._internal?.modResults as NativeProjects;
}

const { android, ios } = introspectConfig();
const { manifest } = android.manifest;
const [application] = manifest.application ?? [];

function isPermissionBlocked(name: string): boolean {
  const permission = manifest['uses-permission']?.find(
    ({ $ }) => $['android:name'] === `android.permission.${name}`,
  );
  return permission?.$['tools:node'] === 'remove';
}

describe('Android', () => {
  it('queries UPI apps', () => {
    expect(JSON.stringify(manifest.queries)).toContain('"android:scheme":"upi"');
  });

  it('turns cloud backups off', () => {
    expect(application?.$['android:allowBackup']).toBe('false');
  });

  it.each([
    ['RECORD_AUDIO', true],
    ['SYSTEM_ALERT_WINDOW', true],
    ['CAMERA', false],
    ['WRITE_EXTERNAL_STORAGE', false],
  ])('blocks the %s permission: %s', (name, expected) => {
    expect(isPermissionBlocked(name)).toBe(expected);
  });

  it.each([
    ['colors', 'light'],
    ['colorsNight', 'dark'],
  ] as const)('has the accent token in %s', (resource, scheme) => {
    expect(JSON.stringify(android[resource])).toContain(COLORS_BY_SCHEME[scheme].accent);
  });

  it('raises the AsyncStorage limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('opens invite links', () => {
    expect(JSON.stringify(application?.activity)).toContain(
      '"android:host":"kafila.example","android:pathPrefix":"/join/"',
    );
  });
});

describe('iOS', () => {
  it('queries UPI apps', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toEqual([
      'upi',
      'gpay',
      'phonepe',
      'paytmmp',
      'bhim',
      'credpay',
    ]);
  });

  it('asks for the camera and photos only', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('opens invite links', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:kafila.example',
    ]);
  });
});
