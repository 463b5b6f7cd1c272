import { Platform } from 'react-native';

/** The OAuth client id for this platform, or `null` if none is configured. */
export function readGoogleClientId(): string | null {
  const clientId = Platform.select<unknown>({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  });
  return typeof clientId === 'string' && clientId !== '' ? clientId : null;
}
