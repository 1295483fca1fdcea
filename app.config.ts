import type { ExpoConfig } from 'expo/config';

// A development build loads its code from Metro, and installs beside the release build.
const isDevelopmentVariant = process.env.APP_VARIANT === 'development';
const applicationId = isDevelopmentVariant ? 'app.dentaldesk.dev' : 'app.dentaldesk';

// Expo's template and modules add these permissions.
const blockedPermissions = [
  ...(isDevelopmentVariant ? [] : ['android.permission.INTERNET']),
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: isDevelopmentVariant ? 'Dental Desk Dev' : 'Dental Desk',
  slug: 'dental-desk',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
  },
  android: {
    package: applicationId,
    allowBackup: false,
    blockedPermissions,
    // With predictive back, the back gesture does not reach the handler that closes a sheet.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B6E69',
    },
  },
  plugins: [
    './plugins/withBackupExclusion.ts',
    './plugins/withLargeHeap.ts',
    './plugins/withoutRecentsScreenshot.ts',
    ['./plugins/withQueriedSchemes.ts', ['tel', 'sms', 'mailto', 'maps', 'geo']],
    ['expo-local-authentication', { faceIDPermission: 'Face ID unlocks your records.' }],
    // The text is English, so the layout must not mirror on a phone with a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#F4F6F6',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0C1414' },
      },
    ],
  ],
};

export default config;
