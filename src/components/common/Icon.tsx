import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { textColors, type TextTone } from '../../constants/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={textColors[tone]} />;
}
