import Camera01Icon from '@hugeicons/core-free-icons/Camera01Icon';
import CameraAdd01Icon from '@hugeicons/core-free-icons/CameraAdd01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/formatting';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

import { LineList } from './LineList';
import { PassagePreview } from './PassagePreview';
import {
  clearSelection,
  hasSkippedLines,
  isBodySelected,
  selectBody,
  selectRangeTo,
  selectSkippedLines,
  toggleLine,
  type ScannedPage,
} from '../../capture/lineSelection';
import type { QuoteCapture } from '../../hooks/useQuoteCapture';

/** On a shorter screen the preview follows the lines, instead of being pinned under them. */
const MIN_PINNED_PREVIEW_SCREEN_HEIGHT = 660;
const PINNED_PREVIEW_HEIGHT_RATIO = 0.22;
const INSTRUCTION = 'Tap each line you want, or tap the first and hold the last.';

interface BulkAction {
  label: string;
  changePage: (page: ScannedPage) => ScannedPage;
}

function chooseBulkAction(page: ScannedPage): BulkAction {
  if (hasSkippedLines(page)) return { label: 'Select between', changePage: selectSkippedLines };
  if (isBodySelected(page)) return { label: 'Clear', changePage: clearSelection };
  return { label: 'Select all', changePage: selectBody };
}

interface LineSelectorProps {
  capture: QuoteCapture;
  page: ScannedPage;
  onFinish: () => void;
}

export function LineSelector({ capture, page, onFinish }: LineSelectorProps): ReactElement {
  const { selectedLineCount, changeSelection } = capture;
  const { height, isLargeText } = useLayout();
  const isPreviewPinned = height >= MIN_PINNED_PREVIEW_SCREEN_HEIGHT && !isLargeText;
  const hasSelection = selectedLineCount > 0;
  const bulkAction = chooseBulkAction(page);
  const lineCountText = formatCount(page.lines.length, 'line');
  useAnnouncement(`${lineCountText} found`);

  const toolbar = (
    <Row style={styles.toolbar}>
      <Text variant="caption" color="onSurfaceVariant" maxScale={1.4}>
        {`${page.selectedIndexes.length} of ${lineCountText} selected`}
      </Text>
      <Button
        variant="text"
        label={bulkAction.label}
        onPress={() => changeSelection(bulkAction.changePage)}
      />
    </Row>
  );
  const footer = (
    <>
      {isPreviewPinned && !hasSelection && <Notice message={INSTRUCTION} />}
      {isPreviewPinned && hasSelection && (
        <PassagePreview capture={capture} maxHeight={height * PINNED_PREVIEW_HEIGHT_RATIO} />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          icon={Camera01Icon}
          label="Retake"
          onPress={capture.retakePhoto}
        />
        <Button
          label={
            hasSelection && !isLargeText
              ? `Use ${formatCount(selectedLineCount, 'line')}`
              : 'Use lines'
          }
          disabled={!hasSelection}
          onPress={onFinish}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen title="Choose the lines to keep" toolbar={toolbar} footer={footer}>
      <Stack gap="sm">
        {!isPreviewPinned && <Notice message={INSTRUCTION} />}
        <LineList
          page={page}
          onToggle={(index) => changeSelection((current) => toggleLine(current, index))}
          onSelectRange={(index) => changeSelection((current) => selectRangeTo(current, index))}
        />
        <Button
          variant="text"
          icon={CameraAdd01Icon}
          label="Continue on the next page"
          disabled={page.selectedIndexes.length === 0}
          onPress={capture.photographNextPage}
        />
      </Stack>
      {!isPreviewPinned && hasSelection && <PassagePreview capture={capture} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 0,
    marginVertical: -SPACING.sm,
  },
});
