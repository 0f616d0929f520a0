import { MAX_ITEM_COUNT } from '@tallypaw/domain/documents/entry';
import { parseAmount } from '@tallypaw/domain/money/amount';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { type EntryFormControl, useTypedAmount } from '@/hooks/log/use-entry-form';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { EntryItemRow } from './EntryItemRow';

export function EntryItemsSection({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation('log');
  const { decimalMark, formatMoney } = useMoneyFormat();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const [items, { currency }] = useWatch({ control, name: ['items', 'rate'] });
  const totalMinor = useTypedAmount(control);
  const itemSumMinor = items
    .map((item) => parseAmount(item.amountText, currency, decimalMark))
    .reduce((sum, result) => sum + (result.isValid ? result.amountMinor : 0), 0);

  function getFooter(): string {
    if (totalMinor === null || itemSumMinor === 0 || itemSumMinor === totalMinor) {
      return t('items.hint');
    }
    const amount = formatMoney(Math.abs(totalMinor - itemSumMinor), currency);
    return t(totalMinor > itemSumMinor ? 'items.surplus' : 'items.discount', { amount });
  }

  return (
    <ListSection
      title={t('items.title')}
      detail={itemSumMinor > 0 ? formatMoney(itemSumMinor, currency) : undefined}
      footer={getFooter()}
    >
      {fields.map((field, index) => (
        <EntryItemRow
          key={field.id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <ListRow
        icon="add"
        tone="action"
        title={t('items.add')}
        isDisabled={fields.length >= MAX_ITEM_COUNT}
        onPress={() => append({ label: '', amountText: '', categoryId: null })}
      />
    </ListSection>
  );
}
