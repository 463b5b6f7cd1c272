import type { CallableName, CallInput } from '@ayari/domain/contract';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import type { ButtonProps } from './Button';
import { CommandButton } from './CommandButton';

interface ConfirmedCommandButtonProps<Name extends CallableName> extends Omit<
  ButtonProps,
  'onPress' | 'loading'
> {
  name: Name;
  input: CallInput<Name>;
  /** Its icon and tone default to those of the button. */
  confirmation: ConfirmOptions;
  successMessage?: string;
  onSuccess?: () => void;
  hideOfflineReason?: boolean;
}

/** Asks for confirmation, and then sends the command `name`. */
export function ConfirmedCommandButton<Name extends CallableName>({
  name,
  input,
  confirmation,
  successMessage,
  onSuccess,
  ...buttonProps
}: ConfirmedCommandButtonProps<Name>) {
  const { t } = useTranslation('common');
  const confirm = useConfirm();
  const showToast = useToast();
  const command = useCommand(name);

  async function runCommand() {
    const isConfirmed = await confirm({
      icon: buttonProps.icon,
      tone: buttonProps.variant === 'destructive' ? 'danger' : 'accent',
      cancelLabel: t('notNow'),
      ...confirmation,
    });
    if (!isConfirmed) return;
    const result = await command.run(input);
    if (!result.ok) return;
    if (successMessage) showToast({ message: successMessage });
    onSuccess?.();
  }

  return <CommandButton command={command} onPress={runCommand} {...buttonProps} />;
}
