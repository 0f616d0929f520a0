import type { ModelBudget } from '@tallypaw/domain/budget/budget-contracts';
import { compareWithModel } from '@tallypaw/domain/budget/model-budget';
import type { CategoryLabel } from '@tallypaw/domain/documents/category';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { CategoryBlockRow } from './CategoryBlockRow';

const VERDICT_COLORS = { above: 'warning', below: 'positive', close: 'secondaryText' } as const;

interface ModelLineRowProps {
  line: ModelBudget['lines'][number];
  category: CategoryLabel;
  currency: CurrencyCode;
  /** The amount that fills a bar. */
  scaleMinor: number;
}

/** A category's model amount beside the user's own. */
export function ModelLineRow({
  line,
  category,
  currency,
  scaleMinor,
}: ModelLineRowProps): ReactElement {
  const { t } = useTranslation('budget');
  const { colors } = useTheme();
  const { formatWholeMoney } = useMoneyFormat();
  const { modelMinor, ownMinor } = line;

  if (ownMinor === null) {
    const amount = (
      <AppText weight="semibold" isTabular>
        {formatWholeMoney(modelMinor, currency)}
      </AppText>
    );
    return (
      <CategoryBlockRow category={category} trailing={amount}>
        <ProgressBar
          progress={modelMinor / scaleMinor}
          label={category.name}
          color={category.color}
        />
      </CategoryBlockRow>
    );
  }

  const verdict = compareWithModel(ownMinor, modelMinor);
  const difference = formatWholeMoney(Math.abs(ownMinor - modelMinor), currency);
  const trailing = (
    <AppText
      variant="secondary"
      weight="semibold"
      color={modelMinor > 0 ? VERDICT_COLORS[verdict] : undefined}
    >
      {modelMinor > 0 ? t(`model.${verdict}`, { amount: difference }) : t('model.notSurveyed')}
    </AppText>
  );
  const bars = [
    { label: t('model.you'), amountMinor: ownMinor, color: category.color },
    { label: t('model.model'), amountMinor: modelMinor, color: colors.tertiaryText },
  ];
  return (
    <CategoryBlockRow category={category} trailing={trailing}>
      {bars.map(({ label, amountMinor, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${formatWholeMoney(amountMinor, currency)}`}
          style={styles.line}
        >
          <AppText variant="secondary" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.bar}>
            <ProgressBar progress={amountMinor / scaleMinor} label={label} color={color} />
          </View>
          <AppText variant="secondary" color="text" align="right" isTabular style={styles.amount}>
            {formatWholeMoney(amountMinor, currency)}
          </AppText>
        </View>
      ))}
    </CategoryBlockRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: 42 },
  bar: { flex: 1 },
  amount: { minWidth: 52 },
});
