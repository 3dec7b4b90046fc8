import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Colors } from '@/themes/colors';
import { useTheme } from '@/themes/theme';

const VIEW_WIDTH = 200;
const VIEW_HEIGHT = 140;

interface DrawingProps {
  colors: Colors;
}

function Spine({ colors, x }: DrawingProps & { x: number }): ReactElement {
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect y={12} width={32} height={108} rx={2} fill={colors.primary} />
      <Path d="M0 28h32M0 32h32M0 100h32M0 104h32" stroke={colors.gilt} opacity={0.7} />
      <Path d="M16 57l6 9-6 9-6-9z" fill={colors.gilt} />
    </G>
  );
}

function Page({ colors }: DrawingProps): ReactElement {
  return (
    <G stroke={colors.outline} strokeWidth={1.2} strokeLinejoin="round">
      <Path d="M58 14h62l22 22v84H58z" fill={colors.quoteSurface} />
      <Path d="M120 14v22h22z" fill={colors.gilt} />
      <Path d="M72 72h56M72 84h56M72 96h34" strokeDasharray="4 4" />
    </G>
  );
}

function Shelf({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <G fill="none" stroke={colors.outline} strokeWidth={1.4} strokeDasharray="4 4">
        <Rect x={24} y={28} width={26} height={92} rx={2} />
        <Rect x={54} y={42} width={20} height={78} rx={2} />
        <Rect x={130} y={30} width={26} height={90} rx={2} transform="rotate(-13 130 120)" />
      </G>
      <Spine colors={colors} x={78} />
    </>
  );
}

function FullShelf({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={24} y={28} width={26} height={92} rx={2} fill={colors.onQuoteSurfaceVariant} />
      <Path d="M24 42h26M24 106h26M31 62h12M31 68h12" stroke={colors.gilt} opacity={0.7} />
      <Rect x={54} y={42} width={20} height={78} rx={2} fill={colors.rating} />
      <Path d="M54 54h20M54 108h20" stroke={colors.gilt} strokeWidth={3} />
      <Spine colors={colors} x={78} />
      <G transform="rotate(-13 130 120)">
        <Rect x={130} y={30} width={26} height={90} rx={2} fill={colors.outline} />
        <Path d="M130 44h26M130 106h26" stroke={colors.gilt} opacity={0.7} />
        <Circle cx={143} cy={75} r={4} fill={colors.gilt} />
      </G>
    </>
  );
}

function PageWithPencil({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Page colors={colors} />
      <Path
        d="M72 56c6-12 8 6 14-2s7 5 13-1 6 2 12 0"
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform="rotate(-14 166 120)">
        <Rect x={161} y={40} width={10} height={64} rx={1.5} fill={colors.primary} />
        <Path
          d="M161 104h10l-5 16zM161 48h10v4h-10z"
          fill={colors.gilt}
          stroke={colors.outline}
          strokeWidth={0.6}
        />
      </G>
    </>
  );
}

function QuotedPage({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Page colors={colors} />
      <Path
        d="M86 30c-9 3-14 10-14 19a7 7 0 1 0 7-6c0-4 3-8 8-10zM105 30c-9 3-14 10-14 19a7 7 0 1 0 7-6c0-4 3-8 8-10z"
        fill={colors.primary}
      />
    </>
  );
}

function SearchedPage({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Page colors={colors} />
      <Path
        d="M72 48h34M72 60h56"
        stroke={colors.outline}
        strokeWidth={1.2}
        strokeDasharray="4 4"
      />
      <Circle
        cx={130}
        cy={78}
        r={23}
        fill={colors.quoteSurface}
        stroke={colors.primary}
        strokeWidth={6}
      />
      <Path d="M148 96l19 19" stroke={colors.primary} strokeWidth={9} strokeLinecap="round" />
      <Path
        d="M117 76a13 13 0 0 1 11-11"
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </>
  );
}

function LinkedBooks({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <G fill="none" stroke={colors.outline} strokeWidth={1.4} strokeDasharray="4 4">
        <Rect x={132} y={28} width={28} height={92} rx={2} />
        <Path d="M72 66c22-30 38 34 60 6" />
      </G>
      <Circle cx={132} cy={72} r={4} fill={colors.accent} />
      <Spine colors={colors} x={40} />
    </>
  );
}

function BlottedPage({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Page colors={colors} />
      <G fill={colors.onQuoteSurface}>
        <Path d="M92 42c5-9 13-4 14 2s13 1 13 10-9 7-7 15-9 12-14 6-14 5-17-3 5-9-1-14 0-14 6-12 4-1 6-4z" />
        <Circle cx={124} cy={70} r={3} />
        <Circle cx={74} cy={38} r={2.2} />
      </G>
    </>
  );
}

function CrossedCloud({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M104 76a15 15 0 0 1-1-30 24 24 0 0 1 46-5 18 18 0 0 1 3 35z"
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.4}
        strokeDasharray="4 4"
      />
      <Path d="M102 20l56 68" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
      <Spine colors={colors} x={40} />
    </>
  );
}

function CameraBesideBook({ colors }: DrawingProps): ReactElement {
  return (
    <>
      <G
        fill={colors.quoteSurface}
        stroke={colors.outline}
        strokeWidth={1.2}
        strokeLinejoin="round"
      >
        <Path d="M105 62l6-12h28l6 12z" fill={colors.gilt} />
        <Rect x={80} y={62} width={90} height={58} rx={8} />
        <Circle cx={157} cy={74} r={3.5} fill={colors.gilt} />
        <Circle cx={125} cy={91} r={17} stroke={colors.primary} strokeWidth={6} />
        <Path d="M116 90a9 9 0 0 1 8-8" strokeLinecap="round" />
      </G>
      <Spine colors={colors} x={34} />
    </>
  );
}

const DRAWINGS = {
  camera: CameraBesideBook,
  shelf: Shelf,
  fullShelf: FullShelf,
  page: PageWithPencil,
  quote: QuotedPage,
  search: SearchedPage,
  link: LinkedBooks,
  inkBlot: BlottedPage,
  offline: CrossedCloud,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  width: number;
}

export function Illustration({ name, width }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[name];
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Drawing colors={colors} />
        <Rect y={120} width={VIEW_WIDTH} height={7} rx={3} fill={colors.gridRowDivider} />
      </Svg>
    </View>
  );
}
