import { trimPartialSentences } from './sentences';

it('removes the end of an earlier sentence', () => {
  expect(trimPartialSentences('in his stead. The town was small.')).toBe('The town was small.');
});

it('removes the start of a later sentence', () => {
  expect(trimPartialSentences('“The town was small.” She counted')).toBe('“The town was small.”');
});

it('does not cut after a title or an initial', () => {
  expect(trimPartialSentences('It rained. She met Mr. J. Harte and')).toBe('It rained.');
});

it.each(['small enough to forgive', 'small enough to forgive. She counted'])(
  'leaves "%s", which has no whole sentence',
  (text) => {
    expect(trimPartialSentences(text)).toBe(text);
  },
);
