import { render } from '@testing-library/react-native';
import { Pressable, TextInput, View, type PressableProps } from 'react-native';

import { findControlProblems } from './findControlProblems';

function Control(props: PressableProps) {
  return <Pressable role="button" aria-label="Save" style={{ height: 44 }} {...props} />;
}

it.each([
  ['control "Save" has no role', () => <Control role={undefined} />],
  ['button "" has no label', () => <Control aria-label=" " />],
  ['textbox "" has no label', () => <TextInput style={{ height: 44 }} />],
  ['switch "Save" has no checked state', () => <Control role="switch" />],
  ['button "Save" is smaller than 44 points', () => <Control style={{ height: 32 }} />],
  [
    'button "Save" is inside another accessible element',
    () => (
      <View accessible>
        <Control />
      </View>
    ),
  ],
])('reports that %s', (expectedProblem, Example) => {
  render(<Example />);

  expect(findControlProblems()).toEqual([expectedProblem]);
});

it('counts hitSlop as part of the target', () => {
  render(<Control style={{ width: 32, height: 32 }} hitSlop={6} />);

  expect(findControlProblems()).toEqual([]);
});
