/**
 * The paths of the Google services files. Firebase is linked into a platform's build only if its
 * file is configured, because the native build fails without it.
 */
module.exports = {
  android: process.env.GOOGLE_SERVICES_JSON || undefined,
  ios: process.env.GOOGLE_SERVICE_INFO_PLIST || undefined,
};
