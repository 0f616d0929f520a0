import type { StaticScreenProps } from '@react-navigation/native';
import { EXPORT_FORMATS } from '@tallypaw/domain/export/export-format';
import { MAX_PDF_ENTRY_COUNT } from '@tallypaw/domain/export/pdf-document';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRatePrompt } from '@/components/currency/MissingRatePrompt';
import { ScopeSwitch } from '@/components/household/ScopeSwitch';
import { LedgerFallback } from '@/components/reports/LedgerFallback';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useProfile } from '@/hooks/account/use-account';
import { useExportViewModel, type ExportParams } from '@/hooks/export/use-export-view-model';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { accents, spacing } from '@/theme/tokens';

const FORMAT_ICONS = {
  csv: { icon: 'table', iconColor: accents.green },
  pdf: { icon: 'document', iconColor: accents.red },
} as const;

export function ExportScreen({ route }: StaticScreenProps<ExportParams | undefined>): ReactElement {
  const { t } = useTranslation('export');
  const { formatMoney } = useMoneyFormat();
  const { defaultCurrency } = useProfile();
  const viewModel = useExportViewModel(route.params);
  const { range, setRange, format, ledger, sizeProblem, totalMinor, dateBounds } = viewModel;
  const selectedPreset = viewModel.presets.find(
    (preset) => preset.range.start === range.start && preset.range.end === range.end,
  );

  const footer = (
    <>
      {viewModel.hasFailed && <Banner tone="negative" message={t('failed')} />}
      {sizeProblem && (
        <Banner
          tone="warning"
          message={t(`problem.${sizeProblem}`, { limit: MAX_PDF_ENTRY_COUNT })}
        />
      )}
      <Button
        label={t('submit', { format: t(`formats.${format}.title`) })}
        icon="share"
        isLoading={viewModel.isExporting}
        isDisabled={!viewModel.canExport}
        onPress={viewModel.shareExport}
      />
    </>
  );

  return (
    <Screen titleBar={<TitleBar title={t('title')} leading="close" />} footer={footer}>
      <ScopeSwitch value={viewModel.scope} onChange={viewModel.setScope} />
      <MissingRatePrompt currencies={viewModel.missingCurrencies} />
      <View style={styles.presets}>
        {viewModel.presets.map((preset) => (
          <Chip
            key={preset.name}
            label={t(`presets.${preset.name}`)}
            isSelected={preset === selectedPreset}
            onPress={() => setRange(preset.range)}
          />
        ))}
      </View>
      <ListSection>
        <DateField
          label={t('from')}
          value={range.start}
          onChange={(start) => setRange({ ...range, start })}
          {...dateBounds}
        />
        <DateField
          label={t('to')}
          value={range.end}
          onChange={(end) => setRange({ ...range, end })}
          error={viewModel.isReversed ? t('problem.reversed') : undefined}
          {...dateBounds}
        />
        {ledger.status === 'ready' && ledger.entries.length > 0 && (
          <ListRow
            title={t('entryCount', { count: ledger.entries.length })}
            value={totalMinor === null ? undefined : formatMoney(totalMinor, defaultCurrency)}
            valueColor="text"
          />
        )}
      </ListSection>
      <ListSection title={t('format')}>
        {EXPORT_FORMATS.map((option) => (
          <ListRow
            key={option}
            {...FORMAT_ICONS[option]}
            title={t(`formats.${option}.title`)}
            subtitle={t(`formats.${option}.description`)}
            accessory="radio"
            isChecked={option === format}
            onPress={() => viewModel.setFormat(option)}
          />
        ))}
      </ListSection>
      <LedgerFallback status={ledger.status} onRetry={ledger.retry} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
