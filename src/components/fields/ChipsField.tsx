import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createChipsInput, findChipsError, type ChipsInput } from '@/domain/chipsInput';
import { createLabelKey, normalizeLabels } from '@/domain/labels';
import { foldText } from '@/domain/text';
import { SPACING } from '@/themes/tokens';

import { Field, type FieldProps } from './Field';
import { InputBox } from './InputBox';
import { Chip, ChipGroup } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { HorizontalScroller } from '../layout/HorizontalScroller';

const MAX_SUGGESTION_COUNT = 8;

interface ChipsFieldProps extends Omit<FieldProps, 'error'> {
  value: ChipsInput;
  onChange: (value: ChipsInput) => void;
  placeholder: string;
  /** A comma ends a label, but can be part of a name, as in "King, Jr.". */
  itemKind?: 'label' | 'name';
  suggestions?: readonly string[];
}

function filterSuggestions(suggestions: readonly string[], value: ChipsInput): string[] {
  const usedKeys = new Set(value.items.map(createLabelKey));
  const typedText = foldText(value.pendingText.trim());
  return suggestions
    .filter((name) => !usedKeys.has(createLabelKey(name)) && foldText(name).includes(typedText))
    .slice(0, MAX_SUGGESTION_COUNT);
}

export function ChipsField({
  value,
  onChange,
  placeholder,
  itemKind = 'label',
  suggestions = [],
  ...fieldProps
}: ChipsFieldProps): ReactElement {
  const { items, pendingText } = value;
  const error = findChipsError(value);
  const visibleSuggestions = filterSuggestions(suggestions, value);

  function addItem(item: string): void {
    onChange(createChipsInput([...items, item]));
  }

  function removeItem(removedItem: string): void {
    onChange({ items: items.filter((item) => item !== removedItem), pendingText });
  }

  function changeText(text: string): void {
    const parts = itemKind === 'label' ? text.split(',') : [text];
    onChange({
      items: normalizeLabels([...items, ...parts.slice(0, -1)]),
      pendingText: (parts.at(-1) ?? '').trimStart(),
    });
  }

  const itemChips = items.length > 0 && (
    <View style={styles.items}>
      <ChipGroup>
        {items.map((item) => (
          <Chip
            key={item}
            label={item}
            tone="accent"
            trailingIcon={Cancel01Icon}
            accessibilityLabel={`Remove ${item}`}
            onPress={() => removeItem(item)}
          />
        ))}
      </ChipGroup>
    </View>
  );

  return (
    <Field {...fieldProps} error={error}>
      <InputBox
        label={fieldProps.label}
        value={pendingText}
        placeholder={placeholder}
        onChangeText={changeText}
        onSubmitEditing={() => addItem(pendingText)}
        blurOnSubmit={false}
        enterKeyHint="done"
        autoCapitalize={itemKind === 'name' ? 'words' : 'none'}
        autoCorrect={false}
        hasError={error !== undefined}
        header={itemChips}
        trailing={
          pendingText.trim() !== '' && (
            <IconButton
              icon={Add01Icon}
              label={`Add to ${fieldProps.label.toLowerCase()}`}
              color="accent"
              onPress={() => addItem(pendingText)}
            />
          )
        }
      />
      {visibleSuggestions.length > 0 && (
        <HorizontalScroller>
          {visibleSuggestions.map((name) => (
            <Chip
              key={name}
              label={name}
              icon={Add01Icon}
              accessibilityLabel={`Add ${name}`}
              onPress={() => addItem(name)}
            />
          ))}
        </HorizontalScroller>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  items: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
