import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const BRAND_BLUE = '#3b5be8';

const config: ExpoConfig = {
  name: 'Turnabout',
  slug: 'turnabout',
  scheme: 'turnabout',
  version,
  platforms: ['android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'app.turnabout.android',
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_BLUE,
    },
    predictiveBackGestureEnabled: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/web' },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    // Keeps tokens out of backups: the keys that open them do not travel to a new phone.
    'expo-secure-store',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#0e1116' },
      },
    ],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
  ],
};

export default config;
