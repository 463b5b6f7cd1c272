import type { Currency } from '@ayari/domain/money/currencies';
import { getOperationState } from '@ayari/domain/wallet/history';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { operationResource } from '../../redux/api/wallet';
import { useCommand } from '../useCommand';
import { useResource } from '../useResource';

/** Starts a top-up, opens its payment sheet and follows its result. */
export function useTopUp() {
  const command = useCommand('topUp');
  const [id, setId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const operation = useResource(
    operationResource,
    id === null ? null : { collection: 'topUps', id },
  );

  async function startTopUp(amount: number, currency: Currency) {
    Keyboard.dismiss();
    const result = await command.run({ amount, currency });
    if (!result.ok) return;
    setId(result.output.operation_id);
    setIsSheetOpen(true);
  }

  const state = operation.data ? getOperationState(operation.data) : 'pending';
  return {
    command,
    operation,
    state: id === null ? null : state,
    startTopUp,
    isSheetOpen,
    setIsSheetOpen,
  };
}
