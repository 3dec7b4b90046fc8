import Bookmark02Icon from '@hugeicons/core-free-icons/Bookmark02Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import GitMergeIcon from '@hugeicons/core-free-icons/GitMergeIcon';
import Tag01Icon from '@hugeicons/core-free-icons/Tag01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusSheet } from '@/components/books/StatusSheet';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/formatting';
import { RESTORE_HINT } from '@/features/library/hooks/useDeleteBooks';
import { useDisclosure } from '@/hooks/useDisclosure';
import { TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { AddLabelsForm } from './AddLabelsForm';
import { UpdateProgress } from './UpdateProgress';
import { useBulkActions } from '../hooks/useBulkActions';

interface SelectionBarProps {
  bookIds: readonly string[];
  onFinished: () => void;
}

/** The actions for the selected books. It takes the place of the tab bar. */
export function SelectionBar({ bookIds, onFinished }: SelectionBarProps): ReactElement {
  const actions = useBulkActions(bookIds, onFinished);
  const statusSheet = useDisclosure();
  const labelsSheet = useDisclosure();
  const deleteDialog = useDisclosure();
  const subject = formatCount(bookIds.length, 'book');
  const buttons = [
    { icon: Bookmark02Icon, text: 'Status', label: 'Set status', onPress: statusSheet.open },
    { icon: Tag01Icon, text: 'Tag', label: 'Add a tag or theme', onPress: labelsSheet.open },
    { icon: GitMergeIcon, text: 'Merge', label: 'Merge two books', onPress: actions.openMerge },
    { icon: Delete02Icon, text: 'Delete', label: 'Delete books', onPress: deleteDialog.open },
  ];

  return (
    <Row>
      {actions.isRunning ? (
        <UpdateProgress subject={subject} />
      ) : (
        buttons.map(({ icon, text, label, onPress }) => (
          <Touchable
            key={text}
            label={label}
            disabled={bookIds.length === 0}
            onPress={onPress}
            style={styles.button}
          >
            <Icon source={icon} color="accent" />
            <Text variant="smallStrong" maxScale={1.5}>
              {text}
            </Text>
          </Touchable>
        ))
      )}
      <StatusSheet
        title={`Status of ${subject}`}
        status={null}
        onChange={actions.setStatus}
        isOpen={statusSheet.isOpen}
        onClose={statusSheet.close}
      />
      <Sheet title={`Add to ${subject}`} isOpen={labelsSheet.isOpen} onClose={labelsSheet.close}>
        <AddLabelsForm
          onSubmit={(labels) => {
            labelsSheet.close();
            actions.addLabels(labels);
          }}
        />
      </Sheet>
      <ConfirmDialog
        icon={Delete02Icon}
        title={`Delete ${subject}?`}
        message={`Notes, quotes and cross-references are deleted with their book. ${RESTORE_HINT}`}
        confirmLabel="Delete"
        onConfirm={actions.deleteBooks}
        isOpen={deleteDialog.isOpen}
        onClose={deleteDialog.close}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
