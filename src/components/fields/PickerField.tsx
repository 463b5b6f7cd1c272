import { Platform } from 'react-native';
import { BrowserPickerField } from './BrowserPickerField';
import { NativePickerField } from './NativePickerField';

/** The native date and time picker renders nothing in a browser. */
export const PickerField = Platform.OS === 'web' ? BrowserPickerField : NativePickerField;
