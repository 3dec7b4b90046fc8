import { useLayout } from '@/themes/layout';
import { SPACING } from '@/themes/tokens';

export const GRID_GAP = SPACING.lg;

const MIN_COLUMN_COUNT = 3;
const PREFERRED_TILE_WIDTH = 116;

export function useGridMetrics(): { columnCount: number; tileWidth: number } {
  const availableWidth = useLayout().contentWidth + GRID_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(availableWidth / (PREFERRED_TILE_WIDTH + GRID_GAP)),
  );
  return { columnCount, tileWidth: availableWidth / columnCount - GRID_GAP };
}
