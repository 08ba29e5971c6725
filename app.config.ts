import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.scorebeam';
const BACKGROUND_COLOR = '#020617';

const MATCH_FILE = {
  name: 'Scorebeam match',
  extension: 'scorebeam',
  mimeType: 'application/vnd.scorebeam.match+zip',
  uti: 'app.scorebeam.match',
};

/** Android's mail and chat apps replace a type that they do not know with a generic one. */
const INCOMING_MIME_TYPES = [MATCH_FILE.mimeType, 'application/zip', 'application/octet-stream'];

const PHOTO_PERMISSION_TEXTS = {
  en: 'Scorebeam uses the photo you choose as a team crest. It stays on this phone.',
  he: 'התמונה שנבחרת משמשת כסמל הקבוצה ונשארת בטלפון הזה.',
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // With this off, iOS hands the app a copy of an opened file.
    LSSupportsOpeningDocumentsInPlace: false,
    UTExportedTypeDeclarations: [
      {
        UTTypeIdentifier: MATCH_FILE.uti,
        UTTypeDescription: MATCH_FILE.name,
        // Conforming to the zip type would make the Files app extract the file instead of opening the app.
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': [MATCH_FILE.extension],
          'public.mime-type': [MATCH_FILE.mimeType],
        },
      },
    ],
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: MATCH_FILE.name,
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Owner',
        LSItemContentTypes: [MATCH_FILE.uti],
      },
    ],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    // The random install identifier and the two events of the usage statistics.
    NSPrivacyCollectedDataTypes: ['DeviceID', 'ProductInteraction'].map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: false,
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
    })),
    // The categories in the manifests of React Native, AsyncStorage and the Expo modules.
    NSPrivacyAccessedAPITypes: Object.entries({
      UserDefaults: ['CA92.1'],
      FileTimestamp: ['C617.1', '3B52.1'],
      SystemBootTime: ['35F9.1'],
      DiskSpace: ['E174.1'],
    }).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/icons/adaptive-foreground.png',
    backgroundImage: './assets/icons/adaptive-background.png',
    monochromeImage: './assets/icons/adaptive-monochrome.png',
  },
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.gms.permission.AD_ID',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: INCOMING_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const config: ExpoConfig = {
  name: 'Scorebeam',
  slug: 'scorebeam',
  scheme: 'scorebeam',
  version,
  platforms: ['ios', 'android'],
  // expo-screen-orientation locks each screen at run time.
  orientation: 'default',
  icon: './assets/icons/icon.png',
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.en } },
    he: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PERMISSION_TEXTS.he } },
  },
  ios,
  android,
  plugins: [
    './plugins/withExternalDisplayScene.ts',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withCrestBackupExclusion.ts',
    './plugins/withDataExtractionRules.ts',
    './plugins/withStaleIntentReset.ts',
    ['./plugins/withStorageCapacity.ts', { megabytes: 1024 }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTO_PERMISSION_TEXTS.en, cameraPermission: false, microphonePermission: false },
    ],
    // `supportsRTL` and `forcesRTL` would overwrite the direction that the language setting stores.
    ['expo-localization', { supportedLocales: ['en', 'he'] }],
    ['expo-sharing', { android: { enabled: true, singleShareMimeTypes: INCOMING_MIME_TYPES } }],
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
