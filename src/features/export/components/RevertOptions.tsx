import type { ReactElement } from 'react';

import { Switch } from '@/components/controls/Switch';
import { Notice } from '@/components/feedback/Notice';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';

import type { RestorePlan } from '../backup/planRestore';
import type { RestoreOptions } from '../backup/restoreBackup';
import { describeRecords } from '../exportMessages';

const OFFERS = [
  { option: 'revertsDeletions', kind: 'deletedSince', title: 'Bring back what was deleted' },
  { option: 'revertsChanges', kind: 'changedSince', title: 'Bring back earlier versions' },
] as const;

interface RevertOptionsProps {
  plan: RestorePlan;
  options: RestoreOptions;
  onChange: (options: RestoreOptions) => void;
}

/** Offers the records that were deleted or changed since the backup, if there are any. */
export function RevertOptions({
  plan,
  options,
  onChange,
}: RevertOptionsProps): ReactElement | null {
  const offers = OFFERS.filter(({ kind }) => plan[kind].length > 0);
  if (offers.length === 0) return null;
  return (
    <Section title="Deleted or changed since">
      <ListCard>
        {offers.map(({ option, kind, title }) => (
          <ListRow
            key={option}
            title={title}
            caption={describeRecords(plan[kind])}
            trailing={
              <Switch
                label={title}
                value={options[option]}
                onChange={(isOn) => onChange({ ...options, [option]: isOn })}
              />
            }
          />
        ))}
      </ListCard>
      {options.revertsChanges && (
        <Notice message="Anything newer that this replaces is kept in Recently deleted." />
      )}
    </Section>
  );
}
