import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/themes/tokens';

import { Touchable } from '../controls/Touchable';
import { Icon, type IconSource } from '../Icon';
import { Text } from '../Text';

export interface ListRowProps {
  title: string;
  caption?: string;
  icon?: IconSource;
  /** Replaces the icon, for example with a cover. */
  leading?: ReactNode;
  /** Replaces the chevron; null shows nothing. Put a control here only in a row without onPress. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button, with a tick when selected. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Limits the title and the caption, each. */
  numberOfLines?: number;
}

function DefaultTrailingIcon({
  isSelected,
}: Pick<ListRowProps, 'isSelected'>): ReactElement | null {
  if (isSelected === undefined)
    return <Icon source={ArrowRight01Icon} size={20} color="onSurfaceVariant" />;
  return isSelected ? <Icon source={Tick02Icon} color="accent" /> : null;
}

export function ListRow({
  title,
  caption,
  icon,
  leading,
  trailing,
  onPress,
  isSelected,
  isDestructive,
  disabled,
  numberOfLines,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon source={icon} color={isDestructive ? 'error' : 'accent'} /> : leading}
      <View style={styles.text}>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'error' : 'onSurface'}
          numberOfLines={numberOfLines}
        >
          {title}
        </Text>
        {caption ? (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={numberOfLines}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <DefaultTrailingIcon isSelected={isSelected} />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={caption ? `${title}, ${caption}` : title}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1, paddingVertical: SPACING.md },
});
