import { IconSet, type IconName } from '../../constants/fonts';
import { textColors, type TextTone } from '../../constants/theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decorative: the enclosing control or the adjacent text carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary' }: IconProps) {
  return <IconSet aria-hidden name={name} size={size} color={textColors[tone]} />;
}
