import type { PreviewRow } from '@tallypaw/domain/statement/import-preview';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@/components/category/CategoryPicker';
import { ListSection } from '@/components/ui/ListSection';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface RowCategorySheetProps {
  row: PreviewRow;
  /** Includes `row`. */
  merchantRows: PreviewRow[];
  onSelect: (rows: PreviewRow[], categoryId: string) => void;
  onClose: () => void;
}

export function RowCategorySheet({
  row,
  merchantRows,
  onSelect,
  onClose,
}: RowCategorySheetProps): ReactElement {
  const { t } = useTranslation('import');
  const [isWholeMerchant, setIsWholeMerchant] = useState(true);
  return (
    <CategoryPicker
      isVisible
      selectedId={row.categoryId}
      onSelect={({ id }) => onSelect(isWholeMerchant ? merchantRows : [row], id)}
      onClose={onClose}
    >
      {merchantRows.length > 1 && (
        <ListSection>
          <SwitchRow
            title={t('preview.wholeMerchant', { count: merchantRows.length })}
            subtitle={row.description}
            value={isWholeMerchant}
            onValueChange={setIsWholeMerchant}
          />
        </ListSection>
      )}
    </CategoryPicker>
  );
}
