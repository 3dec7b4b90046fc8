import { useId, type ReactElement } from 'react';
import Svg, { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/themes/colors';

import type { Appearance } from '../appearanceOptions';

const VIEW_WIDTH = 100;
const VIEW_HEIGHT = 132;
export const THUMBNAIL_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

const COVERS = [
  { x: 12, color: LIGHT_COLORS.primary },
  { x: 39, color: LIGHT_COLORS.success },
  { x: 66, color: LIGHT_COLORS.rating },
];

/** A title, a row of covers, a quote card and the tab bar. */
function ScreenDrawing({ colors }: { colors: Colors }): ReactElement {
  return (
    <G strokeLinecap="round">
      <Rect width={VIEW_WIDTH} height={VIEW_HEIGHT} fill={colors.background} />
      <Path d="M14.5 17h32" stroke={colors.onSurface} strokeWidth={5} />
      <Rect x={78} y={12} width={10} height={10} rx={2} fill={colors.primary} />
      {COVERS.map(({ x, color }) => (
        <G key={x}>
          <Rect x={x} y={31} width={22} height={33} rx={1} fill={color} />
          <Path
            d={`M${x + 3} 34h16v27h-16zm4 10h8`}
            fill="none"
            stroke={colors.gilt}
            strokeWidth={0.6}
          />
        </G>
      ))}
      <Path d="M10 65.5h80" stroke={colors.gridRowDivider} strokeWidth={3} />
      <Rect x={12} y={75} width={76} height={27} rx={1.5} fill={colors.quoteSurface} />
      <Path
        d="M19 83h62M19 88.5h56M19 94h34"
        stroke={colors.onQuoteSurfaceVariant}
        strokeWidth={1.5}
      />
      <Rect
        x={9}
        y={110}
        width={82}
        height={14}
        rx={4}
        fill={colors.surface}
        stroke={colors.outlineVariant}
      />
      <Path d="M19 117h5" stroke={colors.accent} strokeWidth={4} />
      <Path d="M40 117h1M59 117h1M78 117h1" stroke={colors.outline} strokeWidth={4} />
    </G>
  );
}

/** The "system" thumbnail is split diagonally between light and dark. */
export function AppearanceThumbnail({ appearance }: { appearance: Appearance }): ReactElement {
  const clipId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d="M68 0h32v132H32z" />
        </ClipPath>
      </Defs>
      <ScreenDrawing colors={appearance === 'dark' ? DARK_COLORS : LIGHT_COLORS} />
      {appearance === 'system' && (
        <G clipPath={`url(#${clipId})`}>
          <ScreenDrawing colors={DARK_COLORS} />
        </G>
      )}
    </Svg>
  );
}
