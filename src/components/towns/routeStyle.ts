import type { Town } from '@ayari/domain/towns/towns';
import { colors } from '../../constants/theme';

/** A ride's towns, and the indexes of the highlighted segment's two ends. */
export interface Route {
  towns: Town[];
  fromIndex: number;
  toIndex: number;
}

export function getStopColor({ fromIndex, toIndex }: Route, index: number): string {
  if (index === fromIndex) return colors.success;
  if (index === toIndex) return colors.danger;
  return index > fromIndex && index < toIndex ? colors.accent : colors.textMuted;
}
