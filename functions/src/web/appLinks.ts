import { ANDROID_CERT_FINGERPRINTS, APP_STORE_ID, APPLE_TEAM_ID } from '../settings';

/** The Android package name and the iOS bundle id. */
const APP_ID = 'app.kafila';

export function buildAndroidAssetLinks() {
  const fingerprints = ANDROID_CERT_FINGERPRINTS.value().split(',');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: fingerprints.map((fingerprint) => fingerprint.trim()),
      },
    },
  ];
}

export function buildAppleSiteAssociation() {
  const appIDs = [`${APPLE_TEAM_ID.value()}.${APP_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/join/*' }] }] } };
}

export function buildStoreLinks() {
  return {
    playStoreLink: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    appStoreLink: `https://apps.apple.com/app/id${APP_STORE_ID.value()}`,
  };
}
