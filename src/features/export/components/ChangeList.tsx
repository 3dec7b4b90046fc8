import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import Undo02Icon from '@hugeicons/core-free-icons/Undo02Icon';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import type { LibraryRecord } from '@/domain/records';

import { describeRecords } from '../exportMessages';

const ROWS = [
  { kind: 'added', icon: Add01Icon, planned: 'Add', done: 'Added' },
  { kind: 'updated', icon: RefreshIcon, planned: 'Update to a later version', done: 'Updated' },
  { kind: 'removed', icon: Delete02Icon, planned: 'Delete, as in the backup', done: 'Deleted' },
  { kind: 'reverted', icon: Undo02Icon, planned: 'Bring back', done: 'Brought back' },
] as const;

type Changes = Record<(typeof ROWS)[number]['kind'], LibraryRecord[]>;

export function hasChanges(changes: Changes): boolean {
  return ROWS.some(({ kind }) => changes[kind].length > 0);
}

interface ChangeListProps {
  changes: Changes;
  stage: 'planned' | 'done';
}

/** What a restore will do, or has done. */
export function ChangeList({ changes, stage }: ChangeListProps): ReactElement {
  return (
    <ListCard>
      {ROWS.filter(({ kind }) => changes[kind].length > 0).map((row) => (
        <ListRow
          key={row.kind}
          icon={row.icon}
          title={row[stage]}
          caption={describeRecords(changes[row.kind])}
        />
      ))}
    </ListCard>
  );
}
