import BarCode01Icon from '@hugeicons/core-free-icons/BarCode01Icon';
import Bug01Icon from '@hugeicons/core-free-icons/Bug01Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import CompassIcon from '@hugeicons/core-free-icons/CompassIcon';
import SquareLock02Icon from '@hugeicons/core-free-icons/SquareLock02Icon';
import ViewOffIcon from '@hugeicons/core-free-icons/ViewOffIcon';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';

export function PrivacySummary(): ReactElement {
  return (
    <Section title="Your privacy">
      <ListCard>
        <ListRow
          icon={ViewOffIcon}
          title="No account, no advertising"
          caption="There is no sign-in, and we cannot see your notebook."
        />
        <ListRow
          icon={SquareLock02Icon}
          title="Your words stay yours"
          caption="Your notebook is kept and searched on this phone. Sync copies it only to your own cloud storage. An iPhone’s own backup includes it, even with sync off."
        />
        <ListRow
          icon={CompassIcon}
          title="Recommendations"
          caption="When you ask, only general descriptors such as “Philosophy” are sent, never your tags or books."
        />
        <ListRow
          icon={BarCode01Icon}
          title="Looking up a book"
          caption="Its ISBN may be sent to find details and a cover. A research link gives that site the title, author or ISBN."
        />
        <ListRow
          icon={Camera01Icon}
          title="Scanning"
          caption="Photos are read on this phone by Google’s ML Kit. It sends Google usage figures, never the photo or its text."
        />
        <ListRow
          icon={Bug01Icon}
          title="Crash reports"
          caption="They never include your notes, quotes or tags."
        />
      </ListCard>
    </Section>
  );
}
