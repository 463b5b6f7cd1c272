import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ConfirmContext, type ConfirmOptions } from '../../hooks/useConfirm';
import { ToastContext, type ToastOptions } from '../../hooks/useToast';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayContext } from './OverlayHost';
import { Toast } from './Toast';

interface ConfirmRequest {
  id: number;
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

/** Holds the state behind useToast and useConfirm. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const nextId = useRef(0);
  const [toast, setToast] = useState<{ id: number; options: ToastOptions } | null>(null);
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const resolvePrevious = useRef<ConfirmRequest['resolve'] | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const showToast = useCallback((options: ToastOptions) => {
    setToast({ id: nextId.current++, options });
    if ((options.tone ?? 'success') === 'success') {
      void notificationAsync(NotificationFeedbackType.Success);
    }
  }, []);

  const confirm = useCallback((options: ConfirmOptions) => {
    // A new request cancels an unanswered one, so a double tap confirms at most once.
    resolvePrevious.current?.(false);
    return new Promise<boolean>((resolve) => {
      resolvePrevious.current = resolve;
      setRequest({ id: nextId.current++, options, resolve });
    });
  }, []);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  function handleAnswer(answered: ConfirmRequest, isConfirmed: boolean) {
    setRequest((current) => (current === answered ? null : current));
    answered.resolve(isConfirmed);
  }

  const topHostId = hostIds[hostIds.length - 1];
  const overlays = (
    <>
      {toast && <Toast key={toast.id} {...toast.options} onDismiss={() => setToast(null)} />}
      {request && (
        <ConfirmDialog
          key={request.id}
          {...request.options}
          onAnswer={(isConfirmed) => handleAnswer(request, isConfirmed)}
        />
      )}
    </>
  );

  return (
    <ToastContext value={showToast}>
      <ConfirmContext value={confirm}>
        <OverlayContext value={{ overlays, topHostId, registerHost }}>{children}</OverlayContext>
        {topHostId === undefined && overlays}
      </ConfirmContext>
    </ToastContext>
  );
}
