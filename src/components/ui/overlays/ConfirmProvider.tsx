import { createContext, useCallback, useContext, useRef, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { useAfterClosing } from './useAfterClosing';

import type { ConfirmRequest } from './ConfirmDialog';
import type { ReactElement, ReactNode } from 'react';

type Confirm = (request: ConfirmRequest) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** `if (await confirm({ title, confirmLabel })) …`. Closing the dialog answers false. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm needs a ConfirmProvider above it');
  }
  return confirm;
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  // The request outlasts `isOpen`, so that the dialog keeps its words while it fades.
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [isOpen, setOpen] = useState(false);
  const asker = useRef<((agreed: boolean) => void) | null>(null);
  const { afterClosing, onDismiss } = useAfterClosing();

  const confirm = useCallback<Confirm>(next => {
    asker.current?.(false);
    setRequest(next);
    setOpen(true);
    return new Promise(resolve => {
      asker.current = resolve;
    });
  }, []);
  const answer = (agreed: boolean): void => {
    const resolve = asker.current;
    asker.current = null;
    setOpen(false);
    if (resolve) {
      afterClosing(() => resolve(agreed));
    }
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          {...request}
          open={isOpen}
          onAnswer={answer}
          onDismiss={onDismiss}
        />
      )}
    </ConfirmContext>
  );
}
