/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves assets through require. */
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { fontFamilies } from './theme';

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS = {
  ...MaterialCommunityIcons.font,
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf') as number,
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf') as number,
};
