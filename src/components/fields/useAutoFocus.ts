import { use, useEffect, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { CanTakeFocusContext } from '../overlays/CanTakeFocusContext';

interface AutoFocusProps {
  ref: Ref<TextInput>;
  autoFocus: boolean;
}

/** Returns the TextInput props for `autoFocus`, which waits while an overlay is entering. */
export function useAutoFocus(
  autoFocus: boolean,
  forwardedRef: Ref<TextInput | null> | undefined,
): AutoFocusProps {
  const inputRef = useRef<TextInput>(null);
  const canTakeFocus = use(CanTakeFocusContext);
  const [isDeferred] = useState(autoFocus && !canTakeFocus);
  useImperativeHandle<TextInput | null, TextInput | null>(forwardedRef, () => inputRef.current, []);

  useEffect(() => {
    if (isDeferred && canTakeFocus) inputRef.current?.focus();
  }, [isDeferred, canTakeFocus]);

  return { ref: inputRef, autoFocus: autoFocus && !isDeferred };
}
