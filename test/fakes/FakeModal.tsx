import { useEffect, useEffectEvent, useRef } from 'react';
import { View, type ModalProps } from 'react-native';

/** Behaves as Modal does on iOS: it hides its siblings, and calls onDismiss once it is hidden. */
export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const wasVisibleRef = useRef(false);
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (wasVisibleRef.current && !visible) notifyDismissal();
    wasVisibleRef.current = Boolean(visible);
  }, [visible]);

  return visible ? (
    <View aria-modal testID="modal">
      {children}
    </View>
  ) : null;
}
