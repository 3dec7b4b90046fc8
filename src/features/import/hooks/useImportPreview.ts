import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

import type { ImportRequest } from '../commit/commitImport';
import { readImportPreview, type ImportPreview } from '../importPreview';
import { ImportFileError } from '../parse/ImportFileError';
import type { DateOrder } from '../parse/values/dates';
import type { ImportFile } from '../plan/importIds';
import { readImportFile } from '../readImportFile';
import type { FileSelection } from './useFileSelection';

export interface ReadyPreview extends ImportPreview {
  status: 'ready';
  file: ImportFile;
  dateOrder: DateOrder | undefined;
  setDateOrder: (order: DateOrder) => void;
  toggleRestore: (bookId: string) => void;
  /** Null until the reader has answered the date question and the file has been read with it. */
  request: ImportRequest | null;
}

export type PreviewState =
  | { status: 'loading' }
  | { status: 'rejected'; error: ImportFileError }
  | { status: 'failed'; retry: () => void }
  | ReadyPreview;

/** A refused file is a result to show, not a failure to report. */
function catchRejection(error: unknown): ImportFileError {
  if (error instanceof ImportFileError) return error;
  throw error;
}

/** Reads the selected file and, while `isEnabled`, keeps its plan up to date with the library. */
export function useImportPreview(
  { id, document, selectedSource }: FileSelection,
  isEnabled: boolean,
): PreviewState {
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const [restoredBookIds, setRestoredBookIds] = useState<string[]>([]);

  const fileQuery = useQuery({
    queryKey: ['importFile', id, dateOrder],
    queryFn: ({ signal }) =>
      readImportFile(document, { selectedSource, dateOrder }, { signal }).catch(catchRejection),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
  const file = fileQuery.data instanceof ImportFileError ? undefined : fileQuery.data;
  const previewQuery = useDatabaseQuery(
    ['importPreview', id, restoredBookIds],
    async (database) => (file ? readImportPreview(database, file, { restoredBookIds }) : null),
    { enabled: isEnabled && file !== undefined, keepsPreviousData: true },
  );

  function toggleRestore(bookId: string): void {
    setRestoredBookIds((ids) =>
      ids.includes(bookId) ? ids.filter((otherId) => otherId !== bookId) : [...ids, bookId],
    );
  }

  if (fileQuery.data instanceof ImportFileError)
    return { status: 'rejected', error: fileQuery.data };
  const failedQuery = [fileQuery, previewQuery].find(({ isError }) => isError);
  if (failedQuery) return { status: 'failed', retry: () => void failedQuery.refetch() };
  if (!file || !previewQuery.data) return { status: 'loading' };

  const isAnswered = file.ambiguousDate === null || dateOrder !== undefined;
  const canImport = isAnswered && !fileQuery.isPlaceholderData;
  return {
    ...previewQuery.data,
    status: 'ready',
    file,
    dateOrder,
    setDateOrder,
    toggleRestore,
    request: canImport ? { file, fileName: document.name, restoredBookIds } : null,
  };
}
