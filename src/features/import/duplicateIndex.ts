import { isSameBook, type BookIdentity } from '@/domain/duplicates';

/** Applies the duplicate rule without comparing against every book. */
export interface DuplicateIndex<Item> {
  addBook(identity: BookIdentity, item: Item): void;
  /** Books with the same ISBN come first. */
  findBooks(identity: BookIdentity): Item[];
}

function listLookupKeys({ isbn13, titleKey, surnameKey }: BookIdentity): string[] {
  const nameKey = `${titleKey}\n${surnameKey}`;
  return isbn13 === null ? [nameKey] : [isbn13, nameKey];
}

/** Adding an item again replaces its identity. */
export function createDuplicateIndex<Item>(): DuplicateIndex<Item> {
  const itemsByKey = new Map<string, Set<Item>>();
  const identities = new Map<Item, BookIdentity>();

  return {
    addBook(identity, item) {
      identities.set(item, identity);
      for (const key of listLookupKeys(identity)) {
        itemsByKey.set(key, (itemsByKey.get(key) ?? new Set<Item>()).add(item));
      }
    },

    findBooks(identity) {
      const candidates = listLookupKeys(identity).flatMap((key) => [
        ...(itemsByKey.get(key) ?? []),
      ]);
      return [...new Set(candidates)].filter((item) => {
        const candidateIdentity = identities.get(item);
        return candidateIdentity !== undefined && isSameBook(identity, candidateIdentity);
      });
    },
  };
}
