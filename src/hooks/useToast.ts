import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'info' | 'warning' | 'danger';
  onPress?: () => void;
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor.');
  return showToast;
}
