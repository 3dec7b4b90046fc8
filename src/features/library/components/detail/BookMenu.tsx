import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import GitMergeIcon from '@hugeicons/core-free-icons/GitMergeIcon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { formatRecordCounts } from '@/domain/formatting';
import { useExportBookAction } from '@/features/export/hooks/useExportBookAction';
import { ShareBookButton } from '@/features/sharing/components/ShareBookButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { BookDetail } from '../../hooks/useBookDetail';
import { RESTORE_HINT, useDeleteBooks } from '../../hooks/useDeleteBooks';

function describeDeletion(counts: BookDetail['counts']): string {
  const contents = formatRecordCounts(counts);
  return contents === ''
    ? RESTORE_HINT
    : `Its ${contents} will be deleted with it. ${RESTORE_HINT}`;
}

/** The header buttons of Book detail, with the sheet and dialog that they open. */
export function BookMenu({ detail: { book, counts } }: { detail: BookDetail }): ReactElement {
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const deleteDialog = useDisclosure();
  const deleteBooks = useDeleteBooks(navigation.goBack);
  const exportAction = useExportBookAction(book.id);
  const actions: SheetAction[] = [
    {
      icon: Search01Icon,
      title: 'Search this book',
      onPress: () => navigation.push('BookSearch', { bookId: book.id }),
    },
    exportAction,
    {
      icon: GitMergeIcon,
      title: 'Merge with another book',
      onPress: () => navigation.navigate('MergePicker', { bookId: book.id }),
    },
    {
      icon: Delete02Icon,
      title: 'Delete book',
      isDestructive: true,
      trailing: null,
      onPress: deleteDialog.open,
    },
  ];

  return (
    <>
      <ShareBookButton book={book} />
      <IconButton
        icon={PencilEdit02Icon}
        label="Edit book"
        onPress={() => navigation.navigate('BookForm', { bookId: book.id })}
      />
      <IconButton icon={MoreHorizontalIcon} label="More actions" onPress={menu.open} />
      <ActionSheet title="This book" actions={actions} isOpen={menu.isOpen} onClose={menu.close} />
      <ConfirmDialog
        icon={Delete02Icon}
        title="Delete this book?"
        message={describeDeletion(counts)}
        confirmLabel="Delete"
        onConfirm={() => deleteBooks.run([book.id])}
        isOpen={deleteDialog.isOpen}
        onClose={deleteDialog.close}
      />
    </>
  );
}
