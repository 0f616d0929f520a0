import type { ReactElement, ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryTile } from '@/components/category/CategoryTile';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useLimitsForm, type InitialLimits } from '@/hooks/budget/use-limits-form';
import { useSaveLimits, type LimitsDestination } from '@/hooks/budget/use-save-limits';
import type { GetCategory } from '@/hooks/reports/use-category-lookup';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useConfirmDiscard } from '@/hooks/ui/use-discard-guard';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';

import { FormAmountField } from './FormAmountField';

const TILE_SIZE = 30;

interface LimitsEditorProps {
  title: string;
  /** Returns to the previous step. Without it the title bar closes the screen. */
  onBack?: () => void;
  intro?: ReactNode;
  initialLimits: InitialLimits;
  destination: LimitsDestination;
  getCategory: GetCategory;
  getExplanation?: (categoryId: string) => string | undefined;
  submitLabel: string;
}

/** The screen body that edits a month's limits, by hand or from a generated proposal. */
export function LimitsEditor({
  title,
  onBack,
  intro,
  initialLimits,
  destination,
  getCategory,
  getExplanation,
  submitLabel,
}: LimitsEditorProps): ReactElement {
  const { t } = useTranslation(['budget', 'common']);
  const { formatMoney } = useMoneyFormat();
  const { formatMonth } = useDateFormat();
  const { control, currency, unassignedMinor, isDirty, submit } = useLimitsForm(initialLimits);
  const { saveLimits, isSaving, hasFailed } = useSaveLimits(
    destination,
    isDirty || destination.source === 'ai',
  );
  const confirmDiscard = useConfirmDiscard();
  const { fields } = useFieldArray({ control, name: 'rows' });

  async function goBackOneStep(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onBack?.();
  }

  const titleBar = onBack ? (
    <TitleBar title={title} leading="back" onLeadingPress={goBackOneStep} />
  ) : (
    <TitleBar title={title} leading="close" />
  );
  const footer = (
    <>
      {hasFailed && <Banner tone="negative" message={t('common:saveFailed')} />}
      {unassignedMinor !== null && unassignedMinor !== 0 && (
        <AppText
          variant="secondary"
          align="center"
          color={unassignedMinor < 0 ? 'warning' : undefined}
        >
          {t(unassignedMinor < 0 ? 'editor.exceedsOverall' : 'editor.unassigned', {
            amount: formatMoney(Math.abs(unassignedMinor), currency, 'unlessZero'),
          })}
        </AppText>
      )}
      <Button label={submitLabel} isLoading={isSaving} onPress={() => submit(saveLimits)} />
    </>
  );

  return (
    <Screen titleBar={titleBar} footer={footer}>
      {intro}
      <ListSection footer={t('editor.appliesFrom', { month: formatMonth(destination.month) })}>
        <FormAmountField
          control={control}
          name="totalText"
          label={t('editor.overall')}
          placeholder={t('editor.none')}
          currency={currency}
        />
      </ListSection>
      <ListSection title={t('categories')}>
        {fields.map(({ id, categoryId }, index) => {
          const category = getCategory(categoryId);
          const explanation = getExplanation?.(categoryId);
          return (
            <View key={id}>
              <FormAmountField
                control={control}
                name={`rows.${index}.amountText`}
                label={category.name}
                leading={<CategoryTile category={category} size={TILE_SIZE} />}
                placeholder={t('editor.none')}
                currency={currency}
              />
              {explanation !== undefined && (
                <AppText variant="secondary" style={styles.explanation}>
                  {explanation}
                </AppText>
              )}
            </View>
          );
        })}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: {
    marginTop: -spacing.sm,
    paddingLeft: spacing.lg + TILE_SIZE + spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'none',
  },
});
