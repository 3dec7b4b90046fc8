import { CATALOG_SYSTEMS } from './catalogSystems';
import { createLinkFormSchema, MAX_NAME_LENGTH } from './linkFormSchema';

const VALID_INPUT = { name: 'Town', address: 'https://town.example/?q={title}' };
const schema = createLinkFormSchema(undefined);

it.each(['{Title}', '%7Btitle%7D', '{title}\n'])('stores %j as {title}', (typedPlaceholder) => {
  const { template } = schema.parse({
    name: 'Town',
    address: `https://town.example/?q=${typedPlaceholder}`,
  });
  expect(template).toBe('https://town.example/?q={title}');
});

it.each([
  [{ name: ' ' }, 'Enter a name'],
  [{ name: 'a'.repeat(MAX_NAME_LENGTH + 1) }, 'Use at most 40 characters'],
  [{ address: '' }, 'Enter an address'],
  [
    { address: 'https://town.example/?q={year}' },
    'Only {title}, {author} and {isbn} can be filled in',
  ],
])('rejects %j with "%s"', (fields, expectedMessage) => {
  const { error } = schema.safeParse({ ...VALID_INPUT, ...fields });
  expect(error?.issues.map((issue) => issue.message)).toEqual([expectedMessage]);
});

it('asks for a whole address when a catalog address is incomplete', () => {
  const { error } = createLinkFormSchema(CATALOG_SYSTEMS[0]).safeParse({
    name: 'Town',
    address: 'town',
  });
  expect(error?.issues[0].message).toBe('Paste the whole address of a search in the catalogue');
});
