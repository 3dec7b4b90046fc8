import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createNativeAppearance } from './nativeAppearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('passes colorScheme %s to React Native as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  createNativeAppearance().setColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

it('sets the background colour of the root view', () => {
  createNativeAppearance().setWindowColor('#12100e');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#12100e');
});
