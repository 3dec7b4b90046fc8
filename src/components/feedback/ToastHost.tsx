import type { ReactElement } from 'react';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastOptions } from '@/stores/toasts';
import { useLayout } from '@/themes/layout';
import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Button } from '../controls/Button';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { TAB_BAR_HEIGHT, useBottomInset } from '../layout/useContentPadding';
import { Text } from '../Text';
import { TONES } from './Notice';

function ToastCard({ message, tone = 'success', action }: ToastOptions): ReactElement {
  const styles = useStyles();
  const width = useLayout().contentWidth;

  function runToastAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <Row gap="md" role="alert" style={[styles.card, { width }]}>
      <Icon source={TONES[tone].icon} color={TONES[tone].color} />
      <Text variant="caption" maxScale={1.6} numberOfLines={5} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" label={action.label} onPress={runToastAction} />}
    </Row>
  );
}

// A hidden toast renders nothing, or the screen reader could still reach its button.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost(): ReactElement {
  const bottomOffset = useBottomInset() + TAB_BAR_HEIGHT + SPACING.md;
  return (
    <Toast
      config={TOAST_CONFIG}
      type="message"
      position="bottom"
      bottomOffset={bottomOffset}
      keyboardOffset={bottomOffset}
    />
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
