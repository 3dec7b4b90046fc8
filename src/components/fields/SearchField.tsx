import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import Search01Icon from '@hugeicons/core-free-icons/Search01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/themes/tokens';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  value,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon source={Search01Icon} size={20} color="onSurfaceVariant" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={Cancel01Icon}
            label="Clear search"
            color="onSurfaceVariant"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ searchIcon: { marginLeft: 14, marginRight: -SPACING.xs } });
