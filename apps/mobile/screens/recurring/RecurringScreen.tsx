import { UPCOMING_DAY_COUNT } from '@tallypaw/domain/recurring/upcoming-payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { TotalCard } from '@/components/entries/TotalCard';
import { RuleRow } from '@/components/recurring/RuleRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useProfile } from '@/hooks/account/use-account';
import { useRecurringViewModel } from '@/hooks/recurring/use-recurring-view-model';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

export function RecurringScreen(): ReactElement {
  const { t } = useTranslation('recurring');
  const { defaultCurrency } = useProfile();
  const { formatMoney } = useMoneyFormat();
  const viewModel = useRecurringViewModel();
  const { hasRules, upcoming, laterRules, endedRules, addRule, editRule } = viewModel;
  const ruleSections = [
    { title: t('later'), rules: laterRules },
    { title: t('ended'), rules: endedRules },
  ].filter(({ rules }) => rules.length > 0);
  const addButton = hasRules && <IconButton icon="add" label={t('add')} onPress={addRule} />;

  return (
    <Screen titleBar={<TitleBar title={t('title')} leading="back" actions={addButton} />}>
      {!hasRules && (
        <EmptyState
          icon="repeat"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), onPress: addRule }}
        />
      )}
      <MissingRatePrompt currencies={upcoming.missingCurrencies} />
      {upcoming.payments.length > 0 && (
        <>
          <TotalCard
            label={t('upcoming.title', { dayCount: UPCOMING_DAY_COUNT })}
            amount={formatMoney(upcoming.totalMinor, defaultCurrency)}
            detail={t('upcoming.paymentCount', { count: upcoming.payments.length })}
          />
          <ListSection title={t('upcoming.section')}>
            {upcoming.payments.map(({ rule, date }) => (
              <RuleRow
                key={`${rule.id} ${date}`}
                rule={rule}
                detail={viewModel.describeDueDate(date)}
                onPress={editRule}
              />
            ))}
          </ListSection>
        </>
      )}
      {ruleSections.map(({ title, rules }) => (
        <ListSection key={title} title={title}>
          {rules.map((rule) => (
            <RuleRow
              key={rule.id}
              rule={rule}
              detail={viewModel.describeSchedule(rule)}
              onPress={editRule}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
