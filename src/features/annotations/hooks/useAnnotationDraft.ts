import { z } from 'zod';

import { definePersistedStore, usePersistedStore } from '@/stores/persistedStore';

import { annotationDraftSchema, type AnnotationDraft, type EditorTarget } from '../annotationDraft';

const draftStore = definePersistedStore(
  'annotationDrafts',
  z.object({ drafts: z.record(z.string(), annotationDraftSchema) }),
  { drafts: {} },
);

/** A stored annotation is identified by annotationId alone. */
type DraftTarget = EditorTarget | (Partial<EditorTarget> & { annotationId: string });

interface StoredDraft {
  draft: AnnotationDraft | null;
  /** Null removes the draft. */
  storeDraft: (draft: AnnotationDraft | null) => void;
}

/** The unsaved input for `target`. It is stored on each change, so it outlives the process. */
export function useAnnotationDraft({ type, bookId, annotationId }: DraftTarget): StoredDraft {
  const [{ drafts }, updateStore] = usePersistedStore(draftStore);
  const draftKey = annotationId ?? `${type}:${bookId}`;

  return {
    draft: drafts[draftKey] ?? null,
    storeDraft: (draft) =>
      updateStore((state) => {
        const nextDrafts = { ...state.drafts };
        if (draft) nextDrafts[draftKey] = draft;
        else delete nextDrafts[draftKey];
        return { drafts: nextDrafts };
      }),
  };
}

/** Returns a function that removes the drafts of the given notes, quotes and books. */
export function useDiscardDrafts(): (recordIds: readonly string[]) => void {
  const [, updateStore] = usePersistedStore(draftStore);
  return (recordIds) => {
    const draftKeys = new Set(recordIds.flatMap((id) => [id, `note:${id}`, `quote:${id}`]));
    updateStore(({ drafts }) => ({
      drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => !draftKeys.has(key))),
    }));
  };
}
