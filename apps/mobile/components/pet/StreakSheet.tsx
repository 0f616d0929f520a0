import { getNextMilestone, type StreakDay } from '@tallypaw/domain/pet/streak';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import type { StreakSummary } from '@/hooks/pet/use-streak';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { accents, radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface StreakSheetProps {
  isVisible: boolean;
  streak: StreakSummary;
  petName: string;
  onClose: () => void;
}

function DayMarker({ date, isLogged }: StreakDay): ReactElement {
  const { t } = useTranslation('pet');
  const { colors } = useTheme();
  const { formatDate, formatWeekday } = useDateFormat();
  const label = t(isLogged ? 'streak.dayLogged' : 'streak.dayNotLogged', {
    date: formatDate(date),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.day}>
      <View style={[styles.marker, { backgroundColor: isLogged ? accents.orange : colors.fill }]}>
        {isLogged && <Icon name="paw" size={18} color={colors.onPrimary} />}
      </View>
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formatWeekday(date)}
      </AppText>
    </View>
  );
}

export function StreakSheet({
  isVisible,
  streak,
  petName,
  onClose,
}: StreakSheetProps): ReactElement {
  const { t } = useTranslation('pet');

  return (
    <Sheet isVisible={isVisible} title={t('streak.title')} onClose={onClose}>
      <Card style={styles.card}>
        <Icon name="streak" size={48} color={streak.dayCount > 0 ? accents.orange : accents.gray} />
        <AppText variant="largeTitle">{t('streak.days', { count: streak.dayCount })}</AppText>
        <AppText variant="callout" color="secondaryText" align="center">
          {t(`streak.${streak.status}`, { name: petName })}
        </AppText>
        <View style={styles.week}>
          {streak.recentDays.map((day) => (
            <DayMarker key={day.date} {...day} />
          ))}
        </View>
      </Card>
      <ListSection>
        <ListRow
          icon="star"
          iconColor={accents.yellow}
          title={t('streak.nextMilestone')}
          value={t('streak.days', { count: getNextMilestone(streak.dayCount) })}
        />
        <ListRow
          icon="calendar"
          iconColor={accents.blue}
          title={t('streak.totalDays')}
          value={t('streak.days', { count: streak.totalDayCount })}
        />
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  week: { flexDirection: 'row', alignSelf: 'stretch', marginTop: spacing.md },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
