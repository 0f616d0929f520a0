import type { StatementReading } from '@tallypaw/domain/statement/read-transactions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useImportLabels } from '@/hooks/import/use-import-labels';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { spacing } from '@/theme/tokens';

const SAMPLE_ROW_COUNT = 3;

interface MappingSampleProps {
  title: string;
  reading: StatementReading;
  /** Offered when most rows read as money in. Omit when the sign has no effect. */
  onSwapSign?: () => void;
}

/** The first rows as the current mapping reads them, and the counts for the whole statement. */
export function MappingSample({ title, reading, onSwapSign }: MappingSampleProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatDate } = useDateFormat();
  const { formatRowAmount } = useImportLabels();
  const { transactions, skippedRows } = reading;
  const creditCount = transactions.filter(({ isCredit }) => isCredit).length;
  const expenseCount = transactions.length - creditCount;
  return (
    <>
      <ListSection
        title={title}
        footer={t('mapping.counts', {
          expenseCount,
          creditCount,
          skippedCount: skippedRows.length,
        })}
      >
        {transactions.slice(0, SAMPLE_ROW_COUNT).map((transaction, index) => (
          <ListRow
            key={index}
            title={transaction.description || t('noDescription')}
            subtitle={
              transaction.isCredit
                ? t('mapping.creditDate', { date: formatDate(transaction.date) })
                : formatDate(transaction.date)
            }
            value={formatRowAmount(transaction)}
            valueColor={transaction.isCredit ? 'positive' : 'text'}
          />
        ))}
        {transactions.length === 0 && (
          <AppText variant="callout" color="secondaryText" style={styles.empty}>
            {t('mapping.sampleEmpty')}
          </AppText>
        )}
      </ListSection>
      {onSwapSign && creditCount > expenseCount && (
        <Banner
          tone="warning"
          message={t('mapping.mostlyCredits')}
          action={{ label: t('mapping.swap'), onPress: onSwapSign }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: spacing.lg },
});
