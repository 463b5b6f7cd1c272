import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.ayari.mobile';
/** Equals `palette.black`. Expo evaluates this file without compiling the app's modules. */
const BACKGROUND_COLOR = '#0A0A0A';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Ayari uses the camera when you take a photo for your profile, a car or a chat.',
    NSLocationWhenInUseUsageDescription:
      'Ayari uses your location to suggest the nearest town, and to put your position in an SOS text that you send.',
    NSPhotoLibraryUsageDescription:
      'Ayari uses the photos you choose for your profile, your cars and your chats.',
  },
  fr: {
    NSCameraUsageDescription:
      'Ayari utilise l’appareil photo quand vous prenez une photo pour votre profil, une voiture ou une discussion.',
    NSLocationWhenInUseUsageDescription:
      'Ayari utilise votre position pour proposer la ville la plus proche et pour l’indiquer dans un SMS de SOS que vous envoyez.',
    NSPhotoLibraryUsageDescription:
      'Ayari utilise les photos que vous choisissez pour votre profil, vos voitures et vos discussions.',
  },
  sw: {
    NSCameraUsageDescription: 'Ayari hutumia kamera unapopiga picha ya wasifu, gari au mazungumzo.',
    NSLocationWhenInUseUsageDescription:
      'Ayari hutumia mahali ulipo kupendekeza mji ulio karibu, na kupataja kwenye SMS ya SOS unayotuma.',
    NSPhotoLibraryUsageDescription:
      'Ayari hutumia picha unazochagua kwa wasifu wako, magari yako na mazungumzo yako.',
  },
};

const androidMapKey = process.env.AYARI_ANDROID_MAP_KEY;

const config: ExpoConfig = {
  name: 'Ayari',
  slug: 'ayari',
  version: '0.1.0',
  // Google sign-in redirects to the application id.
  scheme: ['ayari', APPLICATION_ID],
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { fr: { ios: PERMISSION_TEXTS.fr }, sw: { ios: PERMISSION_TEXTS.sw } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the session and the cached wallet off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // Expo's template adds this permission, which the app does not use.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BACKGROUND_COLOR },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
  extra: {
    hasAndroidMapKey: Boolean(androidMapKey),
    eas: { projectId: process.env.AYARI_EAS_PROJECT_ID },
  },
};

export default config;
