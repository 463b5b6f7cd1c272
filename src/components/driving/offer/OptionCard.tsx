import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { MenuGroup } from '../../common/MenuGroup';
import type { RowLabelProps } from '../../common/RowLabel';
import { Stack } from '../../common/Stack';
import { SwitchRow } from '../../common/SwitchRow';

interface OptionCardProps extends RowLabelProps {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** The option's own fields, shown while it is on. */
  children?: ReactNode;
}

export function OptionCard({ children, ...switchProps }: OptionCardProps) {
  return (
    <MenuGroup>
      <SwitchRow {...switchProps} />
      {switchProps.value && children ? <Stack style={styles.fields}>{children}</Stack> : null}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  fields: { paddingVertical: spacing.lg },
});
