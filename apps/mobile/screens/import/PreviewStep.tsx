import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SharingControl } from '@/components/household/SharingControl';
import { ImportProgress } from '@/components/import/ImportProgress';
import { PreviewList } from '@/components/import/PreviewList';
import { RowCategorySheet } from '@/components/import/RowCategorySheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatRow } from '@/components/ui/StatRow';
import { TitleBar } from '@/components/ui/TitleBar';
import type { MappedStatement } from '@/hooks/import/import-step';
import { useImportLabels } from '@/hooks/import/use-import-labels';
import { usePreviewViewModel } from '@/hooks/import/use-preview-view-model';
import type { ImportResult } from '@/stores/import-actions';
import { spacing } from '@/theme/tokens';

interface PreviewStepProps {
  mapped: MappedStatement;
  onImported: (result: ImportResult) => void;
  onBack: () => void;
}

export function PreviewStep({ mapped, onImported, onBack }: PreviewStepProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatOrigin } = useImportLabels();
  const viewModel = usePreviewViewModel(mapped, onImported, onBack);
  const { checkedCount, duplicateCount, skippedCount, savedCount, categoryEdit } = viewModel;

  if (savedCount !== null) {
    return (
      <Screen>
        <ImportProgress savedCount={savedCount} totalCount={checkedCount} />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <StatRow
        stats={[
          { label: t('preview.toImport'), value: String(checkedCount) },
          {
            label: t('preview.duplicates', { count: duplicateCount }),
            value: String(duplicateCount),
          },
          { label: t('preview.skipped'), value: String(skippedCount) },
        ]}
      />
      {viewModel.newExpenseCount === 0 && duplicateCount > 0 && (
        <Banner message={t('preview.allDuplicates')} />
      )}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      titleBar={<TitleBar title={t('preview.title')} leading="back" />}
      footer={
        <>
          {viewModel.hasFailed && <Banner tone="negative" message={t('preview.failed')} />}
          <SharingControl isPrivate={viewModel.isPrivate} onChange={viewModel.setIsPrivate} />
          <Button
            label={
              checkedCount === 0
                ? t('preview.importNone')
                : t('preview.import', { count: checkedCount })
            }
            isDisabled={checkedCount === 0}
            onPress={viewModel.startImport}
          />
        </>
      }
    >
      <PreviewList
        viewModel={viewModel}
        statementName={formatOrigin(mapped.statement.origin)}
        header={header}
      />
      {categoryEdit && (
        <RowCategorySheet
          {...categoryEdit}
          onSelect={viewModel.setCategory}
          onClose={viewModel.closeCategoryEdit}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
