/* eslint-disable @typescript-eslint/no-require-imports -- Metro resolves assets through require. */
import createIconSet from '@expo/vector-icons/createIconSet';
import iconGlyphs from './iconGlyphs.generated.json';
import { fontFamilies } from './theme';

/** If a Material Community icon's name is missing from this type, run `npm run icons`. */
export type IconName = keyof typeof iconGlyphs;

export const IconSet = createIconSet<IconName, 'Icons'>(
  iconGlyphs,
  'Icons',
  require('../../assets/fonts/Icons.ttf') as number,
);

/** The argument of expo-font's `useFonts`. */
export const FONT_ASSETS = {
  ...IconSet.font,
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf') as number,
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf') as number,
};
