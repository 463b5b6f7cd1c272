import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { CenteredMessage } from './CenteredMessage';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  /** Further actions, such as a CommandButton. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <Stack gap="xl" justify="center" style={styles.container}>
      <Stack gap="lg" align="center">
        <IconTile icon={icon} tone={tone} size={64} />
        <CenteredMessage title={title} message={message} />
      </Stack>
      {action || children ? (
        <Stack gap="sm">
          {action && <Button {...action} />}
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
});
