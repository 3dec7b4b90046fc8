import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement, type RefObject } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesGuardProps {
  hasChanges: boolean;
  /** Set its current value to true after a save, to leave without the question. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before Back, Close or a swipe leaves a form that has unsaved changes. */
export function DiscardChangesGuard({
  hasChanges,
  isSavedRef,
}: DiscardChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return (
    <ConfirmDialog
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      icon={PencilEdit02Icon}
      title="Discard your changes?"
      message="What you entered here has not been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
    />
  );
}
