import Clock01Icon from '@hugeicons/core-free-icons/Clock01Icon';
import CloudIcon from '@hugeicons/core-free-icons/CloudIcon';
import CloudOffIcon from '@hugeicons/core-free-icons/CloudOffIcon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Switch } from '@/components/controls/Switch';
import { Notice } from '@/components/feedback/Notice';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTheme } from '@/themes/theme';
import { SPACING } from '@/themes/tokens';

import { useSyncSettings } from '../hooks/useSyncSettings';
import { formatPendingChanges, getSyncStatus } from '../syncStatus';
import { STATUS_APPEARANCES, SyncBadge } from './SyncBadge';
import { SyncDirectoryRow } from './SyncDirectoryRow';

/** The Sync section of Settings, with its status badge. */
export function SyncSection(): ReactElement {
  const { colors } = useTheme();
  const model = useSyncSettings();
  const turnOffDialog = useDisclosure();
  const { state, wording } = model;
  const status = getSyncStatus(state);
  const { badge, message } = wording.statuses[status];
  const pendingChanges = formatPendingChanges(state.pendingChangeCount);

  function changeEnabled(enabled: boolean): void {
    if (!enabled && state.storageKind === 'autoBackup') turnOffDialog.open();
    else model.setEnabled(enabled);
  }

  return (
    <Section title={wording.sectionTitle} action={<SyncBadge status={status} label={badge} />}>
      <ListCard>
        <ListRow
          icon={CloudIcon}
          title={wording.switchLabel}
          caption={model.switchCaption}
          trailing={
            <Switch label={wording.switchLabel} value={state.enabled} onChange={changeEnabled} />
          }
        />
        {message && (
          <Notice
            message={message}
            tone={STATUS_APPEARANCES[status].color === 'error' ? 'error' : 'info'}
            style={styles.notice}
          />
        )}
        {status === 'offline' && <ListRow icon={Clock01Icon} title={pendingChanges} />}
        {state.enabled && status !== 'offline' && (
          <ListRow
            icon={RefreshIcon}
            title={wording.runLabel}
            caption={pendingChanges}
            trailing={
              state.isRunning ? (
                <ActivityIndicator aria-hidden size={20} color={colors.accent} />
              ) : null
            }
            onPress={model.syncNow.run}
          />
        )}
        {state.enabled && model.canPickDirectory && <SyncDirectoryRow model={model} />}
      </ListCard>
      {state.enabled && wording.footnote && (
        <Text variant="caption" color="onSurfaceVariant">
          {wording.footnote}
        </Text>
      )}
      <ConfirmDialog
        icon={CloudOffIcon}
        title="Turn off backup?"
        message="The backup will be emptied. Your notebook stays here, but will not be restored on a new phone."
        confirmLabel="Turn off"
        onConfirm={() => model.setEnabled(false)}
        isOpen={turnOffDialog.isOpen}
        onClose={turnOffDialog.close}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon and the text with those of a ListRow, whose icon is 4 dp wider.
  notice: { gap: SPACING.lg + 2, paddingLeft: 2, paddingVertical: SPACING.md },
});
