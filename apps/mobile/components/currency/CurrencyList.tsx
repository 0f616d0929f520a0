import { FlashList } from '@shopify/flash-list';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import { searchCurrencies } from '@tallypaw/domain/money/search-currencies';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { getRowPosition } from '@/components/ui/row-position';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/theme/tokens';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY'];

export interface CurrencyListProps {
  selectedCode: CurrencyCode | null;
  /** Listed first, after `selectedCode`. */
  preferredCodes?: readonly CurrencyCode[];
  onSelect: (code: CurrencyCode) => void;
}

/** Every ISO 4217 currency under a search field. It scrolls itself. */
export function CurrencyList({
  selectedCode,
  preferredCodes = [],
  onSelect,
}: CurrencyListProps): ReactElement {
  const { t } = useTranslation('currencies');
  const [query, setQuery] = useState('');
  const selectedCodes = selectedCode === null ? [] : [selectedCode];
  const currencies = searchCurrencies(query, [
    ...selectedCodes,
    ...preferredCodes,
    ...COMMON_CODES,
  ]);
  return (
    <>
      <SearchField value={query} onChangeText={setQuery} placeholder={t('picker.search')} />
      <FlashList
        data={currencies}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon="search" message={t('picker.noResults', { query })} />}
        renderItem={({ item, index }) => (
          <ListRow
            leading={
              <AppText weight="semibold" style={styles.code}>
                {item.code}
              </AppText>
            }
            title={item.name}
            accessory="check"
            isChecked={item.code === selectedCode}
            position={getRowPosition(index, currencies.length)}
            onPress={() => onSelect(item.code)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  code: { minWidth: 42 },
});
