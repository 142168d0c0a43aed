import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import permissionPurposes from './src/i18n/permissionPurposes.json';

const APP_ID = 'app.twinleaf';

const {
  NSCameraUsageDescription: CAMERA_PURPOSE,
  NSPhotoLibraryUsageDescription: PHOTOS_PURPOSE,
  NSPhotoLibraryAddUsageDescription: SAVE_PHOTOS_PURPOSE,
} = permissionPurposes.en;
const MAX_SHARED_FILE_COUNT = 50;

/** What "Open with" and the share menu offer to the app: MIME types for Android, UTIs for iOS. */
const FILE_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document':
    'org.openxmlformats.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet':
    'org.openxmlformats.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation':
    'org.openxmlformats.presentationml.presentation',
  'application/rtf': 'public.rtf',
  'text/rtf': 'public.rtf',
  'text/plain': 'public.plain-text',
  'text/html': 'public.html',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'image/heic': 'public.heic',
  'image/heif': 'public.heif',
  'image/tiff': 'public.tiff',
};
const MIME_TYPES = Object.keys(FILE_TYPES);

function getAssetPath(fileName: string): string {
  return `./assets/brand/${fileName}`;
}

const config: ExpoConfig = {
  name: 'Twinleaf',
  slug: 'twinleaf',
  scheme: 'twinleaf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  locales: Object.fromEntries(
    Object.entries(permissionPurposes).map(([language, purposes]) => [language, { ios: purposes }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Document',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...new Set(Object.values(FILE_TYPES))],
        },
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: '#3753D8',
    },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
    // Libraries ask for these. The system pickers and saving a new photo need none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_MEDIA_AUDIO',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WAKE_LOCK',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    // `supportsRTL` would reset the chosen direction at each launch, and the app would reload forever.
    ['expo-localization', { supportedLocales: Object.keys(permissionPurposes) }],
    ['expo-secure-store', { faceIDPermission: false }],
    // False makes iOS hand over a copy, which the app can read without a security scope.
    ['expo-file-system', { supportsOpeningDocumentsInPlace: false }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PURPOSE,
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PURPOSE,
        savePhotosPermission: SAVE_PHOTOS_PURPOSE,
        granularPermissions: [],
      },
    ],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APP_ID}`,
          activationRule: {
            supportsFileWithMaxCount: MAX_SHARED_FILE_COUNT,
            supportsImageWithMaxCount: MAX_SHARED_FILE_COUNT,
          },
        },
        android: {
          enabled: true,
          singleShareMimeTypes: MIME_TYPES,
          multipleShareMimeTypes: MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-light.png'),
        imageWidth: 180,
        backgroundColor: '#F5F4F0',
        dark: { image: getAssetPath('splash-dark.png'), backgroundColor: '#0F0F17' },
      },
    ],
  ],
};

export default config;
