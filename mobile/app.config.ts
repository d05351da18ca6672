import type { ExpoConfig } from 'expo/config';

import firebaseFiles from './config/firebaseFiles';
import { version } from './package.json';
import englishTexts from './src/i18n/locales/en/device.json';
import italianTexts from './src/i18n/locales/it/device.json';

const APP_ID = process.env.HOLDFAST_APP_ID || 'app.holdfast.mobile';
/** `colors.surfaceInverse`; Expo cannot import a TypeScript module here. */
const BRAND_COLOR = '#0B0E12';
/** The NFC Forum type 4 application. iOS sees no DESFire or NTAG 424 tag unless it is listed. */
const NDEF_APPLICATION_ID = 'D2760000850101';

const hasFirebase = Boolean(firebaseFiles.android || firebaseFiles.ios);
const { permissions } = englishTexts;

function getUsageDescriptions({ permissions: texts }: typeof englishTexts) {
  return {
    NFCReaderUsageDescription: texts.nfc,
    NSCameraUsageDescription: texts.camera,
    NSPhotoLibraryUsageDescription: texts.photos,
    NSLocalNetworkUsageDescription: texts.localNetwork,
  };
}

const firebasePlugins: NonNullable<ExpoConfig['plugins']> = [
  // Version 26 does not build with Swift Package Manager, so it uses static frameworks.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const firebaseIosProperties = {
  useFrameworks: 'static',
  forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
};

const config: ExpoConfig = {
  name: 'Holdfast',
  slug: 'holdfast',
  scheme: 'holdfast',
  version,
  platforms: ['ios', 'android'],
  // A rotation can erase a signature that is being drawn.
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/images/icon.png',
  locales: {
    en: { ios: getUsageDescriptions(englishTexts) },
    it: { ios: getUsageDescriptions(italianTexts) },
  },
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...getUsageDescriptions(englishTexts),
      // Plain HTTP reaches only a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    // The template and the libraries declare these. The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'react-native-nfc-manager',
      {
        nfcPermission: permissions.nfc,
        // The App Store refuses the NDEF entitlement, and reading a UID needs only TAG.
        includeNdefEntitlement: false,
        selectIdentifiers: [NDEF_APPLICATION_ID],
      },
    ],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles.ios ? firebaseIosProperties : {}) } },
    ],
    ['./config/withAsyncStorageSize', { megabytes: 200 }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};

export default config;
