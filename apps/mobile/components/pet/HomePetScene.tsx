import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Tag } from '@/components/ui/Tag';
import { Touchable } from '@/components/ui/Touchable';
import { useHomePetViewModel } from '@/hooks/pet/use-home-pet-view-model';
import { accents, sizes } from '@/theme/tokens';

import { Confetti } from './Confetti';
import { MilestoneBanner } from './MilestoneBanner';
import { PetStage } from './PetStage';
import { StreakSheet } from './StreakSheet';

/** The top of Home: the pet and its speech, the streak, the food and the no-spend action. */
export function HomePetScene(): ReactElement {
  const { t } = useTranslation('pet');
  const navigation = useNavigation();
  const viewModel = useHomePetViewModel();
  const { pet, formId, mood, hopKey, streak } = viewModel;
  const [isStreakVisible, setIsStreakVisible] = useState(false);

  return (
    <>
      <PetStage
        pet={{ formId, palette: pet.palette, size: 204, mood, hopKey }}
        speech={viewModel.speech}
        tap={{
          label: t(mood === 'sleeping' ? 'wake' : 'stroke', { name: pet.name }),
          onPress: viewModel.strokePet,
        }}
        tags={
          <>
            <Touchable
              aria-label={t('streak.tagLabel', { count: streak.dayCount })}
              onPress={() => setIsStreakVisible(true)}
              style={styles.tag}
            >
              <Tag
                tone="raised"
                icon="streak"
                iconColor={streak.dayCount > 0 ? accents.orange : accents.gray}
                label={t('streak.days', { count: streak.dayCount })}
              />
            </Touchable>
            <Touchable
              accessibilityHint={t('home.foodHint')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Pet' })}
              style={styles.tag}
            >
              <Tag
                tone="raised"
                icon="food"
                iconColor={accents.pink}
                label={t('home.food', { amount: viewModel.food })}
              />
            </Touchable>
          </>
        }
      >
        {viewModel.isCelebrating && <Confetti />}
      </PetStage>
      {viewModel.isCelebrating && <MilestoneBanner streakDays={streak.dayCount} />}
      {viewModel.canLogNoSpendDay && (
        <ListSection>
          <ListRow
            icon="garden"
            iconColor={accents.green}
            tone="action"
            title={t('home.noSpend')}
            subtitle={t('home.noSpendDetail')}
            onPress={viewModel.logNoSpendDay}
          />
        </ListSection>
      )}
      <StreakSheet
        isVisible={isStreakVisible}
        streak={streak}
        petName={pet.name}
        onClose={() => setIsStreakVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
