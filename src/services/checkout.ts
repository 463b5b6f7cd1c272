import { dismissBrowser } from 'expo-web-browser';
import { Platform } from 'react-native';

/** Resolves once no checkout page is presented. Only iOS presents it inside the app's own window. */
export async function closeCheckout(): Promise<void> {
  // dismissBrowser rejects if no page is open.
  if (Platform.OS === 'ios') await dismissBrowser().catch(() => undefined);
}
