import type { StaticScreenProps } from '@react-navigation/native';
import type { YearMonth } from '@tallypaw/domain/calendar/dates';
import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitsEditor } from '@/components/budget/LimitsEditor';
import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { LedgerFallback } from '@/components/reports/LedgerFallback';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useEditBudgetViewModel } from '@/hooks/budget/use-edit-budget-view-model';

type EditBudgetScreenProps = StaticScreenProps<{ scope: LedgerScope; month: YearMonth }>;

export function EditBudgetScreen({ route }: EditBudgetScreenProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { scope, month } = route.params;
  const { source, initialLimits, missingCurrencies } = useEditBudgetViewModel(scope, month);
  const title = t(scope === 'mine' ? 'editor.title' : 'editor.householdTitle');

  if (initialLimits === null) {
    return (
      <Screen titleBar={<TitleBar title={title} leading="close" />}>
        <MissingRatePrompt currencies={missingCurrencies} />
        <LedgerFallback status={source.status} onRetry={source.ledger.retry} />
      </Screen>
    );
  }
  return (
    <LimitsEditor
      title={title}
      initialLimits={initialLimits}
      destination={{ scope, month, source: 'manual' }}
      getCategory={source.getCategory}
      submitLabel={t('common:save')}
    />
  );
}
