import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import type { CameraViewProps } from '@/services/Camera';
import { useServices } from '@/services/useServices';
import { DARK_COLORS } from '@/themes/colors';
import { useLayout } from '@/themes/layout';
import { DARK_THEME } from '@/themes/theme';

import {
  CameraPermissionGate,
  CameraUnavailable,
  type CameraFlowProps,
} from './CameraPermissionGate';
import type { Torch } from './TorchButton';
import { ScreenHeader } from '../layout/ScreenHeader';

interface CameraScreenProps extends CameraFlowProps {
  viewProps: Pick<CameraViewProps, 'ref' | 'onBarcode' | 'onReady'>;
  /** Content over the camera image, under the header. It always has the dark theme. */
  renderOverlay: (torch: Torch) => ReactNode;
  /** Content at the bottom edge, in the reader's theme. */
  panel?: ReactNode;
}

/** A full-screen camera, with its permission and error states. It is off while out of focus. */
export function CameraScreen({
  viewProps,
  renderOverlay,
  panel,
  ...flow
}: CameraScreenProps): ReactElement {
  const { camera, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function reportFailure(error: unknown): void {
    crashReporter.reportError(error);
    setHasFailed(true);
  }

  if (hasFailed) {
    return (
      <CameraUnavailable
        flow={flow}
        heading="The camera did not start"
        message="Another app may be using it."
        action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <CameraPermissionGate {...flow}>
      <View style={styles.screen}>
        {isFocused && (
          <>
            <StatusBar style="light" />
            <camera.View isTorchOn={isTorchOn} onError={reportFailure} {...viewProps} />
          </>
        )}
        <ThemeProvider theme={DARK_THEME}>
          <View style={styles.header}>
            <ScreenHeader kind="form" title={flow.title} onBack={flow.onClose} />
          </View>
          {renderOverlay({ isOn: isTorchOn, onToggle: () => setIsTorchOn(!isTorchOn) })}
        </ThemeProvider>
        {panel}
      </View>
    </CameraPermissionGate>
  );
}

/** A clear window in the overlay. Its shadow dims the rest of the camera image. */
export function CameraFrame({
  style,
  onLayout,
}: Pick<ViewProps, 'style' | 'onLayout'>): ReactElement {
  const { width, height } = useLayout();
  const boxShadow = `0 0 0 ${Math.max(width, height)}px ${DARK_COLORS.scrim}`;
  return (
    <View testID="camera-frame" onLayout={onLayout} style={[styles.frame, { boxShadow }, style]} />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  // Above the shadow of CameraFrame.
  header: { zIndex: 1 },
  frame: { borderRadius: 18, borderWidth: 3, borderColor: DARK_COLORS.onPrimary },
});
