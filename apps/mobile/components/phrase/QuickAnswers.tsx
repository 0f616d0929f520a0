import type { Category } from '@tallypaw/domain/documents/category';
import type { MissingField } from '@tallypaw/domain/phrase/chat-drafts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryPicker } from '@/components/category/CategoryPicker';
import { Chip } from '@/components/ui/Chip';
import { useCategories } from '@/hooks/account/use-account';
import { spacing } from '@/theme/tokens';

import { PET_BUBBLE_INSET } from './ChatBubbles';

const CATEGORY_CHIP_COUNT = 2;

interface QuickAnswersProps {
  field: MissingField;
  onSelectCategory: (category: Category) => void;
  onSkip: () => void;
}

/** The chips under the pet's open question. */
export function QuickAnswers({ field, onSelectCategory, onSkip }: QuickAnswersProps): ReactElement {
  const { t } = useTranslation('phrase');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const firstCategories = useCategories()
    .filter((category) => !category.isArchived)
    .slice(0, CATEGORY_CHIP_COUNT);

  return (
    <View style={styles.chips}>
      {field === 'category' && (
        <>
          {firstCategories.map((category) => (
            <Chip
              key={category.id}
              label={category.name}
              onPress={() => onSelectCategory(category)}
            />
          ))}
          <Chip label={t('chat.moreCategories')} onPress={() => setIsPickerOpen(true)} />
          <CategoryPicker
            isVisible={isPickerOpen}
            onSelect={onSelectCategory}
            onClose={() => setIsPickerOpen(false)}
          />
        </>
      )}
      <Chip label={t('chat.skip')} onPress={onSkip} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -spacing.xs,
    marginLeft: PET_BUBBLE_INSET,
  },
});
