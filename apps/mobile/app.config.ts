import type { ExpoConfig } from 'expo/config';
import { firebaseFiles, hasFirebase } from './native/firebase-files';
import { version } from './package.json';

// docs/phone.md describes each of these.
const { APP_ID, APP_VARIANT, EAS_PROJECT_ID, EXPO_PUBLIC_SERVER_URL, GOOGLE_MAPS_ANDROID_KEY, WEB_BASE_URL } =
  process.env;

const id = APP_ID || 'app.visualaianswer';
const isRelease = APP_VARIANT === 'release';
if (isRelease && !/^https:\/\/\S+$/.test(EXPO_PUBLIC_SERVER_URL?.trim() ?? '')) {
  throw new Error('A release needs its server: set EXPO_PUBLIC_SERVER_URL to an address that starts with https://.');
}

type Plugins = NonNullable<ExpoConfig['plugins']>;

const firebase: Plugins = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './native/with-firebase-start',
  // Firebase's Swift packages link only as dynamic frameworks. Built as one, op-sqlite would get the system's SQLite.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic', forceStaticLinking: ['op-sqlite'] } }],
];

// iOS uses Apple's map, which needs no key.
const googleMaps: Plugins = [['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }]];

// As in the contract's `limits` and `attachmentFormats`, whose TypeScript this file cannot import.
const MOST_FILES = 5;
const sharedTypes = [
  'text/*',
  'image/*',
  'application/pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
];

const voiceAndFiles: Plugins = [
  [
    'expo-speech-recognition',
    {
      microphonePermission: 'The microphone is on only while you speak a question.',
      speechRecognitionPermission: 'Apple turns what you say into text, which you can correct before you send it.',
    },
  ],
  // `microphonePermission: false` here would take the microphone from the recogniser too.
  [
    'expo-image-picker',
    {
      cameraPermission: 'The camera takes the photos that you ask about.',
      photosPermission: 'Only the photos that you pick are attached to your question.',
    },
  ],
  [
    'expo-sharing',
    {
      ios: {
        enabled: true,
        appGroupId: `group.${id}`,
        activationRule: {
          supportsText: true,
          supportsWebUrlWithMaxCount: 1,
          supportsImageWithMaxCount: MOST_FILES,
          supportsFileWithMaxCount: MOST_FILES,
        },
      },
      android: { enabled: true, singleShareMimeTypes: sharedTypes, multipleShareMimeTypes: sharedTypes },
    },
  ],
];

export default {
  name: 'Visual Ai Answer',
  slug: 'visual-ai-answer',
  scheme: 'visualaianswer',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is for a server on the developer's network. Android's debug manifest does the same.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease } },
  },
  android: {
    package: id,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: '#0B6E66',
    },
    // A copy in Google's backup would outlive Clear history and Delete account.
    allowBackup: false,
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'VIBRATE',
      ...(isRelease ? ['SYSTEM_ALERT_WINDOW'] : []),
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FAF8F4',
        dark: { image: './assets/splash.png', backgroundColor: '#131412' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your approximate location names your town, for the start of a trip or a question about what is near you.',
        isIosReducedAccuracyByDefault: true,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    // The app's own words are English. Android would mirror it for Arabic or Hebrew, digits, pins and charts included.
    // Answers set their own direction: see ui/direction.ts.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ...voiceAndFiles,
    ...(GOOGLE_MAPS_ANDROID_KEY ? googleMaps : []),
    ...(hasFirebase ? firebase : []),
  ],
  experiments: { baseUrl: WEB_BASE_URL, reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY), eas: { projectId: EAS_PROJECT_ID } },
} satisfies ExpoConfig;
