import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineAmount } from '@/components/reports/HeadlineAmount';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCategories, useProfile, useToday } from '@/hooks/account/use-account';
import type { ModelResult } from '@/hooks/budget/use-model-budget-view-model';
import { useSaveLimits } from '@/hooks/budget/use-save-limits';
import { useCategoryLookup } from '@/hooks/reports/use-category-lookup';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { ModelLineRow } from './ModelLineRow';

interface ModelPreviewProps {
  result: ModelResult;
  onBack: () => void;
}

/** The second step of Model budget: the model beside the user's own spending. */
export function ModelPreview({ result, onBack }: ModelPreviewProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { formatMoney } = useMoneyFormat();
  const { defaultCurrency } = useProfile();
  const getCategory = useCategoryLookup(useCategories());
  const month = getMonthOf(useToday());
  const { saveLimits, isSaving, hasFailed } = useSaveLimits(
    { scope: 'mine', month, source: 'model' },
    false,
  );
  const { lines, monthlyTotalMinor } = result;
  const scaleMinor = Math.max(...lines.flatMap((line) => [line.modelMinor, line.ownMinor ?? 0]));

  function applyModel(): void {
    const limits = lines
      .filter((line) => line.modelMinor > 0)
      .map((line) => [line.categoryId, line.modelMinor]);
    saveLimits({
      overallLimitMinor: monthlyTotalMinor,
      categoryLimits: Object.fromEntries(limits),
    });
  }

  const footer = (
    <>
      {hasFailed && <Banner tone="negative" message={t('common:saveFailed')} />}
      <Button label={t('apply.action')} isLoading={isSaving} onPress={applyModel} />
    </>
  );

  return (
    <Screen
      titleBar={<TitleBar title={t('model.title')} leading="back" onLeadingPress={onBack} />}
      footer={footer}
    >
      <Card>
        <AppText variant="secondary">{t('model.monthlyTotal')}</AppText>
        <HeadlineAmount text={formatMoney(monthlyTotalMinor, defaultCurrency, 'unlessZero')} />
        <AppText variant="secondary">
          {t('model.group', {
            ageBand: t(`model.ageBands.${result.ageBand}`),
            householdType: t(`model.householdTypes.${result.householdType}`),
          })}
        </AppText>
      </Card>
      <Banner message={t('model.source')} />
      <ListSection
        title={t('categories')}
        footer={lines.some((line) => line.ownMinor === null) ? t('model.noHistory') : undefined}
      >
        {lines.map((line) => (
          <ModelLineRow
            key={line.categoryId}
            line={line}
            category={getCategory(line.categoryId)}
            currency={defaultCurrency}
            scaleMinor={scaleMinor}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
