import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type RefObject } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import type { Transaction } from '@/database/Database';
import { getRecord } from '@/database/readRecords';
import { addResearchLink, type ResearchLinkFields } from '@/database/researchLinkRepository';
import type { ResearchLink } from '@/domain/records';
import { saveEditorChanges } from '@/features/library/editorWrites';
import { useAction, type Action } from '@/hooks/useAction';
import { useDatabase } from '@/hooks/useDatabase';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { CatalogSystem } from '../catalogSystems';
import { convertToTemplate, createLinkFormSchema, type LinkFormInput } from '../linkFormSchema';

export type LinkFormControl = Control<LinkFormInput, unknown, ResearchLinkFields>;

export interface LinkFormOptions {
  /** The link to edit. Without it the form adds one. */
  link?: ResearchLink;
  /** Builds the template from the address of a library's catalogue. */
  system?: CatalogSystem;
}

interface LinkFormState {
  control: LinkFormControl;
  /** The template that Save would store, before validation. */
  template: string;
  hasChanges: boolean;
  isSavedRef: RefObject<boolean>;
  saveLink: Action;
  deleteLink: Action<[linkId: string]>;
}

export function useLinkForm({ link, system }: LinkFormOptions): LinkFormState {
  const database = useDatabase();
  const navigation = useAppNavigation();
  const isSavedRef = useRef(false);
  const { control, formState, handleSubmit } = useForm<LinkFormInput, unknown, ResearchLinkFields>({
    resolver: zodResolver(createLinkFormSchema(system)),
    defaultValues: {
      name: link?.name ?? (system ? 'My library' : ''),
      address: link?.template ?? '',
    },
  });
  const template = convertToTemplate(useWatch({ control, name: 'address' }), system) ?? '';
  const hasChanges = formState.isDirty;

  function leaveForm(): void {
    isSavedRef.current = true;
    navigation.popTo('ResearchLinks');
  }

  async function writeLink(transaction: Transaction, fields: ResearchLinkFields): Promise<void> {
    if (link && !hasChanges) return;
    // Another device may have purged the link while the form was open.
    const stored = link && (await getRecord(transaction, 'researchLink', link.id));
    if (!stored || stored.purged) await addResearchLink(transaction, fields);
    else await saveEditorChanges(transaction, stored, link, fields);
  }

  const saveLink = useAction(async () => {
    // The screen still takes taps during its exit transition.
    if (isSavedRef.current) return;
    await handleSubmit(async (fields) => {
      await database.runTransaction((transaction) => writeLink(transaction, fields));
      leaveForm();
    })();
  });
  const deleteLink = useUndoableDelete('researchLink', 'Link deleted', leaveForm);

  return { control, template, hasChanges, isSavedRef, saveLink, deleteLink };
}
