const { withPlugins } = require('expo/config-plugins');

/**
 * Writes ANDROID_MAPS_API_KEY to the Android manifest, and `extra.hasAndroidMapKey` to the app's
 * configuration. Android's map view crashes without a key, even when it draws only our tiles.
 */
module.exports = function withAndroidMapKey(config) {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  const extra = { ...config.extra, hasAndroidMapKey: Boolean(androidGoogleMapsApiKey) };
  return withPlugins({ ...config, extra }, [['react-native-maps', { androidGoogleMapsApiKey }]]);
};
