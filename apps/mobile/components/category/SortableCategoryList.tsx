import type { Category } from '@tallypaw/domain/documents/category';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { CategoryTile } from './CategoryTile';

const HANDLE_WIDTH = sizes.touchTarget + spacing.sm;

interface SortableCategoryListProps {
  categories: Category[];
  /** The enclosing scroll view, which scrolls while a row is dragged to its edge. */
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onMove: (fromIndex: number, toIndex: number) => void;
  onPress: (category: Category) => void;
}

export function SortableCategoryList({
  categories,
  scrollViewRef,
  onMove,
  onPress,
}: SortableCategoryListProps): ReactElement {
  const { t } = useTranslation('categories');
  const { colors } = useTheme();

  function renderRow({ item: category }: { item: Category }): ReactElement {
    const index = categories.findIndex(({ id }) => id === category.id);
    const moveActions = [
      ...(index > 0 ? [{ name: 'moveUp', label: t('moveUp') }] : []),
      ...(index < categories.length - 1 ? [{ name: 'moveDown', label: t('moveDown') }] : []),
    ];
    return (
      <View>
        <ListRow
          leading={<CategoryTile category={category} />}
          title={category.name}
          value={category.isEssential ? t('essential') : undefined}
          trailing={<View style={styles.handleSpace} />}
          onPress={() => onPress(category)}
          accessibilityActions={moveActions}
          onAccessibilityAction={({ nativeEvent }) =>
            onMove(index, nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
          }
        />
        <View aria-hidden testID={`drag-handle-${category.id}`} style={styles.handleArea}>
          <Sortable.Handle style={styles.handle}>
            <Icon name="drag" color={colors.tertiaryText} />
          </Sortable.Handle>
        </View>
      </View>
    );
  }

  return (
    <ListSection title={t('active')} footer={t('reorderHint')}>
      <Sortable.Grid
        columns={1}
        data={categories}
        renderItem={renderRow}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        overDrag="none"
        scrollableRef={scrollViewRef}
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  handleSpace: { width: HANDLE_WIDTH - spacing.xl },
  handleArea: { position: 'absolute', top: 0, right: 0, bottom: 0, justifyContent: 'center' },
  handle: {
    width: HANDLE_WIDTH,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
