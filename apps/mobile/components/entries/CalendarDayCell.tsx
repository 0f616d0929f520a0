import { getDayOfMonth, type IsoDate } from '@tallypaw/domain/calendar/dates';
import { getCompactAmount } from '@tallypaw/domain/money/compact-amount';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { radii, sizes, withOpacity } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const MAX_AMOUNT_TEXT_LENGTH = 5;
const OPACITY_PER_SPEND_LEVEL = 0.09;

interface CalendarDayCellProps {
  date: IsoDate;
  /** Undefined for a day without entries, and null when a rate is missing. */
  totalMinor: number | null | undefined;
  currency: CurrencyCode;
  spendLevel: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDayCell({
  date,
  totalMinor,
  currency,
  spendLevel,
  isToday,
  isSelected,
  onPress,
}: CalendarDayCellProps): ReactElement {
  const { t } = useTranslation('entries');
  const { colors } = useTheme();
  const { formatDate } = useDateFormat();
  const { formatMoney, formatWholeMoney, decimalMark } = useMoneyFormat();

  function describeTotal(): { label: string; text: string } {
    const dateText = formatDate(date);
    if (totalMinor === undefined) {
      return { label: t('calendar.emptyDay', { date: dateText }), text: '' };
    }
    if (totalMinor === null) {
      const label = t('calendar.unconvertedDay', { date: dateText });
      return { label, text: t('calendar.unconverted') };
    }
    const wholeAmount = formatWholeMoney(totalMinor, currency);
    const { value, magnitude } = getCompactAmount(totalMinor, currency);
    const compactValue = String(value).replace('.', decimalMark);
    return {
      label: t('calendar.day', { date: dateText, amount: formatMoney(totalMinor, currency) }),
      text:
        wholeAmount.length <= MAX_AMOUNT_TEXT_LENGTH
          ? wholeAmount
          : t(`calendar.compact.${magnitude}`, { value: compactValue }),
    };
  }

  const { label, text } = describeTotal();
  const textColor = isSelected ? 'onPrimary' : 'text';
  const backgroundColor = isSelected
    ? colors.primary
    : withOpacity(colors.tint, spendLevel * OPACITY_PER_SPEND_LEVEL);
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.cell, { backgroundColor }, isToday && { borderColor: colors.primary }]}>
        <AppText variant="callout" weight="semibold" color={textColor} maxFontSizeMultiplier={1.3}>
          {getDayOfMonth(date)}
        </AppText>
        <AppText
          variant="caption"
          color={textColor}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={styles.amount}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minHeight: sizes.touchTarget },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    margin: 1.5,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radii.tile,
  },
  amount: { minHeight: 16 },
});
