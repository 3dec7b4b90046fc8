import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '@/themes/theme';
import { RADII, SPACING } from '@/themes/tokens';

import { Button } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';
import { Overlay, type OverlayProps } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { useActionAfterClose } from './useActionAfterClose';

interface ConfirmDialogProps extends Omit<OverlayProps, 'onClosed'> {
  icon: IconSource;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Runs after the dialog has closed. Both buttons call onClose first. */
  onConfirm: () => void;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isOpen,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const { closeThenRun, runPendingAction } = useActionAfterClose(onClose);

  return (
    <Overlay
      position="center"
      label={title}
      isOpen={isOpen}
      onClose={onClose}
      onClosed={runPendingAction}
    >
      <View style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Icon source={icon} size={32} color="accent" />
          <OverlayTitle align="center">{title}</OverlayTitle>
          <Text color="onSurfaceVariant" align="center">
            {message}
          </Text>
        </ScrollView>
        <ButtonRow>
          <Button variant="outlined" label={cancelLabel} onPress={onClose} />
          <Button label={confirmLabel} onPress={() => closeThenRun(onConfirm)} />
        </ButtonRow>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    width: '90%',
    maxWidth: 360,
    flexShrink: 1,
    gap: SPACING.xl,
    marginBottom: SPACING.xxxl,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  content: { alignItems: 'center', gap: SPACING.sm },
}));
