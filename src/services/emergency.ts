import * as Location from 'expo-location';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Platform } from 'react-native';
import { hasLocationPermission } from './location';

/** The user still has to start the call. Rejects on a device without a dialler. */
export async function openDialler(number: string): Promise<void> {
  await Linking.openURL(`tel:${number}`);
}

/** Android does not report whether the user sent the message, so there is no result. */
export async function openSmsComposer(phones: string[], message: string): Promise<void> {
  if (Platform.OS === 'web') {
    await Linking.openURL(`sms:${phones.join(',')}?body=${encodeURIComponent(message)}`);
  } else {
    await sendSMSAsync(phones, message);
  }
}

/** Updates the last known position from GPS, which can take minutes. Never prompts or rejects. */
export async function refreshPosition(): Promise<void> {
  if (!(await hasLocationPermission())) return;
  await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  }).catch(() => null);
}
