import type { Failure } from '@ayari/domain/errors';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, type ButtonProps } from './Button';
import { Callout } from './Callout';
import { Stack } from './Stack';
import { Text } from './Text';

interface CommandButtonProps extends Omit<ButtonProps, 'loading'> {
  command: { isRunning: boolean; failure: Failure | null };
  /** Set on all but one button of a group, so that the reason appears once. */
  hideOfflineReason?: boolean;
}

/** A Button for a server action, with its progress, failure and offline states. */
export function CommandButton({
  command,
  label,
  icon,
  disabled,
  hideOfflineReason,
  style,
  ...buttonProps
}: CommandButtonProps) {
  const { t } = useTranslation('common');
  const getFailureText = useFailureText();
  const isOffline = useIsOffline();
  const failure = command.isRunning ? null : command.failure;
  const isRetry = failure?.code === 'outcome_unknown';

  return (
    <Stack gap="sm" style={style}>
      {failure && (
        <Callout tone={isRetry ? 'warning' : 'danger'} message={getFailureText(failure)} />
      )}
      <Button
        label={isRetry ? t('retry') : label}
        icon={isRetry ? 'refresh' : icon}
        loading={command.isRunning}
        disabled={disabled || isOffline}
        {...buttonProps}
      />
      {isOffline && !hideOfflineReason && (
        <Text variant="caption" tone="secondary" align="center">
          {t('offline.actionDisabled')}
        </Text>
      )}
    </Stack>
  );
}
