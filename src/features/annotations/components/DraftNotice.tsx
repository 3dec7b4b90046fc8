import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { useLayout } from '@/themes/layout';

interface DraftNoticeProps {
  title: string;
  /** A verb that has the draft as its object. */
  actionLabel: string;
  onPress: () => void;
}

export function DraftNotice({ title, actionLabel, onPress }: DraftNoticeProps): ReactElement {
  const { isLargeText } = useLayout();
  return (
    <ListCard>
      <ListRow
        icon={isLargeText ? undefined : PencilEdit02Icon}
        title={title}
        trailing={
          <Button
            variant="text"
            label={actionLabel}
            accessibilityLabel={`${actionLabel} draft`}
            onPress={onPress}
          />
        }
      />
    </ListCard>
  );
}
