import type { Category } from '@tallypaw/domain/documents/category';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  CategoryGrid,
  CELL_LABEL_HEIGHT,
  GRID_COLUMN_COUNT,
  MAX_TILE_SIZE,
} from '@/components/category/CategoryGrid';
import { useCategories } from '@/hooks/account/use-account';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const MIN_TILE_SIZE = 28;
const VERTICAL_PADDING = 6;
/** A fractional count cuts through a row, which shows that the grid scrolls. */
const VISIBLE_ROW_COUNTS = [3.45, 2.45, 1.45] as const;

/** Returns the tile size for the most rows that fit `height` with tiles of `MIN_TILE_SIZE`. */
function getTileSize(height: number, rowCount: number): number {
  const tileSizes = VISIBLE_ROW_COUNTS.map((visibleRowCount) => {
    const rowHeight = (height - 2 * VERTICAL_PADDING) / Math.min(rowCount, visibleRowCount);
    return Math.min(MAX_TILE_SIZE, Math.floor(rowHeight - CELL_LABEL_HEIGHT));
  });
  return tileSizes.find((tileSize) => tileSize >= MIN_TILE_SIZE) ?? MIN_TILE_SIZE;
}

/** The category grid above the keypad. Its tiles shrink to fit the height that is left. */
export function QuickCategoryGrid({
  onSelect,
}: {
  onSelect: (category: Category) => void;
}): ReactElement {
  const { colors } = useTheme();
  const categories = useCategories().filter(({ isArchived }) => !isArchived);
  const rowCount = Math.ceil(categories.length / GRID_COLUMN_COUNT);
  const visibleRowCount = Math.min(rowCount, VISIBLE_ROW_COUNTS[0]);
  const fullHeight = visibleRowCount * (MAX_TILE_SIZE + CELL_LABEL_HEIGHT) + 2 * VERTICAL_PADDING;
  const [height, setHeight] = useState(fullHeight);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.card, { flexBasis: fullHeight, backgroundColor: colors.card }]}
      contentContainerStyle={styles.content}
    >
      <CategoryGrid
        categories={categories}
        tileSize={getTileSize(height, rowCount)}
        onSelect={onSelect}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, borderRadius: radii.card },
  content: { paddingVertical: VERTICAL_PADDING, paddingHorizontal: 2 },
});
