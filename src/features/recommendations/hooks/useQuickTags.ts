import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { editRecord } from '@/database/writeRecords';
import { createLabelKey } from '@/domain/labels';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useWriteAction } from '@/hooks/useWriteAction';

interface QuickTags {
  /** The label keys of the book's tags. */
  tagKeys: string[];
  toggleTag: (tagKey: string) => void;
}

/** Adds and removes single tags of one book, saving each change at once. */
export function useQuickTags(bookId: string): QuickTags {
  const { data: book } = useDatabaseQuery(['quickTags', bookId], (database) =>
    getRecord(database, 'book', bookId),
  );

  const toggleAction = useWriteAction(async (transaction: Transaction, tagKey: string) => {
    const storedTags = (await getRecord(transaction, 'book', bookId))?.tags ?? [];
    const otherTags = storedTags.filter((tag) => createLabelKey(tag) !== tagKey);
    const tags = otherTags.length < storedTags.length ? otherTags : [...otherTags, tagKey];
    await editRecord(transaction, 'book', bookId, { tags });
  });

  return { tagKeys: book?.tags.map(createLabelKey) ?? [], toggleTag: toggleAction.run };
}
