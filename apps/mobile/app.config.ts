import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Turnabout',
  slug: 'turnabout',
  scheme: 'turnabout',
  version,
  platforms: ['android', 'web'],
  userInterfaceStyle: 'automatic',
  android: {
    package: 'app.turnabout.android',
    predictiveBackGestureEnabled: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  experiments: { baseUrl: '/web' },
  plugins: [
    'expo-router',
    'expo-font',
    // Keeps tokens out of backups: the keys that open them do not travel to a new phone.
    'expo-secure-store',
    'expo-notifications',
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
  ],
};

export default config;
