import { formatIsoDate } from '@tallypaw/domain/calendar/dates';
import type { ImportBatch } from '@tallypaw/domain/documents/import-batch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/account/use-account';
import { useImportLabels } from '@/hooks/import/use-import-labels';
import { useUndoImport } from '@/hooks/import/use-undo-import';
import { accents, sizes, spacing } from '@/theme/tokens';

function BatchRow({ batch }: { batch: ImportBatch }): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { formatOrigin, formatBatchDates, formatRowDate } = useImportLabels();
  const { isUndoing, requestUndo } = useUndoImport(batch);
  const name = formatOrigin(batch);
  const entries = t('entryCount', { count: batch.rowCount });
  return (
    <ListRow
      title={name}
      subtitle={t('history.importedOn', {
        date: formatRowDate(formatIsoDate(new Date(batch.createdAt))),
      })}
      icon={batch.source === 'csv' ? 'table' : 'camera'}
      iconColor={accents.gray}
      trailing={
        <Touchable
          aria-label={t('history.undoLabel', { name })}
          disabled={isUndoing}
          onPress={requestUndo}
          style={styles.undo}
        >
          {isUndoing ? (
            <ActivityIndicator />
          ) : (
            <AppText variant="callout" weight="semibold" color="tint">
              {t('common:undo')}
            </AppText>
          )}
        </Touchable>
      }
    >
      <AppText variant="secondary">
        {t('history.summary', { entries, dates: formatBatchDates(batch) })}
      </AppText>
    </ListRow>
  );
}

export function ImportHistory(): ReactElement {
  const { t } = useTranslation('import');
  const batches = useAccount((state) => state.importBatches);
  const newestFirst = [...batches].sort((left, right) => right.createdAt - left.createdAt);
  return (
    <ListSection title={t('history.title')}>
      {newestFirst.map((batch) => (
        <BatchRow key={batch.id} batch={batch} />
      ))}
      {batches.length === 0 && (
        <AppText variant="callout" color="secondaryText" style={styles.empty}>
          {t('history.empty')}
        </AppText>
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  undo: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  empty: { padding: spacing.lg },
});
