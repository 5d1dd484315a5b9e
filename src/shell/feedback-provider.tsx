import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../state/contexts';
import {
  FeedbackContext,
  type ConfirmationRequest,
  type Feedback,
  type ToastRequest,
} from '../state/feedback';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Text } from '../ui/text';
import { ToastContext } from '../ui/toast';
import { useAnnouncement } from '../ui/use-announcement';

const TOAST_DURATION_MS = 7000;

interface OpenConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

/** Holds the app's one toast and one confirmation dialog. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const [feedback] = useState<Feedback>({
    showToast: setToast,
    requestConfirmation: (request) => {
      Keyboard.dismiss();
      return new Promise((resolve) => setConfirmation({ ...request, resolve }));
    },
  });

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timerId = clock.setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clock.clearTimeout(timerId);
  }, [clock, toast]);

  function handleUndo(): void {
    setToast(null);
    toast?.onUndo?.();
  }

  function closeConfirmation(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      <ToastContext value={toast && { message: toast.message, onUndo: toast.onUndo && handleUndo }}>
        {children}
      </ToastContext>
      {confirmation && (
        <Dialog
          title={confirmation.title}
          closeLabel={confirmation.cancelLabel}
          onClose={() => closeConfirmation(false)}
        >
          <Text color="muted">{confirmation.message}</Text>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => closeConfirmation(true)}
          />
        </Dialog>
      )}
    </FeedbackContext>
  );
}
