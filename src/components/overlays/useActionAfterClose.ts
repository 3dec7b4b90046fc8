import { useRef } from 'react';

interface ActionAfterClose {
  closeThenRun: (action: () => void) => void;
  /** Pass this as the overlay's onClosed. */
  runPendingAction: () => void;
}

/** Defers an action until its overlay has left the screen. */
export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const pendingActionRef = useRef<(() => void) | null>(null);
  return {
    closeThenRun(action) {
      pendingActionRef.current = action;
      onClose();
    },
    runPendingAction() {
      pendingActionRef.current?.();
      pendingActionRef.current = null;
    },
  };
}
