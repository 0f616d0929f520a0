import { FlashList } from '@shopify/flash-list';
import type { SkippedRow } from '@tallypaw/domain/statement/read-transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ButtonAction } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { getRowPosition, type RowPosition } from '@/components/ui/row-position';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { PreviewItem, PreviewSection } from '@/hooks/import/preview-items';
import type { PreviewViewModel } from '@/hooks/import/use-preview-view-model';
import { accents, spacing } from '@/theme/tokens';

import { PreviewRowItem } from './PreviewRowItem';

interface PreviewListProps {
  viewModel: PreviewViewModel;
  statementName: string;
  header: ReactElement;
}

function SkippedRowItem({
  skippedRow,
  position,
}: {
  skippedRow: SkippedRow;
  position: RowPosition;
}): ReactElement {
  const { t } = useTranslation('import');
  const { line, page, reason, value } = skippedRow;
  const isExpected = reason === 'summary' || reason === 'notPositive' || reason === 'failed';
  return (
    <ListRow
      accessible
      title={
        page === undefined ? t('skipped.line', { line }) : t('skipped.pageLine', { page, line })
      }
      subtitle={t(`skipped.${reason}`, { value })}
      icon={isExpected ? 'info' : 'error'}
      iconColor={isExpected ? accents.gray : accents.red}
      position={position}
    />
  );
}

export function PreviewList({ viewModel, statementName, header }: PreviewListProps): ReactElement {
  const { t } = useTranslation('import');
  const { isSkippedExpanded, skippedCount, isAllSelected, newExpenseCount } = viewModel;
  const skippedLabel = isSkippedExpanded
    ? t('preview.showFewer')
    : t('preview.showAll', { count: skippedCount });
  const selectionLabel = t(isAllSelected ? 'preview.selectNone' : 'preview.selectAll');
  const sectionHeaders: Record<PreviewSection, { title: string; action?: ButtonAction }> = {
    skipped: {
      title: t('preview.skipped'),
      action:
        isSkippedExpanded === null
          ? undefined
          : { label: skippedLabel, onPress: viewModel.toggleSkipped },
    },
    expenses: {
      title: statementName,
      action:
        newExpenseCount === 0 ? undefined : { label: selectionLabel, onPress: viewModel.toggleAll },
    },
    credits: { title: t('preview.credits') },
  };

  function renderItem({ item }: { item: PreviewItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={styles.sectionHeader}>
          <SectionHeader {...sectionHeaders[item.key]} />
        </View>
      );
    }
    const position = getRowPosition(item.indexInSection, item.sectionLength);
    return item.type === 'skipped' ? (
      <SkippedRowItem skippedRow={item.skippedRow} position={position} />
    ) : (
      <PreviewRowItem
        row={item.row}
        position={position}
        onToggle={viewModel.toggleRow}
        onEditCategory={viewModel.openCategoryEdit}
      />
    );
  }

  return (
    <FlashList
      data={viewModel.items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.md },
  content: { paddingBottom: spacing.lg },
});
