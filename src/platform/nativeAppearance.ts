import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { NativeAppearance } from '@/services/NativeAppearance';

export function createNativeAppearance(): NativeAppearance {
  return {
    setColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
    setWindowColor: (color) => void setBackgroundColorAsync(color),
  };
}
