import { describeColumns } from '@tallypaw/domain/statement/format-examples';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/ListSection';
import { SelectField } from '@/components/ui/SelectField';

import type { MappingFieldsProps } from './MappingQuestions';

export function ColumnFields({ table, mapping, onChange }: MappingFieldsProps): ReactElement {
  const { t } = useTranslation('import');
  const columns = describeColumns(table).map(({ name, exampleText }, index) => ({
    value: index,
    label: name || t('mapping.columnNumber', { number: index + 1 }),
    subtitle: exampleText,
  }));
  const optionalColumns = [{ value: null, label: t('mapping.none') }, ...columns];
  const hasCreditColumn = mapping.creditColumn !== null;

  return (
    <ListSection title={t('mapping.columns')}>
      <SelectField
        label={t('mapping.date')}
        options={columns}
        value={mapping.dateColumn}
        onChange={(dateColumn) => onChange({ dateColumn })}
      />
      <SelectField
        label={t('mapping.description')}
        options={optionalColumns}
        value={mapping.descriptionColumns[0] ?? null}
        onChange={(column) => onChange({ descriptionColumns: column === null ? [] : [column] })}
      />
      <SelectField
        label={t(hasCreditColumn ? 'mapping.debit' : 'mapping.amount')}
        options={columns}
        value={mapping.amountColumn}
        onChange={(amountColumn) => onChange({ amountColumn })}
      />
      <SelectField
        label={t('mapping.credit')}
        options={optionalColumns}
        value={mapping.creditColumn}
        onChange={(creditColumn) => onChange({ creditColumn })}
      />
      {!hasCreditColumn && (
        <SelectField
          label={t('mapping.indicator')}
          options={optionalColumns}
          value={mapping.indicatorColumn}
          onChange={(indicatorColumn) => onChange({ indicatorColumn })}
        />
      )}
      <SelectField
        label={t('mapping.currencyColumn')}
        options={optionalColumns}
        value={mapping.currencyColumn}
        onChange={(currencyColumn) => onChange({ currencyColumn })}
      />
    </ListSection>
  );
}
