import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const PAPER = '#F2EFE9';
const NIGHT = '#0B1120';
const ORANGE = '#F97316';

const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'ACCESS_BACKGROUND_LOCATION',
];

const collected = (type: string, { linked }: { linked: boolean }) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const accessed = (category: string, reason: string) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: [reason],
});

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    // A saved trip may start at the traveller's position, which links that position to the account.
    ...[
      'EmailAddress',
      'PhoneNumber',
      'UserID',
      'DeviceID',
      'PreciseLocation',
      'OtherUserContent',
      'CustomerSupport',
    ].map((type) => collected(type, { linked: true })),
    collected('CrashData', { linked: false }),
  ],
  NSPrivacyAccessedAPITypes: [
    accessed('UserDefaults', 'CA92.1'),
    accessed('FileTimestamp', 'C617.1'),
    accessed('SystemBootTime', '35F9.1'),
    accessed('DiskSpace', 'E174.1'),
  ],
};

// Google Maps needs static frameworks, which Firebase's Swift package refuses.
const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

export default function appConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { env } = process;
  const ifPresent = (file: string) => (existsSync(resolve(projectRoot, file)) ? file : undefined);
  const firebase = {
    android: ifPresent(env.GOOGLE_SERVICES_JSON ?? './google-services.json'),
    ios: ifPresent(env.GOOGLE_SERVICES_PLIST ?? './GoogleService-Info.plist'),
  };
  const appId = env.APP_ID ?? 'app.perron';
  const buildNumber = env.BUILD_NUMBER ?? '1';

  return {
    name: 'Perron',
    slug: 'perron',
    scheme: 'perron',
    version: '1.0.0',
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      supportsTablet: true,
      googleServicesFile: firebase.ios,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
      privacyManifests,
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: firebase.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: ORANGE,
      },
      blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { favicon: './assets/icon.png' },
    locales: {
      nl: {
        ios: {
          NSLocationWhenInUseUsageDescription:
            'Perron gebruikt je locatie om stations in de buurt te tonen en te plannen vanaf waar je bent.',
          NSMotionUsageDescription: 'Perron leest je bewegingsgegevens niet.',
        },
      },
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['en', 'nl'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 120,
          backgroundColor: PAPER,
          dark: { image: './assets/splash.png', backgroundColor: NIGHT },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Perron uses your location to show nearby stations and to plan from where you are.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The App Store wants this text because the library links the motion code.
          motionUsagePermission: 'Perron does not read your motion data.',
        },
      ],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: ORANGE }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
      ...(firebase.android || firebase.ios ? firebasePlugins : []),
    ],
    extra: {
      crashlytics: { android: Boolean(firebase.android), ios: Boolean(firebase.ios) },
      googleMaps: { android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(env.GOOGLE_MAPS_IOS_KEY) },
    },
  };
}
