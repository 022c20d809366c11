import type { ConfigContext, ExpoConfig } from 'expo/config';
import english from './assets/locales/en.json';

const APPLICATION_ID = 'app.cheerline';
const ACCENT_COLOR = '#D0145A';
const LINK_PATH_PREFIXES = ['/sign-in', '/invite/', '/artist/', '/ad/'];
const BLOCKED_ANDROID_PERMISSIONS = [
  'RECORD_AUDIO',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
];

/** Adds the store-build settings to `app.json`, which the dev entry point shares. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  const linkHosts = serverUrl ? [new URL(serverUrl).hostname] : [];
  const cameraOptions = {
    cameraPermission: english.ios.NSCameraUsageDescription,
    microphonePermission: false,
  };

  return {
    ...config,
    icon: './assets/images/icon.png',
    locales: { en: './assets/locales/en.json', ko: './assets/locales/ko.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
      })),
    },
    plugins: [
      'expo-router',
      ['expo-localization', { supportedLocales: ['en', 'ko'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-camera', { ...cameraOptions, recordAudioAndroid: false, barcodeScannerEnabled: false }],
      [
        'expo-image-picker',
        { ...cameraOptions, photosPermission: english.ios.NSPhotoLibraryUsageDescription },
      ],
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR }],
      [
        'expo-splash-screen',
        { image: './assets/images/splash.png', imageWidth: 112, backgroundColor: '#14101C' },
      ],
    ],
  };
}
