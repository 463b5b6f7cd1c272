import { View, type DimensionValue } from 'react-native';
import { radii, tones } from '../../constants/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: keyof typeof radii;
}

/** One placeholder shape. LoadingState animates and labels a group of them. */
export function Skeleton({ width = '100%', height = 14, radius = 'chip' }: SkeletonProps) {
  return (
    <View
      style={{ width, height, borderRadius: radii[radius], backgroundColor: tones.neutral.tint }}
    />
  );
}
