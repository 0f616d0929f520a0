import type { RecurringRule } from '@tallypaw/domain/documents/recurring-rule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryTile } from '@/components/category/CategoryTile';
import { ListRow } from '@/components/ui/ListRow';
import { useCategories } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface RuleRowProps {
  rule: RecurringRule;
  detail: string;
  onPress: (rule: RecurringRule) => void;
}

export function RuleRow({ rule, detail, onPress }: RuleRowProps): ReactElement {
  const { t } = useTranslation('common');
  const category = useCategories().find(({ id }) => id === rule.categoryId);
  const { formatMoney } = useMoneyFormat();
  return (
    <ListRow
      leading={<CategoryTile category={category} />}
      title={rule.note || (category?.name ?? t('category.unknown'))}
      subtitle={rule.isPrivate ? `${detail} · ${t('entry.private')}` : detail}
      value={formatMoney(rule.amountMinor, rule.currency)}
      valueColor="text"
      onPress={() => onPress(rule)}
    />
  );
}
