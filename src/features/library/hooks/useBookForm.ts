import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type RefObject } from 'react';
import { useForm, type Control } from 'react-hook-form';

import type { Transaction } from '@/database/Database';
import { requestCover, setCachedCover } from '@/database/lookupRepository';
import type { Book, BookSummary } from '@/domain/records';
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
import { addBook, updateBook } from '../saveBookForm';
import { createScanInput, useAutofill, type Autofill, type Scan } from './useAutofill';
import { useCoverChoice, type CoverChoice } from './useCoverChoice';

export type BookFormControl = Control<BookFormInput, unknown, BookFormValues>;

export interface BookFormSubject {
  /** The book to edit. */
  book?: Book & BookSummary;
  /** The scan to confirm. */
  scan?: Scan;
}

interface BookForm {
  control: BookFormControl;
  autofill: Autofill;
  cover: CoverChoice;
  hasChanges: boolean;
  isSavedRef: RefObject<boolean>;
  saveBook: Action;
}

export function useBookForm({ book, scan }: BookFormSubject): BookForm {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);
  const [initialInput] = useState(() => (book ? createBookFormInput(book) : createScanInput(scan)));
  const form = useForm<BookFormInput, unknown, BookFormValues>({
    resolver: zodResolver(bookFormSchema),
    defaultValues: initialInput,
    mode: 'onTouched',
  });
  const autofill = useAutofill(form, book, scan);
  const coverState = autofill.coverLookup.state;
  const cover = useCoverChoice(book, coverState.kind === 'cached' ? coverState : null);

  /** A cover lookup that has not finished by Save continues in the background. */
  async function saveCoverLookup(transaction: Transaction, bookId: string): Promise<void> {
    const isbn13 = autofill.pendingCoverIsbn13;
    if (cover.fetchedCover) await setCachedCover(transaction, bookId, cover.fetchedCover.path);
    else if (isbn13 !== null) await requestCover(transaction, bookId, isbn13);
  }

  async function submitNewBook(values: BookFormValues): Promise<void> {
    const fields = { ...convertToBookFields(values), ...(await cover.storeCover()) };
    const bookId = await database.runTransaction(async (transaction) => {
      const id = await addBook(transaction, { ...fields, source: scan ? 'scan' : 'manual' });
      await saveCoverLookup(transaction, id);
      return id;
    });
    isSavedRef.current = true;
    navigation.replace('BookDetail', { bookId });
  }

  async function submitChanges(
    openedBook: Book & BookSummary,
    values: BookFormValues,
  ): Promise<void> {
    const changedValues = pickChangedValues(values, form.getValues(), initialInput);
    const changes = { ...convertToBookFields(changedValues), ...(await cover.storeCover()) };
    await database.runTransaction(async (transaction) => {
      const bookId = await updateBook(transaction, openedBook, changes);
      await saveCoverLookup(transaction, bookId);
    });
    isSavedRef.current = true;
    navigation.goBack();
  }

  const saveBook = useAction(async () => {
    // The screen still takes taps during its exit transition.
    if (isSavedRef.current) return;
    await form.handleSubmit((values) =>
      book ? submitChanges(book, values) : submitNewBook(values),
    )();
  });

  return {
    control: form.control,
    autofill,
    cover,
    hasChanges: form.formState.isDirty || cover.hasChanges,
    isSavedRef,
    saveBook,
  };
}
