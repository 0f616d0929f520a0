import { usePreventRemove } from '@react-navigation/native';
import { isYearMissing } from '@tallypaw/domain/statement/missing-year';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColumnFields } from '@/components/import/ColumnFields';
import { CurrencyFields } from '@/components/import/CurrencyFields';
import { FormatFields } from '@/components/import/FormatFields';
import { DateOrderQuestion, DecimalMarkQuestion } from '@/components/import/MappingQuestions';
import { MappingSample } from '@/components/import/MappingSample';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import type { MappedStatement, OpenStatement } from '@/hooks/import/import-step';
import { useImportLabels } from '@/hooks/import/use-import-labels';
import { useMappingViewModel } from '@/hooks/import/use-mapping-view-model';

interface MappingStepProps {
  statement: OpenStatement;
  onMapped: (mapped: MappedStatement) => void;
  onBack: () => void;
}

export function MappingStep({ statement, onMapped, onBack }: MappingStepProps): ReactElement {
  const { t } = useTranslation(['import', 'common']);
  const { formatOrigin } = useImportLabels();
  const viewModel = useMappingViewModel(statement, onMapped);
  usePreventRemove(true, onBack);

  const { table, mapping, changeMapping, reading, errorMessage } = viewModel;
  const fieldProps = { table, mapping, onChange: changeMapping };
  const isCsv = statement.origin.source === 'csv';
  // An answered question stays in place, so the layout does not move under the user's finger.
  const isDateOrderAsked = statement.mapping.dateOrder === null || mapping.dateOrder === null;
  const isDecimalMarkAsked = statement.mapping.decimalMark === null || mapping.decimalMark === null;
  const swapSign = (): void =>
    changeMapping({ expenseSign: mapping.expenseSign === 'negative' ? 'positive' : 'negative' });

  return (
    <Screen
      titleBar={
        <TitleBar title={t(isCsv ? 'mapping.title' : 'mapping.photoTitle')} leading="back" />
      }
      footer={
        <>
          {errorMessage !== null && <Banner tone="negative" message={errorMessage} />}
          <Button
            label={t('common:continue')}
            isLoading={viewModel.isSubmitting || viewModel.isReading}
            onPress={viewModel.submit}
          />
        </>
      }
    >
      {statement.isMappingRemembered && <Banner icon="history" message={t('mapping.remembered')} />}
      {isDateOrderAsked && <DateOrderQuestion {...fieldProps} />}
      {isDecimalMarkAsked && <DecimalMarkQuestion {...fieldProps} />}
      {reading && (
        <MappingSample
          title={formatOrigin(statement.origin)}
          reading={reading}
          onSwapSign={mapping.creditColumn === null ? swapSign : undefined}
        />
      )}
      {table.periodEnd !== null && isYearMissing(table, mapping.dateColumn) && (
        <ListSection footer={t('mapping.periodEndFooter')}>
          <DateField
            label={t('mapping.periodEnd')}
            value={table.periodEnd}
            onChange={viewModel.changePeriodEnd}
          />
        </ListSection>
      )}
      {reading && (
        <CurrencyFields
          currency={mapping.currency}
          onCurrencyChange={(currency) => changeMapping({ currency })}
          rateInputs={viewModel.rateInputs}
          onRateChange={viewModel.changeRateInput}
          getRateError={viewModel.getRateError}
        />
      )}
      {isCsv && <ColumnFields {...fieldProps} />}
      <FormatFields {...fieldProps} />
    </Screen>
  );
}
