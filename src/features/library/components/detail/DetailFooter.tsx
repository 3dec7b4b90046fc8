import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Link01Icon from '@hugeicons/core-free-icons/Link01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import type { AnnotationType } from '@/domain/records';
import { useAnnotationDraft } from '@/features/annotations/hooks/useAnnotationDraft';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import type { DetailTab } from '../../hooks/useBookDetail';

function AddAnnotationButton(target: { type: AnnotationType; bookId: string }): ReactElement {
  const navigation = useAppNavigation();
  const hasDraft = useAnnotationDraft(target).draft !== null;
  return (
    <Button
      icon={hasDraft ? PencilEdit02Icon : Add01Icon}
      label={hasDraft ? 'Continue draft' : `Add ${target.type}`}
      onPress={() => navigation.navigate('AnnotationEditor', target)}
    />
  );
}

interface DetailFooterProps {
  bookId: string;
  tab: DetailTab;
}

export function DetailFooter({ bookId, tab }: DetailFooterProps): ReactElement {
  const navigation = useAppNavigation();
  if (tab === 'crossRef') {
    return (
      <Button
        icon={Link01Icon}
        label="Link a book"
        onPress={() => navigation.navigate('CrossRefPicker', { bookId })}
      />
    );
  }
  return (
    <ButtonRow>
      {tab === 'quote' && (
        <Button
          variant="outlined"
          icon={Camera01Icon}
          label="Scan from page"
          onPress={() => navigation.navigate('QuoteScan', { bookId })}
        />
      )}
      <AddAnnotationButton type={tab} bookId={bookId} />
    </ButtonRow>
  );
}
