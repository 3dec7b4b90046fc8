import { use, type ReactElement } from 'react';

import { ScreenReaderFocus } from '../ScreenReaderFocus';
import { Text, type TextProps } from '../Text';
import { CanTakeFocusContext } from './CanTakeFocusContext';

/** The heading of a sheet or dialog, where the screen reader starts. */
export function OverlayTitle(textProps: TextProps): ReactElement {
  return (
    <ScreenReaderFocus role="heading" shouldFocus={use(CanTakeFocusContext)}>
      <Text variant="title" {...textProps} />
    </ScreenReaderFocus>
  );
}
