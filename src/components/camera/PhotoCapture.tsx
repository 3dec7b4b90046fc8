import KeyboardIcon from '@hugeicons/core-free-icons/KeyboardIcon';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ViewRegion } from '@/services/Camera';
import { useLayout } from '@/themes/layout';
import { createThemedStyles, useTheme } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import type { CameraFlowProps } from './CameraPermissionGate';
import { CameraFrame, CameraScreen } from './CameraScreen';
import { TorchButton, type Torch } from './TorchButton';
import { useShutter, type Shutter } from './useShutter';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Row, Stack } from '../layout/Stack';
import { useBottomInset } from '../layout/useContentPadding';
import { Text } from '../Text';

const SHUTTER_SIZE = 64;
const FAILURE_MESSAGE = 'That photo could not be used. Try again.';

interface PhotoCaptureProps extends CameraFlowProps {
  instruction: string;
  /** Replaces `instruction` until the promise of onPhoto settles. */
  busyMessage: string;
  /** Limits the frame to this ratio of width to height, and crops the photo to the frame. */
  cropAspectRatio?: number;
  /** The photo at `uri` is deleted when the promise settles. A rejection asks for another photo. */
  onPhoto: (uri: string) => Promise<void>;
}

function PhotoOverlay({
  instruction,
  busyMessage,
  alternative,
  cropAspectRatio,
  shutter: { status, takePhoto },
  torch,
}: PhotoCaptureProps & { shutter: Shutter; torch: Torch }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const padding = { paddingHorizontal: useLayout().gutter, paddingBottom: useBottomInset() };
  const statusMessage = { starting: null, ready: null, busy: busyMessage, failed: FAILURE_MESSAGE }[
    status
  ];
  useAnnouncement(statusMessage);
  const [overlayTop, setOverlayTop] = useState(0);
  const [frame, setFrame] = useState<ViewRegion | null>(null);
  const isCropped = frame !== null && cropAspectRatio !== undefined;

  return (
    <Stack
      onLayout={(event) => setOverlayTop(event.nativeEvent.layout.y)}
      style={[styles.overlay, padding]}
    >
      <CameraFrame
        onLayout={(event) => setFrame(event.nativeEvent.layout)}
        style={[styles.frame, isCropped && { maxWidth: frame.height * cropAspectRatio }]}
      />
      <Text color="onPrimary" align="center" maxScale={1.5}>
        {statusMessage ?? instruction}
      </Text>
      <Row gap="xxxl" style={styles.controls}>
        <IconButton icon={KeyboardIcon} style={styles.alternative} {...alternative} />
        <Touchable
          label="Take photo"
          aria-busy={status === 'busy'}
          disabled={status === 'starting' || status === 'busy'}
          onPress={() => takePhoto(isCropped ? { ...frame, y: overlayTop + frame.y } : undefined)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {status === 'busy' && <ActivityIndicator aria-hidden color={colors.onQuoteSurface} />}
          </View>
        </Touchable>
        <TorchButton hasText={false} {...torch} />
      </Row>
    </Stack>
  );
}

/** A whole screen that takes one photo at a time. */
export function PhotoCapture(props: PhotoCaptureProps): ReactElement {
  const { title, purpose, alternative, onClose, onPhoto } = props;
  const shutter = useShutter(onPhoto);
  return (
    <CameraScreen
      title={title}
      purpose={purpose}
      alternative={alternative}
      onClose={onClose}
      viewProps={shutter.viewProps}
      renderOverlay={(torch) => <PhotoOverlay shutter={shutter} torch={torch} {...props} />}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, paddingTop: SPACING.sm },
  frame: { flex: 1, width: '100%', alignSelf: 'center' },
  controls: { justifyContent: 'center', paddingBottom: SPACING.sm },
  alternative: {
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  shutterRing: {
    padding: SPACING.xs,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.onPrimary,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.onPrimary,
  },
}));
