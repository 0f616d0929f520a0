import { isFilterActive } from '@tallypaw/domain/entries/entry-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActiveFilters } from '@/components/entries/ActiveFilters';
import { CalendarView } from '@/components/entries/CalendarView';
import { FilterSheet } from '@/components/entries/FilterSheet';
import { HistoryView } from '@/components/entries/HistoryView';
import { ScopeSwitch } from '@/components/household/ScopeSwitch';
import { LogButton } from '@/components/log/LogButton';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TitleBar } from '@/components/ui/TitleBar';
import { useEntriesViewModel } from '@/hooks/entries/use-entries-view-model';
import { accents, spacing } from '@/theme/tokens';

export function EntriesScreen(): ReactElement {
  const { t } = useTranslation('entries');
  const viewModel = useEntriesViewModel();
  const { criteria, categories, isCalendarShown, openSheet, setOpenSheet } = viewModel;

  const titleActions = (
    <>
      <IconButton
        icon={isCalendarShown ? 'list' : 'calendar'}
        label={t(isCalendarShown ? 'showList' : 'showCalendar')}
        onPress={viewModel.toggleCalendar}
      />
      <IconButton icon="more" label={t('menu.title')} onPress={() => setOpenSheet('menu')} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      titleBar={<TitleBar variant="large" title={t('title')} actions={titleActions} />}
      floating={<LogButton />}
    >
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            value={criteria.query}
            onChangeText={viewModel.setQuery}
            placeholder={t('search')}
          />
        </View>
        <IconButton
          icon="filter"
          variant={isFilterActive(criteria.filter) ? 'primary' : 'raised'}
          label={t('filter.title')}
          onPress={() => setOpenSheet('filter')}
        />
      </View>
      <ScopeSwitch value={criteria.scope} onChange={viewModel.setScope} />
      <ActiveFilters
        filter={criteria.filter}
        categories={categories}
        onChange={viewModel.applyFilter}
      />
      {isCalendarShown ? (
        <CalendarView criteria={criteria} />
      ) : (
        <HistoryView
          key={criteria.scope}
          criteria={criteria}
          onClearSearch={viewModel.clearSearch}
        />
      )}
      {openSheet === 'filter' && (
        <FilterSheet
          initialFilter={criteria.filter}
          categories={categories}
          onApply={viewModel.applyFilter}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={t('menu.title')}
        onClose={() => setOpenSheet(null)}
        items={[
          {
            label: t('menu.recurring'),
            subtitle: t('menu.recurringHint'),
            icon: 'repeat',
            iconColor: accents.periwinkle,
            onPress: viewModel.openRecurring,
          },
          {
            label: t('menu.import'),
            subtitle: t('menu.importHint'),
            icon: 'import',
            iconColor: accents.green,
            onPress: viewModel.openImport,
          },
          {
            label: t('menu.export'),
            subtitle: t('menu.exportHint'),
            icon: 'share',
            iconColor: accents.orange,
            onPress: viewModel.openExport,
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
});
