import type { StaticScreenProps } from '@react-navigation/native';
import { MAX_CATEGORY_NAME_LENGTH } from '@tallypaw/domain/documents/category';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  CategoryColorPicker,
  CategoryIconPicker,
} from '@/components/category/CategoryStylePickers';
import { CategoryTile } from '@/components/category/CategoryTile';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { useCategoryEditorViewModel } from '@/hooks/category/use-category-editor-view-model';

type CategoryEditorScreenProps = StaticScreenProps<{ categoryId?: string }>;

export function CategoryEditorScreen({ route }: CategoryEditorScreenProps): ReactElement {
  const { t } = useTranslation('categories');
  const viewModel = useCategoryEditorViewModel(route.params.categoryId);
  const { control, isNew, canArchive } = viewModel;
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const { field: isEssential } = useController({ control, name: 'isEssential' });

  return (
    <EditorScreen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      isSaving={viewModel.isSaving}
      hasSaveFailed={viewModel.hasSaveFailed}
      onSave={viewModel.saveCategory}
    >
      <ListSection>
        <TextField
          ref={nameRef}
          leading={<CategoryTile category={{ icon: icon.value, color: color.value }} />}
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          maxLength={MAX_CATEGORY_NAME_LENGTH}
          returnKeyType="done"
          value={name.value}
          onChangeText={name.onChange}
          error={nameState.error?.message}
        />
        <SwitchRow
          title={t('essential')}
          subtitle={t('editor.essentialHint')}
          value={isEssential.value}
          onValueChange={isEssential.onChange}
        />
      </ListSection>
      <CategoryColorPicker value={color.value} onChange={color.onChange} />
      <CategoryIconPicker value={icon.value} color={color.value} onChange={icon.onChange} />
      {!isNew && (
        <ListSection footer={t(canArchive ? 'archivedHint' : 'editor.lastCategory')}>
          <ListRow
            icon="archive"
            tone="destructive"
            title={t('editor.archive')}
            isDisabled={!canArchive}
            onPress={viewModel.archiveCategory}
          />
        </ListSection>
      )}
    </EditorScreen>
  );
}
