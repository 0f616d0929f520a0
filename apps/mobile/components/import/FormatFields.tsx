import { DATE_ORDERS } from '@tallypaw/domain/calendar/date-cell';
import { dependsOnDateOrder } from '@tallypaw/domain/statement/format-examples';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { SelectField } from '@/components/ui/SelectField';

import type { MappingFieldsProps } from './MappingQuestions';

const EXPENSE_SIGNS = ['negative', 'positive'] as const;

export function FormatFields({ table, mapping, onChange }: MappingFieldsProps): ReactElement {
  const { t } = useTranslation('import');
  return (
    <ListSection title={t('mapping.formats')}>
      {mapping.creditColumn === null && (
        <SelectField
          label={t('mapping.sign')}
          options={EXPENSE_SIGNS.map((value) => ({ value, label: t(`mapping.signs.${value}`) }))}
          value={mapping.expenseSign}
          onChange={(expenseSign) => onChange({ expenseSign })}
        />
      )}
      {dependsOnDateOrder(table, mapping) && (
        <SelectField
          label={t('mapping.dateOrder')}
          options={DATE_ORDERS.map((value) => ({ value, label: t(`mapping.dateOrders.${value}`) }))}
          value={mapping.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      <SelectField
        label={t('mapping.decimalMark')}
        options={
          [
            { value: '.', label: t('mapping.decimalPoint') },
            { value: ',', label: t('mapping.decimalComma') },
          ] as const
        }
        value={mapping.decimalMark}
        onChange={(decimalMark) => onChange({ decimalMark })}
      />
    </ListSection>
  );
}
