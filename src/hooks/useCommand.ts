import type { CallableName, CallInput, CallOutput } from '@ayari/domain/contract';
import type { Failure } from '@ayari/domain/errors';
import { useCallback, useRef, useState } from 'react';
import { sendCommand } from '../redux/sendCommand';
import type { CallResult } from '../types/callResult';
import { useAppDispatch } from './useStore';

export interface Command<Name extends CallableName> {
  /** A second call while the first is running sends nothing and resolves with `busy`. */
  run: (input: CallInput<Name>) => Promise<CallResult<CallOutput<Name>>>;
  isRunning: boolean;
  failure: Failure | null;
  clearFailure: () => void;
}

export function useCommand<Name extends CallableName>(name: Name): Command<Name> {
  const dispatch = useAppDispatch();
  // State alone would let two taps in the same frame through.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const run = useCallback<Command<Name>['run']>(
    async (input) => {
      if (isLocked.current) return { ok: false, failure: { code: 'busy', params: {} } };
      isLocked.current = true;
      setIsRunning(true);
      setFailure(null);
      try {
        const result = await dispatch(sendCommand(name, input));
        if (!result.ok) setFailure(result.failure);
        return result;
      } finally {
        isLocked.current = false;
        setIsRunning(false);
      }
    },
    [dispatch, name],
  );
  const clearFailure = useCallback(() => setFailure(null), []);

  return { run, isRunning, failure, clearFailure };
}
