import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastOptions } from '@/stores/toasts';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { TAB_BAR_HEIGHT, useBottomInset } from '../layout/useContentPadding';
import { ScreenReaderFocus } from '../ScreenReaderFocus';
import { Text } from '../Text';
import { TONES } from './Notice';
import { useToastTimeout } from './useToastTimeout';

function ToastCard({ toast }: { toast: ToastOptions }): ReactElement {
  const { message, tone = 'success', action } = toast;
  const styles = useStyles();
  const width = useLayout().contentWidth;
  const { isPinned } = useToastTimeout(toast);

  function runToastAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row gap="md" role="alert" style={[styles.card, { width }]}>
      <Icon source={TONES[tone].icon} color={TONES[tone].color} />
      <ScreenReaderFocus shouldFocus={isPinned} style={styles.message}>
        <Text variant="caption" maxScale={1.6} numberOfLines={5}>
          {message}
        </Text>
      </ScreenReaderFocus>
      {action && <Button variant="text" label={action.label} onPress={runToastAction} />}
      {isPinned && <IconButton icon={Cancel01Icon} label="Dismiss message" onPress={Toast.hide} />}
    </Row>
  );
}

// A hidden toast renders nothing, or the screen reader could still reach its button.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard toast={props} />,
};

export function ToastHost(): ReactElement {
  const bottomOffset = useBottomInset() + TAB_BAR_HEIGHT + SPACING.md;
  // The library's avoidKeyboard has no effect on Android, where an edge-to-edge window keeps its size.
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        autoHide={false}
        avoidKeyboard={false}
        bottomOffset={bottomOffset}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
  message: { flex: 1, marginVertical: SPACING.md },
}));
