import { renderHook } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LayoutProvider } from '@/themes/layout';

import { useListPadding } from './useContentPadding';

it('pads a list by more than the height of the open keyboard', () => {
  useKeyboardState.mockImplementation((select) => select({ isVisible: true, height: 300 }));

  const { result } = renderHook(useListPadding, {
    wrapper: ({ children }) => <LayoutProvider textScale={1}>{children}</LayoutProvider>,
  });

  expect(result.current.paddingBottom).toBeGreaterThan(300);
});
