import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type RefObject } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { restoreBooks } from '@/database/bookDeletion';
import { createRecordKeys, editRecord, saveRecords } from '@/database/writeRecords';
import { createBookContent } from '@/domain/recordContent';
import type { Book } from '@/domain/records';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import {
  bookFormSchema,
  convertToBookFields,
  createBookFormInput,
  pickChangedValues,
  type BookFormInput,
  type BookFormValues,
} from '../bookFormSchema';
import { useCoverChoice, type CoverChoice } from './useCoverChoice';

export type BookFormControl = Control<BookFormInput, unknown, BookFormValues>;

interface BookForm {
  control: BookFormControl;
  cover: CoverChoice;
  hasChanges: boolean;
  isSavedRef: RefObject<boolean>;
  saveBook: Action;
}

/** Edits `book`, or adds a book when it is undefined. */
export function useBookForm(book: Book | undefined): BookForm {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const cover = useCoverChoice();
  const isSavedRef = useRef(false);
  const [initialInput] = useState(() => createBookFormInput(book));
  const form = useForm<BookFormInput, unknown, BookFormValues>({
    resolver: zodResolver(bookFormSchema),
    defaultValues: initialInput,
    mode: 'onTouched',
  });

  async function addBook(values: BookFormValues): Promise<void> {
    const fields = { ...convertToBookFields(values), ...(await cover.storeCover()) };
    const bookId = await database.runTransaction(async (transaction) => {
      const content = createBookContent({
        ...createRecordKeys(transaction),
        title: values.title,
        source: 'manual',
        ...fields,
      });
      await saveRecords(transaction, [content], 'reader');
      return content.id;
    });
    isSavedRef.current = true;
    navigation.replace('BookDetail', { bookId });
  }

  async function updateBook(bookId: string, values: BookFormValues): Promise<void> {
    const changedValues = pickChangedValues(values, form.getValues(), initialInput);
    const fields = { ...convertToBookFields(changedValues), ...(await cover.storeCover()) };
    if (Object.keys(fields).length > 0) {
      await database.runTransaction(async (transaction) => {
        // Another device may have deleted the book while the form was open.
        await restoreBooks(transaction, [bookId]);
        await editRecord(transaction, 'book', bookId, fields);
      });
    }
    isSavedRef.current = true;
    navigation.goBack();
  }

  const saveBook = useAction(async () => {
    // The screen still takes taps during its exit transition.
    if (isSavedRef.current) return;
    await form.handleSubmit((values) => (book ? updateBook(book.id, values) : addBook(values)))();
  });

  return {
    control: form.control,
    cover,
    hasChanges: form.formState.isDirty || cover.change.kind !== 'unchanged',
    isSavedRef,
    saveBook,
  };
}
