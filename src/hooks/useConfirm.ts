import { createContext, useContext } from 'react';
import type { IconName } from '../components/common/Icon';
import type { Tone } from '../constants/theme';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". Set it when the confirmed action is itself a cancellation. */
  cancelLabel?: string;
  icon?: IconName;
  /** `danger` makes the confirm button destructive. */
  tone?: Tone;
}

/** Resolves once the dialog has closed: `true` if confirmed, otherwise `false`. */
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor.');
  return confirm;
}
