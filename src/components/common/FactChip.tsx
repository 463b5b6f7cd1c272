import { View } from 'react-native';
import { tones, type Tone } from '../../constants/theme';
import { chipStyles } from './chipStyles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface FactChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function FactChip({ label, icon, tone = 'neutral' }: FactChipProps) {
  return (
    <View style={chipStyles.wrapper}>
      <View style={[chipStyles.chip, { backgroundColor: tones[tone].tint }]}>
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="caption" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}
