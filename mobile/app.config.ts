import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, withGradleProperties, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const BUNDLE_IDENTIFIER = 'uk.prepline.app';
const BRAND_COLOUR = '#4f46e5';
const STORAGE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const MICROPHONE_PURPOSE = 'Prepline uses the microphone to record your description of damage to a vehicle.';
const MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_API_KEY, ios: process.env.GOOGLE_MAPS_IOS_API_KEY };

// Libraries declare these for features that the app does not use. WRITE_EXTERNAL_STORAGE is not blocked, because
// expo-image-picker refuses to open the camera without it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badge counts, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the push entitlement, but every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

/** expo-task-manager adds the `fetch` background mode, but background sync uses only `processing`. */
const withoutFetchMode: ConfigPlugin = (config) =>
  withInfoPlist(config, (plistConfig) => {
    const { modResults: infoPlist } = plistConfig;
    infoPlist.UIBackgroundModes = (infoPlist.UIBackgroundModes as string[]).filter((mode) => mode !== 'fetch');
    return plistConfig;
  });

/** Android caps AsyncStorage at 6 MB by default; 2,000 vehicles need about 20 MB. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const otherItems = gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_SIZE_PROPERTY,
    );
    return {
      ...gradleConfig,
      modResults: [...otherItems, { type: 'property', key: STORAGE_SIZE_PROPERTY, value: '256' }],
    };
  });

const config: ExpoConfig = {
  name: 'Prepline',
  slug: 'prepline',
  scheme: 'prepline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOUR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
  },
  extra: { hasMapsKey: { android: Boolean(MAPS_KEYS.android), ios: Boolean(MAPS_KEYS.ios) } },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-status-bar',
    'expo-background-task',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 260,
        backgroundColor: BRAND_COLOUR,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: '#0b1120' },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOUR }],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    // App Store Connect refuses a binary that links the photo library or motion activity API without a purpose string
    // (ITMS-90683). The next two modules link them, although the app requests neither permission.
    [
      'expo-image-picker',
      {
        cameraPermission: 'Prepline uses the camera to photograph and film damage to a vehicle.',
        microphonePermission: MICROPHONE_PURPOSE,
        photosPermission:
          'Prepline does not read your photo library. It uses only the photos that you take in the app.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Prepline uses your location to record where a vehicle is parked and to guide you back to it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: 'Prepline does not read your motion activity. It uses only your location and compass.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios }],
  ],
};

export default withoutFetchMode(withoutPushEntitlement(withLargerStorage(config)));
