import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { useCategories } from '@/hooks/account/use-account';

import { CategoryPicker } from './CategoryPicker';
import { CategoryTile } from './CategoryTile';

interface CategoryFieldProps {
  /** A category id. */
  value: string | null;
  onChange: (categoryId: string) => void;
  hint?: string;
  error?: string;
}

export function CategoryField({ value, onChange, hint, error }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('common');
  const category = useCategories().find(({ id }) => id === value);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        title={t('category.label')}
        subtitle={hint}
        value={category?.name ?? t('choose')}
        trailing={category && <CategoryTile category={category} size={30} />}
        accessory="chevron"
        onPress={() => setIsOpen(true)}
      />
      <FieldError message={error} />
      <CategoryPicker
        isVisible={isOpen}
        selectedId={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
