import type { ReactElement } from 'react';

import type { ChipsInput } from '@/domain/chipsInput';
import type { LabelKind } from '@/domain/labels';
import { useLabelSuggestions } from '@/hooks/useLabelSuggestions';

import { ChipsField } from './ChipsField';

const FIELD_TEXT = {
  tag: { label: 'Tags', placeholder: 'Add a tag' },
  theme: { label: 'Themes', placeholder: 'Add a theme' },
};

interface LabelsFieldProps {
  kind: LabelKind;
  value: ChipsInput;
  onChange: (value: ChipsInput) => void;
}

/** Chips for tags or themes, suggesting those already in the notebook. */
export function LabelsField({ kind, value, onChange }: LabelsFieldProps): ReactElement {
  return (
    <ChipsField
      {...FIELD_TEXT[kind]}
      suggestions={useLabelSuggestions(kind)}
      value={value}
      onChange={onChange}
    />
  );
}
