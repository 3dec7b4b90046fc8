import { formatLinkComment } from './formatLinkComment';

it('quotes both passages once', () => {
  expect(formatLinkComment('“A ship at sea”', 'Sailors\nashore')).toBe(
    '“A ship at sea” and “Sailors ashore”',
  );
});

it('truncates a passage after ten words', () => {
  expect(formatLinkComment('1 2 3 4 5 6 7 8 9 10, 11', 'Sea')).toBe(
    '“1 2 3 4 5 6 7 8 9 10…” and “Sea”',
  );
});
