import type { CallInput } from '@ayari/domain/contract';
import { useTranslation } from 'react-i18next';
import { endSession } from '../../redux/sessionLifecycle';
import { useCommand } from '../useCommand';
import { useConfirm, type ConfirmOptions } from '../useConfirm';
import { useFormatters } from '../useFormatters';
import { useAppDispatch } from '../useStore';
import { useToast } from '../useToast';

type Forfeits = CallInput<'deleteAccount'>['forfeits'];

export function useAccountDeletion() {
  const { t } = useTranslation('auth');
  const command = useCommand('deleteAccount');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { formatAmount } = useFormatters();

  function confirmStep(options: ConfirmOptions): Promise<boolean> {
    return confirm({
      ...options,
      cancelLabel: t('deletion.keep'),
      icon: 'trash-can-outline',
      tone: 'danger',
    });
  }

  /** Repeats the call once for each small balance that the user agrees to give up. */
  async function deleteAccount(forfeits: Forfeits): Promise<void> {
    const result = await command.run({ forfeits });
    if (result.ok) {
      showToast({ message: t('deletion.done') });
      return dispatch(endSession());
    }

    const { amount, currency } = result.failure.params;
    if (result.failure.code !== 'small_balance_remains' || typeof amount !== 'number' || !currency)
      return;
    command.clearFailure();
    const isConfirmed = await confirmStep({
      title: t('deletion.forfeitTitle', { amount: formatAmount(amount, currency) }),
      message: t('deletion.forfeitMessage'),
      confirmLabel: t('deletion.forfeit'),
    });
    if (isConfirmed) await deleteAccount([...forfeits, { amount, currency }]);
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirmStep({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
    });
    if (isConfirmed) await deleteAccount([]);
  }

  return { isRunning: command.isRunning, failure: command.failure, requestDeletion };
}
