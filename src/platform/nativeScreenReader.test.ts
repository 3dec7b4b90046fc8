import { AccessibilityInfo, type HostInstance } from 'react-native';

import { createNativeScreenReader } from './nativeScreenReader';

it('reports a running screen reader', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);

  expect(await createNativeScreenReader().isEnabled()).toBe(true);
});

it('moves the focus with a focus event', () => {
  const element = {} as HostInstance;

  createNativeScreenReader().moveFocus(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
