import DragDropVerticalIcon from '@hugeicons/core-free-icons/DragDropVerticalIcon';
import MoreHorizontalIcon from '@hugeicons/core-free-icons/MoreHorizontalIcon';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '@/components/controls/IconButton';
import { Switch } from '@/components/controls/Switch';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/Icon';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Stack';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/services/useServices';
import { useLayout } from '@/themes/layout';
import { SPACING, TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { useLinkActions, type ListedLink } from '../hooks/useLinkActions';
import { describeTemplate } from '../linkMessages';

const HANDLE_DRAG_DELAY_MS = 80;

export function LinkCard(listedLink: ListedLink): ReactElement {
  const { name, template, enabled } = listedLink.link;
  const { editLink, setEnabled, menuActions } = useLinkActions(listedLink);
  const { haptics } = useServices();
  const { isLargeText } = useLayout();
  const dragCard = useReorderableDrag();
  const menu = useDisclosure();
  const description = describeTemplate(template);

  function startDrag(): void {
    haptics.signalSelection();
    dragCard();
  }

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    menuActions.find((action) => action.title === nativeEvent.actionName)?.onPress();
  }

  return (
    <>
      <Card style={styles.card}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon source={DragDropVerticalIcon} color="onSurfaceVariant" />
        </Pressable>
        <Touchable
          label={`${name}, ${description}`}
          onPress={editLink}
          onLongPress={startDrag}
          accessibilityActions={menuActions.map(({ title }) => ({ name: title, label: title }))}
          onAccessibilityAction={runAccessibilityAction}
          style={[styles.summary, isLargeText && styles.wideSummary]}
        >
          <Text variant="bodyMedium" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {description}
          </Text>
        </Touchable>
        <Row gap="xs" style={styles.controls}>
          <Switch label={`Show ${name}`} value={enabled} onChange={setEnabled} />
          <IconButton
            icon={MoreHorizontalIcon}
            label={`More actions for ${name}`}
            onPress={menu.open}
          />
        </Row>
      </Card>
      <ActionSheet title={name} actions={menuActions} isOpen={menu.isOpen} onClose={menu.close} />
    </>
  );
}

const styles = StyleSheet.create({
  // The margin is part of the row, so that the list measures it for a drag.
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: 0, marginBottom: SPACING.sm },
  handle: { width: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  summary: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.xs },
  // Wraps the controls onto a line of their own.
  wideSummary: { minWidth: '75%', paddingBottom: 0 },
  controls: { marginLeft: 'auto' },
});
