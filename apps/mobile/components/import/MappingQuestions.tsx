import { findDateExample, findDecimalExample } from '@tallypaw/domain/statement/format-examples';
import type { StatementMapping } from '@tallypaw/domain/statement/statement-mapping';
import type { StatementTable } from '@tallypaw/domain/statement/statement-table';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import type { ChangeMapping } from '@/hooks/import/use-mapping-editor';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

export interface MappingFieldsProps {
  table: StatementTable;
  mapping: StatementMapping;
  onChange: ChangeMapping;
}

/** Asks for the date order by showing each reading of one of the statement's dates. */
export function DateOrderQuestion({
  table,
  mapping,
  onChange,
}: MappingFieldsProps): ReactElement | null {
  const { t } = useTranslation('import');
  const { formatDate } = useDateFormat();
  const example = findDateExample(table, mapping);
  if (!example) return null;
  return (
    <ListSection
      title={t('mapping.dateQuestion', { value: example.text })}
      footer={t('mapping.questionFooter')}
    >
      {example.readings.map(({ dateOrder, date }) => (
        <ListRow
          key={dateOrder}
          title={formatDate(date)}
          subtitle={t(`mapping.dateOrders.${dateOrder}`)}
          accessory="radio"
          isChecked={mapping.dateOrder === dateOrder}
          onPress={() => onChange({ dateOrder })}
        />
      ))}
    </ListSection>
  );
}

/** Asks for the decimal mark by showing each reading of one of the statement's amounts. */
export function DecimalMarkQuestion({
  table,
  mapping,
  onChange,
}: MappingFieldsProps): ReactElement | null {
  const { t } = useTranslation('import');
  const { formatMoney } = useMoneyFormat();
  const example = findDecimalExample(table, mapping);
  if (!example) return null;
  return (
    <ListSection
      title={t('mapping.decimalQuestion', { value: example.text })}
      footer={t('mapping.questionFooter')}
    >
      {example.readings.map(({ decimalMark, amountMinor }) => (
        <ListRow
          key={decimalMark}
          title={formatMoney(amountMinor, mapping.currency)}
          accessory="radio"
          isChecked={mapping.decimalMark === decimalMark}
          onPress={() => onChange({ decimalMark })}
        />
      ))}
    </ListSection>
  );
}
