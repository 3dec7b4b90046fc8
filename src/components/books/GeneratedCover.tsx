import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { getSurname } from '@/domain/authors';
import { splitSeriesSuffix } from '@/domain/duplicates';
import { createThemedStyles, useTheme } from '@/themes/theme';
import { FONTS } from '@/themes/typography';

import { chooseCoverDesign, type FramePattern } from './coverDesign';

// All sizes are in units of a 100 × 150 cover.
const FRAME_PATHS: Record<FramePattern, string> = {
  single: 'M11 8h82v134H11z',
  double: 'M10 7h84v136H10zM13 10h78v130H13z',
  notched: 'M18 8h68a7 7 0 0 0 7 7v120a7 7 0 0 0-7 7H18a7 7 0 0 0-7-7V15a7 7 0 0 0 7-7z',
  banded: 'M5 11h95M5 14h95M5 136h95M5 139h95M52 19l3 4-3 4-3-4zM52 123l3 4-3 4-3-4z',
};
const TEXT_WIDTH = 72;
const MAX_TITLE_SIZE = 14.5;
const MIN_TITLE_SIZE = 8;
const SURNAME_SIZE = 7.5;
/** The average letter width of the heading font, as a fraction of its size. */
const LETTER_WIDTH = 0.6;
/** The area that a title may fill, as letter count × font size². */
const TITLE_AREA = 5600;

function fitTitleSize(title: string): number {
  const longestWordLength = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const size = Math.min(
    MAX_TITLE_SIZE,
    TEXT_WIDTH / (longestWordLength * LETTER_WIDTH),
    Math.sqrt(TITLE_AREA / title.length),
  );
  return Math.max(MIN_TITLE_SIZE, size);
}

interface GeneratedCoverProps {
  title: string;
  authors: readonly string[];
  width: number;
}

/** A cloth-bound cover that fills its parent. Its lettering is artwork, so it never scales. */
export function GeneratedCover({ title, authors, width }: GeneratedCoverProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { clothColor, framePattern } = chooseCoverDesign(title);
  const [mainTitle = ''] = splitSeriesSuffix(title).baseTitle.split(': ');
  const unit = width / 100;
  const titleSize = fitTitleSize(mainTitle) * unit;

  return (
    <View style={[styles.cover, { backgroundColor: clothColor }]}>
      <Svg viewBox="0 0 100 150" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rect width={4} height={150} fill="black" opacity={0.3} />
        <Rect x={4} width={1} height={150} fill="white" opacity={0.14} />
        <Path
          d={FRAME_PATHS[framePattern]}
          fill="none"
          stroke={colors.gilt}
          strokeWidth={0.7}
          opacity={0.65}
        />
      </Svg>
      <View
        style={[
          styles.lettering,
          { width: TEXT_WIDTH * unit, marginLeft: 4 * unit, gap: 7 * unit },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={5}
          style={[styles.title, { fontSize: titleSize, lineHeight: titleSize * 1.22 }]}
        >
          {mainTitle}
        </Text>
        <View style={[styles.rule, { width: 20 * unit }]} />
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.surname, { fontSize: SURNAME_SIZE * unit, letterSpacing: 0.5 * unit }]}
        >
          {getSurname(authors[0] ?? '')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  lettering: { alignItems: 'center' },
  title: { width: '100%', fontFamily: FONTS.heading, color: colors.gilt, textAlign: 'center' },
  rule: { height: StyleSheet.hairlineWidth, opacity: 0.8, backgroundColor: colors.gilt },
  surname: { fontFamily: FONTS.medium, color: colors.gilt, textTransform: 'uppercase' },
}));
