import type { ReactElement } from 'react';

import { Button } from '@/components/controls/Button';
import { ChipGroup } from '@/components/controls/Chip';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/Text';
import { DESCRIPTOR_LABELS } from '@/domain/recommendations/descriptors';
import type { WeightedDescriptor } from '@/domain/recommendations/recommendationSchemas';

import { CheckboxChip } from './CheckboxChip';
import { useDescriptorSelection } from '../hooks/useDescriptorSelection';

interface DescriptorSheetProps {
  descriptors: readonly WeightedDescriptor[];
  isOpen: boolean;
  onClose: () => void;
}

export function DescriptorSheet({
  descriptors,
  isOpen,
  onClose,
}: DescriptorSheetProps): ReactElement {
  const { selectedDescriptors, toggleDescriptor } = useDescriptorSelection(descriptors);

  return (
    <Sheet
      title="What is sent"
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Text variant="caption" color="onSurfaceVariant">
        Each ticked descriptor is sent with a number for how much of your reading it covers. Leave
        out any that you would rather keep to yourself, or are not in the mood for.
      </Text>
      <ChipGroup>
        {descriptors.map((descriptor) => {
          const { key } = descriptor;
          const isSelected = selectedDescriptors.includes(descriptor);
          return (
            <CheckboxChip
              key={key}
              label={DESCRIPTOR_LABELS[key]}
              isSelected={isSelected}
              onPress={() => toggleDescriptor(key)}
            />
          );
        })}
      </ChipGroup>
    </Sheet>
  );
}
