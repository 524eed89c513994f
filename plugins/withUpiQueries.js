const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const IOS_UPI_SCHEMES = ['upi', 'gpay', 'phonepe', 'paytmmp', 'bhim', 'credpay'];

const UPI_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'upi', 'android:host': 'pay' } }],
};

/** Declares the UPI links that the app passes to `canOpenURL`, as both platforms require. */
module.exports = function withUpiQueries(config) {
  const androidConfig = withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest.queries = [...(manifest.queries ?? []), { intent: [UPI_INTENT] }];
    return modConfig;
  });
  return withInfoPlist(androidConfig, (modConfig) => {
    modConfig.modResults.LSApplicationQueriesSchemes = IOS_UPI_SCHEMES;
    return modConfig;
  });
};
