import { useEffect } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { updateStoredValue, type StoredValue } from '../redux/storedValues';
import { useAppDispatch } from './useStore';

/** Saves each change of a form to `draft`, so that it survives the app closing. `null` saves nothing. */
export function useFormDraft<Values extends FieldValues>(
  { subscribe }: { subscribe: UseFormSubscribe<Values> },
  draft: StoredValue<Values | null> | null,
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (!draft) return;
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The store freezes what it holds, and the form goes on mutating its own object.
        const copy = JSON.parse(JSON.stringify(values)) as Values;
        void dispatch(updateStoredValue(draft, () => copy));
      },
    });
  }, [dispatch, draft, subscribe]);
}
