import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { CameraFlowProps } from '@/components/camera/CameraPermissionGate';
import { CameraFrame, CameraScreen } from '@/components/camera/CameraScreen';
import { TorchButton, type Torch } from '@/components/camera/TorchButton';
import { Icon } from '@/components/Icon';
import { Row, Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { INVALID_ISBN_MESSAGE, type Isbn } from '@/domain/isbn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { useIsbnReader } from '../hooks/useIsbnReader';

const MAX_TEXT_SCALE = 1.3;

interface ViewfinderProps {
  hasInvalidRead: boolean;
  isCompact: boolean;
  torch: Torch;
}

function InvalidReadNotice(): ReactElement {
  const styles = useStyles();
  useAnnouncement(INVALID_ISBN_MESSAGE);
  return (
    <Row gap="md" style={styles.notice}>
      <Icon source={AlertCircleIcon} color="error" />
      <View style={styles.noticeText}>
        <Text variant="bodyStrong" color="error" maxScale={MAX_TEXT_SCALE}>
          {INVALID_ISBN_MESSAGE}
        </Text>
        <Text variant="caption" maxScale={MAX_TEXT_SCALE}>
          Look for one starting 978 or 979
        </Text>
      </View>
    </Row>
  );
}

function Viewfinder({ hasInvalidRead, isCompact, torch }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const status = hasInvalidRead ? (
    <InvalidReadNotice />
  ) : (
    <Text color="onPrimary" align="center" maxScale={MAX_TEXT_SCALE}>
      {isCompact ? 'Line up the next barcode' : 'Line up the barcode on the back cover'}
    </Text>
  );

  return (
    <Stack gap="sm" style={[styles.viewfinder, { paddingHorizontal: useLayout().gutter }]}>
      <View style={styles.topSpacer} />
      <CameraFrame style={[styles.frame, hasInvalidRead && styles.invalidFrame]} />
      {isCompact ? (
        <Row gap="md" style={styles.compactRow}>
          <View style={styles.compactStatus}>{status}</View>
          <TorchButton hasText={false} {...torch} />
        </Row>
      ) : (
        <>
          <View style={styles.status}>{status}</View>
          <TorchButton {...torch} />
        </>
      )}
      <View style={styles.bottomSpacer} />
    </Stack>
  );
}

interface BarcodeScannerProps extends Pick<CameraFlowProps, 'alternative' | 'onClose'> {
  onIsbn: (isbn: Isbn) => void;
  isPaused?: boolean;
  /** Puts the torch beside the instruction, which leaves room for a tall `panel`. */
  isCompact?: boolean;
  panel?: ReactNode;
}

/** A whole screen that reads book barcodes. */
export function BarcodeScanner({
  onIsbn,
  isPaused = false,
  isCompact = false,
  ...screenProps
}: BarcodeScannerProps): ReactElement {
  const { readBarcode, hasInvalidRead } = useIsbnReader(onIsbn, isPaused);
  return (
    <CameraScreen
      title="Scan ISBN"
      purpose="Endleaf uses the camera to read a book’s barcode."
      viewProps={{ onBarcode: readBarcode }}
      renderOverlay={(torch) => (
        <Viewfinder hasInvalidRead={hasInvalidRead} isCompact={isCompact} torch={torch} />
      )}
      {...screenProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: { flex: 1, alignItems: 'center' },
  topSpacer: { flex: 2 },
  bottomSpacer: { flex: 1, minHeight: SPACING.sm },
  frame: { width: 316, maxWidth: '100%', height: 186, flexShrink: 1 },
  invalidFrame: { borderColor: colors.error },
  status: { height: 104, minHeight: 48, flexShrink: 4, justifyContent: 'center' },
  compactRow: { maxWidth: '100%' },
  compactStatus: { flexShrink: 1, minHeight: 64, justifyContent: 'center' },
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  noticeText: { flexShrink: 1 },
}));
