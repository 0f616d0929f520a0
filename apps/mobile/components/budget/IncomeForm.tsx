import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryPicker } from '@/components/category/CategoryPicker';
import { CategoryTile } from '@/components/category/CategoryTile';
import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useCategories, useIsOnline } from '@/hooks/account/use-account';
import type { BuildBudgetViewModel } from '@/hooks/budget/use-build-budget-view-model';
import { useCategoryLookup } from '@/hooks/reports/use-category-lookup';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { CallNotice } from './CallNotice';
import { FormAmountField } from './FormAmountField';
import { PetNote } from './PetNote';

/** The first step of AI build. */
export function IncomeForm({ viewModel }: { viewModel: BuildBudgetViewModel }): ReactElement {
  const { t } = useTranslation('budget');
  const { formatMoney } = useMoneyFormat();
  const isOnline = useIsOnline();
  const getCategory = useCategoryLookup(useCategories());
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { control, currency, distributableMinor, missingCurrencies } = viewModel;
  useDiscardGuard(viewModel.isDirty);

  const footer = (
    <>
      <CallNotice failureReason={viewModel.failureReason} />
      <Button
        label={t('build.submit')}
        icon="sparkles"
        isLoading={viewModel.isBuilding}
        isDisabled={!isOnline || missingCurrencies.length > 0}
        onPress={viewModel.buildProposal}
      />
    </>
  );

  return (
    <Screen titleBar={<TitleBar title={t('build.title')} leading="close" />} footer={footer}>
      <MissingRatePrompt currencies={missingCurrencies} />
      <PetNote message={t('build.intro')} />
      <ListSection footer={t('build.incomeFooter')}>
        <FormAmountField
          control={control}
          name="totalText"
          label={t('build.income')}
          currency={currency}
        />
      </ListSection>
      <ListSection title={t('build.fixedCosts')} footer={t('build.fixedFooter')}>
        {viewModel.fixedCategoryIds.map((categoryId, index) => (
          <FormAmountField
            key={categoryId}
            control={control}
            name={`rows.${index}.amountText`}
            label={getCategory(categoryId).name}
            leading={<CategoryTile category={getCategory(categoryId)} size={30} />}
            currency={currency}
          />
        ))}
        <ListRow
          title={t('build.addFixedCost')}
          tone="action"
          onPress={() => setIsPickerVisible(true)}
        />
      </ListSection>
      {distributableMinor !== null && (
        <ListSection>
          <ListRow
            title={t('build.distributable')}
            value={formatMoney(distributableMinor, currency)}
            valueColor="positive"
          />
        </ListSection>
      )}
      <CategoryPicker
        isVisible={isPickerVisible}
        onSelect={(category) => viewModel.addFixedCost(category.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
