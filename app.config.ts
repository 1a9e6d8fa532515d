import type { ExpoConfig } from 'expo/config';

import palette from './constants/palette.json';
import widgetPlugins from './widgets/plugins.json';

const applicationId = process.env.APPLICATION_ID ?? 'app.twofold';
const cameraPermission =
  'Twofold uses the camera for photos of your meals, visits and trips, and for video calls with your partner.';
const microphonePermission = 'Twofold uses the microphone for calls with your partner.';

const config: ExpoConfig = {
  name: 'Twofold',
  slug: 'twofold',
  scheme: 'twofold',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: palette.background,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    infoPlist: {
      UIBackgroundModes: ['audio'],
      NSLocalNetworkUsageDescription:
        'Twofold connects a call directly when you and your partner are on the same Wi-Fi.',
    },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      backgroundColor: palette.background,
    },
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it below Android 10.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    '@maplibre/maplibre-react-native',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: palette.background },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Twofold adds the photos that you choose to your shared journal.',
        cameraPermission,
        microphonePermission,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Twofold uses your location only while you add a place, to find restaurants nearby.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: palette.accent }],
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    ...(widgetPlugins as [string, object][]),
  ],
};

export default config;
