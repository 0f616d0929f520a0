import { AGE_BANDS, HOUSEHOLD_TYPES } from '@tallypaw/domain/documents/profile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { TitleBar } from '@/components/ui/TitleBar';
import { useIsOnline } from '@/hooks/account/use-account';
import type { ModelBudgetViewModel } from '@/hooks/budget/use-model-budget-view-model';

import { CallNotice } from './CallNotice';
import { FormAmountField } from './FormAmountField';
import { PetNote } from './PetNote';

/** The first step of Model budget. */
export function ModelForm({ viewModel }: { viewModel: ModelBudgetViewModel }): ReactElement {
  const { t } = useTranslation('budget');
  const isOnline = useIsOnline();
  const { control, currency, history } = viewModel;
  const ageBand = useController({ control, name: 'ageBand' });
  const householdType = useController({ control, name: 'householdType' });

  const footer = (
    <>
      <CallNotice failureReason={viewModel.failureReason} />
      <Button
        label={t('model.submit')}
        isLoading={viewModel.isBuilding}
        isDisabled={!isOnline || history.missingCurrencies.length > 0}
        onPress={viewModel.buildModel}
      />
    </>
  );

  return (
    <Screen titleBar={<TitleBar title={t('model.title')} leading="close" />} footer={footer}>
      <MissingRatePrompt currencies={history.missingCurrencies} />
      <PetNote message={t('model.intro')} />
      <ListSection>
        <SelectField
          label={t('model.ageBand')}
          options={AGE_BANDS.map((value) => ({ value, label: t(`model.ageBands.${value}`) }))}
          value={ageBand.field.value}
          onChange={ageBand.field.onChange}
          error={ageBand.fieldState.error?.message}
        />
        <SelectField
          label={t('model.householdType')}
          options={HOUSEHOLD_TYPES.map((value) => ({
            value,
            label: t(`model.householdTypes.${value}`),
          }))}
          value={householdType.field.value}
          onChange={householdType.field.onChange}
          error={householdType.fieldState.error?.message}
        />
      </ListSection>
      <ListSection
        footer={t(viewModel.hasSpendingLevel ? 'model.averageFooter' : 'model.estimateFooter')}
      >
        <FormAmountField
          control={control}
          name="totalText"
          label={t('model.monthlyTotal')}
          currency={currency}
        />
      </ListSection>
      <Banner message={t('model.source')} />
    </Screen>
  );
}
