import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/themes/theme';

import { APPEARANCE_NAMES, APPEARANCES, type Appearance } from '../appearanceOptions';
import { AppearanceThumbnail, THUMBNAIL_ASPECT_RATIO } from './AppearanceThumbnail';
import { ChoiceTile } from './ChoiceTile';

/** The scale at which the longest name still fits a tile on a 320 dp screen. */
const MAX_NAME_SCALE = 1.4;

interface AppearanceChoiceProps {
  value: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceChoice({ value, onChange }: AppearanceChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Colours" gap="md">
      {APPEARANCES.map((appearance) => (
        <ChoiceTile
          key={appearance}
          label={APPEARANCE_NAMES[appearance]}
          isSelected={appearance === value}
          onSelect={() => onChange(appearance)}
        >
          <View aria-hidden style={styles.frame}>
            <View style={styles.thumbnail}>
              <AppearanceThumbnail appearance={appearance} />
            </View>
          </View>
          <Text
            variant={appearance === value ? 'captionStrong' : 'caption'}
            align="center"
            maxScale={MAX_NAME_SCALE}
          >
            {APPEARANCE_NAMES[appearance]}
          </Text>
        </ChoiceTile>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  thumbnail: { aspectRatio: THUMBNAIL_ASPECT_RATIO },
}));
