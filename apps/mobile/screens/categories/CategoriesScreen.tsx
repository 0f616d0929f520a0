import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { CategoryTile } from '@/components/category/CategoryTile';
import { SortableCategoryList } from '@/components/category/SortableCategoryList';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCategoriesViewModel } from '@/hooks/category/use-categories-view-model';
import { spacing } from '@/theme/tokens';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation('categories');
  const viewModel = useCategoriesViewModel();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const addButton = <IconButton icon="add" label={t('add')} onPress={viewModel.addCategory} />;

  return (
    <Screen
      isScrollable={false}
      titleBar={<TitleBar title={t('title')} leading="back" actions={addButton} />}
    >
      <Animated.ScrollView
        ref={scrollViewRef}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <SortableCategoryList
          key={viewModel.listKey}
          categories={viewModel.activeCategories}
          scrollViewRef={scrollViewRef}
          onMove={viewModel.moveCategory}
          onPress={viewModel.editCategory}
        />
        {viewModel.archivedCategories.length > 0 && (
          <ListSection title={t('archived')} footer={t('archivedHint')}>
            {viewModel.archivedCategories.map((category) => (
              <ListRow
                key={category.id}
                aria-label={t('restoreCategory', { name: category.name })}
                leading={<CategoryTile category={category} />}
                title={category.name}
                trailing={
                  <AppText variant="callout" weight="semibold" color="tint">
                    {t('restore')}
                  </AppText>
                }
                onPress={() => viewModel.restoreCategory(category)}
              />
            ))}
          </ListSection>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
