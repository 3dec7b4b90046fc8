import { buildRecognizedLines } from '@test/fakes/fakeTextRecognizer';

import {
  selectBody,
  selectRangeTo,
  selectSkippedLines,
  toggleLine,
  type ScannedPage,
} from './lineSelection';
import { createPageLines } from './pageLines';

const lines = createPageLines(
  buildRecognizedLines(['108', '', 'one', 'two', 'three', 'four', 'five']),
);

function listSelection({ selectedIndexes }: ScannedPage) {
  return [...selectedIndexes].sort();
}

it('deselects a selected line', () => {
  expect(listSelection(toggleLine({ lines, selectedIndexes: [1, 2] }, 1))).toEqual([2]);
});

it('selects a range from the line that was selected last', () => {
  expect(listSelection(selectRangeTo({ lines, selectedIndexes: [1, 3] }, 5))).toEqual([1, 3, 4, 5]);
});

it('selects a range upwards', () => {
  expect(listSelection(selectRangeTo({ lines, selectedIndexes: [4] }, 2))).toEqual([2, 3, 4]);
});

it('selects one line as a range when none is selected', () => {
  expect(listSelection(selectRangeTo({ lines, selectedIndexes: [] }, 2))).toEqual([2]);
});

it('selects the lines between the first and the last selected', () => {
  expect(listSelection(selectSkippedLines({ lines, selectedIndexes: [4, 1] }))).toEqual([
    1, 2, 3, 4,
  ]);
});

it('leaves the page number out when selecting the body', () => {
  expect(listSelection(selectBody({ lines, selectedIndexes: [] }))).toEqual([1, 2, 3, 4, 5]);
});
