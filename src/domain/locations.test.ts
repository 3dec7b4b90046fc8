import { createLocationSortKey, formatLocation } from './locations';

it.each([
  ['9', '10'],
  ['p. 9', '100'],
  ['xii', '1'],
  ['p. ix', 'p. xii'],
  ['Preface', 'Chapter 1'],
  ['Book IV', 'Book IX'],
  ['Book V', 'Book IX'],
  ['Act 2, scene 3', 'Act 2, scene 10'],
  ['900', 'Epilogue'],
  ['900', 'Conclusion'],
  ['Epilogue', null],
])('sorts location %s before %s', (earlier, later) => {
  expect(createLocationSortKey(earlier) < createLocationSortKey(later)).toBe(true);
});

it.each([
  ['42', 'p. 42'],
  ['42-44', 'pp. 42-44'],
  ['Chapter 3', 'Chapter 3'],
])('formats location %s as %s', (location, expected) => {
  expect(formatLocation(location)).toBe(expected);
});
