import { findExactDescriptor } from './portrait/aliasLookup';
import { QUICK_TAGS } from './quickTags';

it('offers only tags that map without the model', () => {
  const tags = Object.values(QUICK_TAGS).flat();

  expect(tags.filter((tag) => findExactDescriptor(tag) === null)).toEqual([]);
});
