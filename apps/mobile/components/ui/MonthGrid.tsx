import {
  formatIsoDate,
  getMonthOf,
  listMonths,
  shiftMonth,
  type YearMonth,
} from '@tallypaw/domain/calendar/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/hooks/ui/use-date-format';
import { useServices } from '@/hooks/use-services';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { PeriodStepper } from './PeriodStepper';
import { Touchable } from './Touchable';

interface MonthGridProps {
  value: YearMonth | null;
  onSelect: (month: YearMonth) => void;
}

export function MonthGrid({ value, onSelect }: MonthGridProps): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { clock } = useServices();
  const { formatMonth, formatMonthName } = useDateFormat();
  const [visibleMonth, setVisibleMonth] = useState(
    () => value ?? getMonthOf(formatIsoDate(clock.now())),
  );
  const year = visibleMonth.slice(0, 4);
  return (
    <Card>
      <PeriodStepper
        title={year}
        previousLabel={t('previousYear')}
        nextLabel={t('nextYear')}
        onPrevious={() => setVisibleMonth(shiftMonth(visibleMonth, -12))}
        onNext={() => setVisibleMonth(shiftMonth(visibleMonth, 12))}
      />
      <View style={styles.grid}>
        {listMonths(`${year}-01`, `${year}-12`).map((month) => (
          <Touchable
            key={month}
            aria-label={formatMonth(month)}
            aria-selected={month === value}
            onPress={() => onSelect(month)}
            style={[styles.month, month === value && { backgroundColor: colors.primary }]}
          >
            <AppText
              variant="callout"
              color={month === value ? 'onPrimary' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatMonthName(month)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.sm },
  month: {
    width: '33.3%',
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
