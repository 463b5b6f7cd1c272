import type { CallableName, CallInput } from '@ayari/domain/contract';
import { useCommand } from '../../hooks/useCommand';
import { useConfirm, type ConfirmOptions } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import type { ButtonProps } from '../common/Button';
import { CommandButton } from '../common/CommandButton';

interface ConfirmedCommandButtonProps<Name extends CallableName> extends Omit<
  ButtonProps,
  'onPress' | 'loading'
> {
  name: Name;
  input: CallInput<Name>;
  confirmation: ConfirmOptions;
  successMessage: string;
  hideOfflineReason?: boolean;
}

/** Asks for confirmation, sends the command `name`, and shows a toast if it succeeds. */
export function ConfirmedCommandButton<Name extends CallableName>({
  name,
  input,
  confirmation,
  successMessage,
  ...buttonProps
}: ConfirmedCommandButtonProps<Name>) {
  const confirm = useConfirm();
  const showToast = useToast();
  const command = useCommand(name);

  async function runCommand() {
    if (!(await confirm(confirmation))) return;
    const result = await command.run(input);
    if (result.ok) showToast({ message: successMessage });
  }

  return <CommandButton command={command} onPress={runCommand} {...buttonProps} />;
}
