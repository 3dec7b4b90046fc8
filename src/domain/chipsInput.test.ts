import { chipItemsSchema, MAX_CHIP_LENGTH } from './chipsInput';

const LONGEST_ITEM = 'a'.repeat(MAX_CHIP_LENGTH);

it('accepts pendingText of MAX_CHIP_LENGTH as an item', () => {
  expect(chipItemsSchema.parse({ items: [], pendingText: LONGEST_ITEM })).toEqual([LONGEST_ITEM]);
});

it.each([
  ['an item', { items: [`${LONGEST_ITEM}a`], pendingText: '' }],
  ['pendingText', { items: [], pendingText: `${LONGEST_ITEM}a` }],
])('rejects %s longer than MAX_CHIP_LENGTH', (_description, input) => {
  expect(chipItemsSchema.safeParse(input).success).toBe(false);
});
