import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Stack } from '@/components/layout/Stack';

import type { LinkFormControl } from '../hooks/useLinkForm';
import { FIELD_NAMES } from '../linkMessages';
import { PLACEHOLDERS, type Placeholder } from '../linkTemplate';
import { AddressField } from './AddressField';

/** The address of a link, with buttons that put a placeholder in place of the selection. */
export function TemplateField({ control }: { control: LinkFormControl }): ReactElement {
  const { value, onChange } = useController({ control, name: 'address' }).field;
  const selectionRef = useRef<{ start: number; end: number } | null>(null);

  function insertPlaceholder(placeholder: Placeholder): void {
    const { start, end } = selectionRef.current ?? { start: value.length, end: value.length };
    const cursorIndex = start + placeholder.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    onChange(value.slice(0, start) + placeholder + value.slice(end));
  }

  return (
    <Stack gap="md">
      <AddressField
        control={control}
        label="Address"
        placeholder="https://example.org/search?q={title}"
        hint="Paste the address of a search on the site, then replace your search words with these:"
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
        }}
      />
      <ChipGroup>
        {PLACEHOLDERS.map((placeholder) => (
          <Chip
            key={placeholder}
            label={placeholder}
            accessibilityLabel={`Insert ${FIELD_NAMES[placeholder]}`}
            tone="accent"
            icon={Add01Icon}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}
