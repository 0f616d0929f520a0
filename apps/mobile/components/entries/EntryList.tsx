import { FlashList } from '@shopify/flash-list';
import type { Category } from '@tallypaw/domain/documents/category';
import type { EntryListRow } from '@tallypaw/domain/entries/list-rows';
import type { EntryMatch } from '@tallypaw/domain/entries/search-entries';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import { getEntrySpend } from '@tallypaw/domain/spending/summarize-spending';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from '@/components/entry/EntryRow';
import { getRowPosition } from '@/components/ui/row-position';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAccountSession, useProfile, useToday } from '@/hooks/account/use-account';
import { useOpenEntry } from '@/hooks/entries/use-open-entry';
import { useMemberName } from '@/hooks/household/use-members';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { sizes, spacing } from '@/theme/tokens';

interface EntryListProps {
  rows: EntryListRow[];
  categories: readonly Category[];
  scope: LedgerScope;
  header: ReactNode;
  footer: ReactNode;
  onEndReached?: () => void;
}

/** Entries grouped by day, with each day's total. Pulling down syncs. */
export function EntryList({
  rows,
  categories,
  scope,
  header,
  footer,
  onEndReached,
}: EntryListProps): ReactElement {
  const { t } = useTranslation('entries');
  const session = useAccountSession();
  const profile = useProfile();
  const today = useToday();
  const openEntry = useOpenEntry();
  const getMemberName = useMemberName();
  const { formatDay } = useDateFormat();
  const { formatMoney } = useMoneyFormat();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshEntries(): Promise<void> {
    setIsRefreshing(true);
    await session.sync();
    setIsRefreshing(false);
  }

  function describeMatch({ entry, spendMinor }: EntryMatch): string {
    const isPartial = spendMinor !== null && spendMinor !== getEntrySpend(entry, profile);
    const parts = [
      scope === 'household' && getMemberName(entry.ownerId),
      isPartial && t('categoryShare', { amount: formatMoney(spendMinor, profile.defaultCurrency) }),
    ];
    return parts.filter(Boolean).join(' · ');
  }

  /** A net refund takes the plus sign of the refund rows under it. */
  function formatDayTotal(totalMinor: number): string {
    const sign = totalMinor < 0 ? '+' : '';
    return `${sign}${formatMoney(Math.abs(totalMinor), profile.defaultCurrency)}`;
  }

  function renderRow({ item: row }: { item: EntryListRow }): ReactElement {
    if (row.type === 'day') {
      const { date, totalMinor } = row.day;
      const total = totalMinor === null ? undefined : formatDayTotal(totalMinor);
      return (
        <View style={styles.dayHeader}>
          <SectionHeader title={formatDay(date, today)} detail={total} />
        </View>
      );
    }
    const { entry } = row.match;
    return (
      <EntryRow
        entry={entry}
        category={categories.find(({ id }) => id === entry.categoryId)}
        detail={describeMatch(row.match)}
        position={getRowPosition(row.index, row.matchCount)}
        onPress={() => openEntry(entry)}
      />
    );
  }

  return (
    <FlashList
      testID="entry-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View>{footer}</View>}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshEntries}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.floatingClearance },
  header: { gap: spacing.md, paddingTop: spacing.sm },
  dayHeader: { paddingTop: spacing.sm },
});
