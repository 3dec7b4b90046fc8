import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { TextField } from '@/components/fields/TextField';
import { Stack } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import type { LabelUsage } from '@/database/organizeRepository';
import { createChipsInput, findChipsError } from '@/domain/chipsInput';
import { createLabelKey, type LabelKind } from '@/domain/labels';
import { collapseWhitespace, filterByName } from '@/domain/text';

const MAX_VISIBLE_LABELS = 20;

interface LabelFormProps {
  kind: LabelKind;
  name: string;
  otherLabels: LabelUsage[];
  onSubmit: (newName: string) => void;
}

function findNameError(name: string): string | undefined {
  // A comma separates labels in the chips fields and in CSV files.
  if (name.includes(',')) return 'Use a name without commas';
  return findChipsError(createChipsInput([name]));
}

export function RenameLabelForm({
  kind,
  name,
  otherLabels,
  onSubmit,
}: LabelFormProps): ReactElement {
  const [text, setText] = useState(name);
  const existingLabel = otherLabels.find(
    (label) => createLabelKey(label.name) === createLabelKey(text),
  );
  const newName = existingLabel?.name ?? collapseWhitespace(text);
  const error = findNameError(newName);
  const canSubmit = newName !== '' && newName !== name && error === undefined;

  function submitName(): void {
    if (canSubmit) onSubmit(newName);
  }

  return (
    <Stack>
      <TextField
        label="Name"
        autoFocus
        autoCapitalize="none"
        hint={existingLabel && `You already have this ${kind}, so the two will be merged.`}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Button label={existingLabel ? 'Merge' : 'Save'} disabled={!canSubmit} onPress={submitName} />
    </Stack>
  );
}

export function MergeLabelForm({ kind, otherLabels, onSubmit }: LabelFormProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingLabels = filterByName(otherLabels, searchText).slice(0, MAX_VISIBLE_LABELS);

  return (
    <Stack>
      <SearchField
        label={`Find the ${kind} to keep`}
        placeholder={`Find a ${kind}`}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChipGroup>
        {matchingLabels.map((label) => (
          <Chip
            key={label.name}
            label={label.name}
            accessibilityLabel={`Merge into ${label.name}`}
            tone={kind === 'theme' ? 'accent' : 'neutral'}
            onPress={() => onSubmit(label.name)}
          />
        ))}
        {matchingLabels.length === 0 && <Text color="onSurfaceVariant">No matches</Text>}
      </ChipGroup>
    </Stack>
  );
}
