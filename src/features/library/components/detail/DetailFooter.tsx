import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import Link01Icon from '@hugeicons/core-free-icons/Link01Icon';
import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { IconButton } from '@/components/controls/IconButton';
import { Row } from '@/components/layout/Stack';
import type { AnnotationType } from '@/domain/records';
import { useAnnotationDraft } from '@/features/annotations/hooks/useAnnotationDraft';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';

import type { DetailTab } from '../../hooks/useBookDetail';

/** The width that the two labelled quote buttons need side by side, at a font scale of 1. */
const QUOTE_BUTTONS_WIDTH = 320;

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

function QuoteButtons({ bookId }: { bookId: string }): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { contentWidth, fontScale } = useLayout();
  const addButton = <AddAnnotationButton type="quote" bookId={bookId} />;
  const scanProps = {
    icon: Camera01Icon,
    label: 'Scan from page',
    onPress: () => navigation.navigate('QuoteScan', { bookId }),
  };

  return contentWidth >= QUOTE_BUTTONS_WIDTH * fontScale ? (
    <ButtonRow>
      <Button variant="outlined" {...scanProps} />
      {addButton}
    </ButtonRow>
  ) : (
    <Row gap="md">
      <IconButton {...scanProps} style={styles.scanButton} />
      <View style={styles.addButton}>{addButton}</View>
    </Row>
  );
}

interface DetailFooterProps {
  bookId: string;
  tab: DetailTab;
}

export function DetailFooter({ bookId, tab }: DetailFooterProps): ReactElement {
  const navigation = useAppNavigation();
  if (tab === 'note') return <AddAnnotationButton type="note" bookId={bookId} />;
  if (tab === 'quote') return <QuoteButtons bookId={bookId} />;
  return (
    <Button
      icon={Link01Icon}
      label="Link a book"
      onPress={() => navigation.navigate('CrossRefPicker', { bookId })}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  scanButton: {
    width: 56,
    height: 'auto',
    alignSelf: 'stretch',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  addButton: { flex: 1 },
}));
