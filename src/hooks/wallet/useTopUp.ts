import type { Currency } from '@ayari/domain/money/currencies';
import { getOperationState } from '@ayari/domain/wallet/history';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { operationResource } from '../../redux/api/wallet';
import { closeCheckout } from '../../services/checkout';
import { useCommand } from '../useCommand';
import { useResource } from '../useResource';

/** Starts a top-up, opens its payment sheet and follows its result. */
export function useTopUp() {
  const command = useCommand('topUp');
  const [id, setId] = useState<string | null>(null);
  const [finishedId, setFinishedId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const operation = useResource(
    operationResource,
    id === null ? null : { collection: 'topUps', id },
  );
  const operationState = operation.data ? getOperationState(operation.data) : 'pending';

  // `state` stays pending until the checkout has closed. Hiding a sheet under it would make iOS
  // dismiss the checkout instead, and leave the empty sheet blocking every touch.
  useEffect(() => {
    if (operationState !== 'pending') void closeCheckout().then(() => setFinishedId(id));
  }, [id, operationState]);

  async function startTopUp(amount: number, currency: Currency) {
    Keyboard.dismiss();
    const result = await command.run({ amount, currency });
    if (!result.ok) return;
    setId(result.output.operation_id);
    setIsSheetOpen(true);
  }

  const state = finishedId === id ? operationState : 'pending';
  return {
    command,
    operation,
    state: id === null ? null : state,
    startTopUp,
    isSheetOpen,
    setIsSheetOpen,
  };
}
