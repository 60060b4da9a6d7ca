import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const BUNDLE_IDENTIFIER = 'uk.prepline.app';
const BRAND_COLOUR = '#4f46e5';
const STORAGE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const MICROPHONE_PURPOSE = 'Prepline uses the microphone to record your description of damage to a vehicle.';
const MAPS_KEYS = { android: process.env.GOOGLE_MAPS_ANDROID_API_KEY, ios: process.env.GOOGLE_MAPS_IOS_API_KEY };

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
  icon: './assets/icon.png',
  ios: { bundleIdentifier: BUNDLE_IDENTIFIER, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
  },
  extra: { hasMapsKey: { android: Boolean(MAPS_KEYS.android), ios: Boolean(MAPS_KEYS.ios) } },
  plugins: [
    'expo-router',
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
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: BRAND_COLOUR }],
    ['expo-audio', { microphonePermission: MICROPHONE_PURPOSE, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Prepline uses the camera to photograph and film damage to a vehicle.',
        microphonePermission: MICROPHONE_PURPOSE,
        photosPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Prepline uses your location to record where a vehicle is parked and to guide you back to it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEYS.android, iosGoogleMapsApiKey: MAPS_KEYS.ios }],
  ],
};

export default withLargerStorage(config);
