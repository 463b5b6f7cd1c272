import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textColors, typography, type TextTone, type TextVariant } from '../../constants/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
}

const MAX_FONT_SCALE = 2;
// Large variants scale less, as they do under the platforms' own nonlinear font scaling.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  heading: 1.6,
  section: 1.8,
};

export function Text({ variant = 'body', tone = 'primary', align, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: textColors[tone], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}
