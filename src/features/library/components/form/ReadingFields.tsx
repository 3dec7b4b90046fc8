import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { RatingInput } from '@/components/books/Rating';
import { STATUS_ICONS } from '@/components/books/StatusBadge';
import { Chip, ChipGroup } from '@/components/controls/Chip';
import { Field } from '@/components/fields/Field';
import { LabelsField } from '@/components/fields/LabelsField';
import { STATUS_NAMES } from '@/domain/formatting';
import { READING_STATUSES } from '@/domain/records';

import type { BookFormControl } from '../../hooks/useBookForm';

const PENDING_STATUS_HINT = 'Pending lookup. It becomes Want to read unless you choose a status.';

/** The fields that describe the reader's relation to the book. */
export function ReadingFields({ control }: { control: BookFormControl }): ReactElement {
  return (
    <>
      <Controller
        control={control}
        name="status"
        render={({ field: { value, onChange } }) => (
          <Field label="Status" hint={value === 'pendingLookup' ? PENDING_STATUS_HINT : undefined}>
            <ChipGroup>
              {READING_STATUSES.map((status) => (
                <Chip
                  key={status}
                  role="radio"
                  label={STATUS_NAMES[status]}
                  icon={STATUS_ICONS[status]}
                  isSelected={status === value}
                  onPress={() => onChange(status)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="rating"
        render={({ field: { value, onChange } }) => (
          <Field label="Rating">
            <RatingInput rating={value} onChange={onChange} />
          </Field>
        )}
      />
      <Controller
        control={control}
        name="tags"
        render={({ field: { value, onChange } }) => (
          <LabelsField kind="tag" value={value} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="themes"
        render={({ field: { value, onChange } }) => (
          <LabelsField kind="theme" value={value} onChange={onChange} />
        )}
      />
    </>
  );
}
