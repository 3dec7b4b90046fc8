import CloudUploadIcon from '@hugeicons/core-free-icons/CloudUploadIcon';
import Folder01Icon from '@hugeicons/core-free-icons/Folder01Icon';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/layout/ListRow';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';

import type { SyncSettingsModel } from '../hooks/useSyncSettings';

/** Android's choice between Auto Backup and a directory. */
export function SyncDirectoryRow({ model }: { model: SyncSettingsModel }): ReactElement {
  const sheet = useDisclosure();
  const { directory } = model.state;
  return (
    <>
      <ListRow
        icon={Folder01Icon}
        title={directory ? 'Folder' : 'Choose a folder instead'}
        caption={directory?.name ?? 'For more room, or a second device'}
        onPress={sheet.open}
      />
      <ActionSheet
        title="Where to keep a copy"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        actions={[
          {
            icon: CloudUploadIcon,
            title: 'Google backup',
            caption: 'Holds 25 MB and is restored on a new phone',
            isSelected: directory === null,
            onPress: model.clearDirectory,
          },
          {
            icon: Folder01Icon,
            title: 'A folder you choose',
            caption: 'Replaces Google backup. Needs another app to copy it between your devices',
            isSelected: directory !== null,
            onPress: model.pickDirectory.run,
          },
        ]}
      />
    </>
  );
}
