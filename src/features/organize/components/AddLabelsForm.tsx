import { useState, type ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { LabelsField } from '@/components/fields/LabelsField';
import { createChipsInput, findChipsError, resolveChipsInput } from '@/domain/chipsInput';
import type { Book } from '@/domain/records';

interface AddLabelsFormProps {
  onSubmit: (labels: Pick<Book, 'tags' | 'themes'>) => void;
}

export function AddLabelsForm({ onSubmit }: AddLabelsFormProps): ReactElement {
  const [tagsInput, setTagsInput] = useState(createChipsInput());
  const [themesInput, setThemesInput] = useState(createChipsInput());
  const tags = resolveChipsInput(tagsInput);
  const themes = resolveChipsInput(themesInput);
  const hasError = [tagsInput, themesInput].some(findChipsError);

  return (
    <>
      <LabelsField kind="tag" value={tagsInput} onChange={setTagsInput} />
      <LabelsField kind="theme" value={themesInput} onChange={setThemesInput} />
      <Button
        label="Save"
        disabled={hasError || tags.length + themes.length === 0}
        onPress={() => onSubmit({ tags, themes })}
      />
    </>
  );
}
