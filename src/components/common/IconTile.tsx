import { StyleSheet, View } from 'react-native';
import { radii, tones, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'square' | 'circle';
}

export function IconTile({ icon, tone = 'accent', size = 40, shape = 'square' }: IconTileProps) {
  const borderRadius = shape === 'circle' ? radii.pill : size * 0.3;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tones[tone].tint },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
