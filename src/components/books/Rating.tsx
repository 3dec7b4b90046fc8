import StarIcon from '@hugeicons/core-free-icons/StarIcon';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/domain/formatting';
import { MAX_RATING } from '@/domain/records';
import { TOUCH_TARGET_SIZE } from '@/themes/tokens';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';

const STAR_VALUES = Array.from({ length: MAX_RATING }, (_, index) => index + 1);
const INPUT_STAR_SIZE = 24;

export function RatingStars({ rating }: { rating: number }): ReactElement {
  return (
    <View role="img" aria-label={formatCount(rating, 'star')} style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Icon
          key={value}
          source={StarIcon}
          size={14}
          color="rating"
          isFilled={value <= rating}
          isInline
        />
      ))}
    </View>
  );
}

interface RatingInputProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Pressing the current rating clears it. */
export function RatingInput({ rating, onChange }: RatingInputProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Rating" style={[styles.row, styles.input]}>
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={formatCount(value, 'star')}
          aria-checked={value === rating}
          accessibilityHint={value === rating ? 'Clears the rating' : undefined}
          onPress={() => onChange(value === rating ? null : value)}
          style={styles.star}
        >
          <Icon
            source={StarIcon}
            size={INPUT_STAR_SIZE}
            color="rating"
            isFilled={value <= (rating ?? 0)}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Aligns the outer stars, not their touch targets, with the text above.
  input: { marginHorizontal: -10 },
  star: {
    width: 44,
    height: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
