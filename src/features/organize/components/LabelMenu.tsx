import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import GitMergeIcon from '@hugeicons/core-free-icons/GitMergeIcon';
import LibraryIcon from '@hugeicons/core-free-icons/LibraryIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Sheet } from '@/components/overlays/Sheet';
import type { LabelUsage } from '@/database/organizeRepository';
import { formatRecordCounts } from '@/domain/formatting';
import { useShowBooksWithLabel } from '@/features/library/hooks/useShowBooksWithLabel';
import type { Disclosure } from '@/hooks/useDisclosure';

import { MergeLabelForm, RenameLabelForm } from './LabelForms';
import type { LabelManager } from '../hooks/useLabelManager';

export function describeLabelUsage({ bookCount, noteCount, quoteCount }: LabelUsage): string {
  return formatRecordCounts({ book: bookCount, note: noteCount, quote: quoteCount });
}

interface LabelMenuProps {
  label: LabelUsage;
  manager: LabelManager;
  menu: Disclosure;
}

/** The actions for one tag or theme, with the sheets and dialog that they open. */
export function LabelMenu({ label, manager, menu }: LabelMenuProps): ReactElement {
  const { name } = label;
  const { kind } = manager;
  const showBooksWithLabel = useShowBooksWithLabel();
  const [openStep, setOpenStep] = useState<'rename' | 'merge' | 'remove' | null>(null);
  const closeStep = (): void => setOpenStep(null);
  const otherLabels = manager.labels.filter((other) => other.name !== name);

  function submitName(newName: string): void {
    closeStep();
    manager.replaceLabel(name, newName);
  }

  const actions: (SheetAction | false)[] = [
    label.bookCount > 0 && {
      icon: LibraryIcon,
      title: 'Show books',
      onPress: () => showBooksWithLabel(kind, name),
    },
    { icon: PencilEdit02Icon, title: 'Rename', onPress: () => setOpenStep('rename') },
    otherLabels.length > 0 && {
      icon: GitMergeIcon,
      title: `Merge into another ${kind}`,
      onPress: () => setOpenStep('merge'),
    },
    {
      icon: Delete02Icon,
      title: `Remove ${kind}`,
      isDestructive: true,
      trailing: null,
      onPress: () => setOpenStep('remove'),
    },
  ];
  const formProps = { kind, name, otherLabels, onSubmit: submitName };

  return (
    <>
      <ActionSheet
        title={name}
        actions={actions.filter((action) => action !== false)}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
      <Sheet title={`Rename ${kind}`} isOpen={openStep === 'rename'} onClose={closeStep}>
        <RenameLabelForm {...formProps} />
      </Sheet>
      <Sheet title={`Merge “${name}” into`} isOpen={openStep === 'merge'} onClose={closeStep}>
        <MergeLabelForm {...formProps} />
      </Sheet>
      <ConfirmDialog
        icon={Delete02Icon}
        title={`Remove this ${kind}?`}
        message={`“${name}” will be taken off ${describeLabelUsage(label)}. Nothing else is deleted.`}
        confirmLabel="Remove"
        onConfirm={() => manager.replaceLabel(name, null)}
        isOpen={openStep === 'remove'}
        onClose={closeStep}
      />
    </>
  );
}
