import type { Category } from '@tallypaw/domain/documents/category';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { CategoryTile } from './CategoryTile';

export const GRID_COLUMN_COUNT = 4;
export const MAX_TILE_SIZE = 54;
/** The height of a cell without its tile: padding, gap and one line of name. */
export const CELL_LABEL_HEIGHT = 32;

interface CategoryGridProps {
  /** Archived categories are left out. */
  categories: readonly Category[];
  onSelect: (category: Category) => void;
  selectedId?: string | null;
  tileSize?: number;
}

/** The categories in the user's order. It grows with its rows, so its parent scrolls. */
export function CategoryGrid({
  categories,
  onSelect,
  selectedId,
  tileSize = MAX_TILE_SIZE,
}: CategoryGridProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.grid}>
      {categories
        .filter((category) => !category.isArchived)
        .map((category) => (
          <Touchable
            key={category.id}
            aria-label={category.name}
            aria-selected={category.id === selectedId}
            onPress={() => onSelect(category)}
            style={[styles.cell, category.id === selectedId && { backgroundColor: colors.fill }]}
          >
            <CategoryTile category={category} size={tileSize} />
            <AppText
              variant="caption"
              color="text"
              weight="medium"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.8}
              maxFontSizeMultiplier={1.3}
              style={styles.name}
            >
              {category.name}
            </AppText>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / GRID_COLUMN_COUNT}%`,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  name: { maxWidth: '100%', letterSpacing: -0.2 },
});
