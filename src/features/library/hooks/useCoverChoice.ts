import { useState } from 'react';

import { computeContentHash } from '@/domain/contentHash';
import { createUserCoverPath } from '@/domain/coverPaths';
import type { Book } from '@/domain/records';
import { useAction, type Action } from '@/hooks/useAction';
import { useServices } from '@/services/useServices';

const MAX_COVER_WIDTH_PIXELS = 540;

type CoverChange =
  { kind: 'unchanged' } | { kind: 'removed' } | { kind: 'photo'; uri: string; bytes: Uint8Array };

export interface CoverChoice {
  change: CoverChange;
  pickPhoto: Action;
  removeCover: () => void;
  /** Copies a chosen photo into app storage, and returns the Book fields that changed. */
  storeCover: () => Promise<Partial<Pick<Book, 'coverUri' | 'coverSource'>>>;
}

/** The cover in the book form. Nothing is written until storeCover. */
export function useCoverChoice(): CoverChoice {
  const { fileSystem, imagePicker, imageResizer } = useServices();
  const [change, setChange] = useState<CoverChange>({ kind: 'unchanged' });

  const pickPhoto = useAction(async () => {
    const uri = await imagePicker.pickImage();
    if (uri === null) return;
    setChange({
      kind: 'photo',
      uri,
      bytes: await imageResizer.resizeToJpeg(uri, MAX_COVER_WIDTH_PIXELS),
    });
  }, 'That photo could not be opened. Choose another.');

  return {
    change,
    pickPhoto,
    removeCover: () => setChange({ kind: 'removed' }),
    async storeCover() {
      if (change.kind === 'unchanged') return {};
      if (change.kind === 'removed') return { coverUri: null, coverSource: 'user' };
      const path = createUserCoverPath(computeContentHash(change.bytes));
      await fileSystem.writeFile(path, change.bytes);
      return { coverUri: path, coverSource: 'user' };
    },
  };
}
