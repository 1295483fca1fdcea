import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Dental Desk',
  slug: 'dental-desk',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.dentaldesk' },
  android: { package: 'app.dentaldesk', predictiveBackGestureEnabled: false },
};

export default config;
