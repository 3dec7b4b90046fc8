import { useEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useServices } from '@/services/useServices';

/** One screen-reader element, which takes the focus when `shouldFocus` becomes true. */
export function ScreenReaderFocus({
  shouldFocus,
  ...viewProps
}: ViewProps & { shouldFocus: boolean }): ReactElement {
  const { screenReader } = useServices();
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (shouldFocus && viewRef.current) screenReader.moveFocus(viewRef.current);
  }, [shouldFocus, screenReader]);

  return <View ref={viewRef} accessible {...viewProps} />;
}
