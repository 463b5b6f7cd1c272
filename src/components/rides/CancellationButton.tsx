import type { Failure } from '@ayari/domain/errors';
import { useState, type ReactNode } from 'react';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { CommandButton } from '../common/CommandButton';

interface CancellationButtonProps {
  label: string;
  title: string;
  confirmLabel: string;
  keepLabel: string;
  command: { isRunning: boolean; failure: Failure | null; clearFailure: () => void };
  /** Runs `command`, and resolves to whether it succeeded. */
  onConfirm: () => Promise<boolean>;
  children: ReactNode;
}

/** A button and its sheet, whose `children` show the consequences before anything is cancelled. */
export function CancellationButton({
  label,
  title,
  confirmLabel,
  keepLabel,
  command,
  onConfirm,
  children,
}: CancellationButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    command.clearFailure();
  }

  async function handleConfirm() {
    if (await onConfirm()) closeSheet();
  }

  return (
    <>
      <Button variant="destructive" label={label} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet
        visible={isSheetVisible}
        title={title}
        onClose={closeSheet}
        footer={
          <>
            <CommandButton
              command={command}
              variant="destructive"
              label={confirmLabel}
              onPress={handleConfirm}
            />
            <Button variant="secondary" label={keepLabel} onPress={closeSheet} />
          </>
        }
      >
        {children}
      </BottomSheet>
    </>
  );
}
