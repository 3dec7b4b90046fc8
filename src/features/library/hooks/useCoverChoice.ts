import { useState } from 'react';

import { computeContentHash } from '@/domain/contentHash';
import { createUserCoverPath } from '@/domain/coverPaths';
import type { Book, BookSummary } from '@/domain/records';
import { listCoverPhrases } from '@/features/scanner/coverPhrases';
import { writeCachedCover, type CachedCover } from '@/features/scanner/lookup/coverCache';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';

const MAX_COVER_WIDTH_PIXELS = 540;

type CoverSelection =
  { kind: 'stored' | 'automatic' | 'removed' } | { kind: 'photo'; path: string; bytes: Uint8Array };

export interface CoverChoice {
  /** Path in app storage of the image to show. */
  path: string | null;
  /** The provider's cover, when it is the one that is shown. */
  fetchedCover: CachedCover | null;
  /** The text on the photographed cover, largest first. Null until it is photographed. */
  phrases: string[] | null;
  hasChanges: boolean;
  pickPhoto: Action;
  applyCameraPhoto: (uri: string) => Promise<void>;
  selectAutomaticCover: () => void;
  removeCover: () => void;
  /** Copies a chosen photo into app storage, and returns the Book fields that changed. */
  storeCover: () => Promise<Partial<Pick<Book, 'coverUri' | 'coverSource'>>>;
}

/** The cover in the book form. `providerCover` never replaces one that the reader chose. */
export function useCoverChoice(
  book: (Book & BookSummary) | undefined,
  providerCover: CachedCover | null,
): CoverChoice {
  const services = useServices();
  const [selection, setSelection] = useState<CoverSelection>({
    kind: book?.coverSource === 'user' ? 'stored' : 'automatic',
  });
  const [phrases, setPhrases] = useState<string[] | null>(null);
  const fetchedCover = selection.kind === 'automatic' ? providerCover : null;
  const isUserCoverReplaced = selection.kind === 'automatic' && book?.coverSource === 'user';

  async function selectPhoto(uri: string): Promise<void> {
    const bytes = await services.imageResizer.resizeToJpeg(uri, MAX_COVER_WIDTH_PIXELS);
    setSelection({ kind: 'photo', bytes, path: await writeCachedCover(services, bytes, 'jpg') });
  }

  const pickPhoto = useAction(async () => {
    const uri = await services.imagePicker.pickImage();
    if (uri !== null) await selectPhoto(uri);
  }, 'That photo could not be opened. Choose another.');

  async function applyCameraPhoto(uri: string): Promise<void> {
    await selectPhoto(uri);
    try {
      setPhrases(listCoverPhrases(await services.textRecognizer.recognizeLines(uri)));
    } catch (error) {
      // The photo is still a good cover.
      setPhrases([]);
      services.crashReporter.reportError(error);
    }
  }

  function getPath(): string | null {
    if (selection.kind === 'photo') return selection.path;
    if (fetchedCover) return fetchedCover.path;
    if (selection.kind === 'removed' || isUserCoverReplaced) return null;
    return book?.coverPath ?? null;
  }

  return {
    path: getPath(),
    fetchedCover,
    phrases,
    hasChanges: selection.kind === 'photo' || selection.kind === 'removed' || isUserCoverReplaced,
    pickPhoto,
    applyCameraPhoto,
    selectAutomaticCover: () => setSelection({ kind: 'automatic' }),
    removeCover: () => setSelection({ kind: 'removed' }),
    async storeCover() {
      if (fetchedCover) return { coverUri: fetchedCover.url, coverSource: 'auto' };
      if (isUserCoverReplaced) return { coverUri: null, coverSource: 'auto' };
      if (selection.kind === 'removed') return { coverUri: null, coverSource: 'user' };
      if (selection.kind !== 'photo') return {};
      const path = createUserCoverPath(computeContentHash(selection.bytes));
      await services.fileSystem.writeFile(path, selection.bytes);
      return { coverUri: path, coverSource: 'user' };
    },
  };
}
