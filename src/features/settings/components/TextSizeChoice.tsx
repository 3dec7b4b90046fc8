import type { ReactElement } from 'react';

import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { resolveTypography } from '@/themes/typography';

import { TEXT_SIZES } from '../appearanceOptions';
import { ChoiceTile } from './ChoiceTile';

interface TextSizeChoiceProps {
  value: number;
  onChange: (textScale: number) => void;
}

/** Each tile shows its own size, whichever size is selected. */
export function TextSizeChoice({ value, onChange }: TextSizeChoiceProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label="Text size" gap="md">
      {TEXT_SIZES.map(({ textScale, name }) => (
        <ChoiceTile
          key={name}
          label={`${name} text`}
          isSelected={textScale === value}
          onSelect={() => onChange(textScale)}
        >
          <Text
            align="center"
            maxScale={1}
            style={resolveTypography('bodyMedium', textScale).style}
          >
            Aa
          </Text>
        </ChoiceTile>
      ))}
    </Row>
  );
}
