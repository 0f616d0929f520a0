import type { Pet } from '@tallypaw/domain/documents/pet';
import { getNextStage } from '@tallypaw/domain/pet/growth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface GrowthCardProps {
  pet: Pet;
  food: number;
  isTodayLogged: boolean;
  onFeed: () => void;
}

export function GrowthCard({ pet, food, isTodayLogged, onFeed }: GrowthCardProps): ReactElement {
  const { t } = useTranslation('pet');
  const { colors } = useTheme();
  const { getFormName } = useFormLabels();
  const nextStage = getNextStage(pet);

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText weight="semibold">
          {t('formAndStage', { form: getFormName(pet.formId), stage: pet.stage })}
        </AppText>
        <AppText variant="secondary" isTabular>
          {nextStage
            ? t('tab.xpProgress', { xp: pet.xp, threshold: nextStage.thresholdXp })
            : t('tab.xpFinal', { xp: pet.xp })}
        </AppText>
      </View>
      <ProgressBar
        label={t('tab.xpLabel')}
        progress={nextStage?.progress ?? 1}
        color={colors.progressNear}
      />
      <Button
        icon="food"
        label={food > 0 ? t('tab.feed', { amount: food }) : t('tab.noFood')}
        isDisabled={food === 0}
        onPress={onFeed}
      />
      {food === 0 && (
        <AppText variant="secondary" align="center">
          {t(isTodayLogged ? 'tab.foodTomorrow' : 'tab.foodToday')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
