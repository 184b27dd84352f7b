import type { ExpoConfig } from 'expo/config';
import brand from './tokens/brand.json';

const APP_ID = 'app.careerskills';

const WIDGET = { name: 'NextLesson', description: 'Your next lesson and your streak' };
const WIDGET_LABEL = 'Next lesson';

const config: ExpoConfig = {
  name: 'Career Skills',
  slug: 'career-skills',
  scheme: 'careerskills',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: brand.blue,
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-router',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-font',
      {
        fonts: ['Regular', 'SemiBold', 'Bold'].map((face) => `./assets/fonts/Inter-${face}.ttf`),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 96,
        backgroundColor: brand.lightGround,
        dark: { backgroundColor: brand.darkGround },
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: brand.blue }],
    [
      'expo-widgets',
      {
        widgets: [
          {
            ...WIDGET,
            displayName: WIDGET_LABEL,
            supportedFamilies: ['systemSmall', 'systemMedium'],
          },
        ],
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_LABEL,
            minWidth: '180dp',
            minHeight: '110dp',
            resizeMode: 'horizontal|vertical',
            updatePeriodMillis: 30 * 60_000,
          },
        ],
      },
    ],
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
