import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GrowthCard } from '@/components/pet/GrowthCard';
import { NextFormHint } from '@/components/pet/NextFormHint';
import { PetStage } from '@/components/pet/PetStage';
import { RenameSheet } from '@/components/pet/RenameSheet';
import { ShareCodeSection } from '@/components/pet/ShareCodeSection';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { Tag } from '@/components/ui/Tag';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePetViewModel } from '@/hooks/pet/use-pet-view-model';
import { accents } from '@/theme/tokens';

export function PetScreen(): ReactElement {
  const { t } = useTranslation(['pet', 'common']);
  const navigation = useNavigation();
  const viewModel = usePetViewModel();
  const { pet, formId, mood, hopKey } = viewModel;
  const [isRenaming, setIsRenaming] = useState(false);
  const premiumTag = !viewModel.isPremium && <Tag tone="premium" label={t('common:premium.tag')} />;

  return (
    <Screen
      titleBar={
        <TitleBar
          variant="large"
          title={pet.name}
          actions={
            <IconButton icon="edit" label={t('rename.title')} onPress={() => setIsRenaming(true)} />
          }
        />
      }
    >
      <PetStage
        pet={{ formId, palette: pet.palette, size: 204, mood, hopKey }}
        tap={{
          label: t(mood === 'sleeping' ? 'wake' : 'stroke', { name: pet.name }),
          onPress: viewModel.strokePet,
        }}
      />
      <GrowthCard
        pet={pet}
        food={viewModel.food}
        isTodayLogged={viewModel.isTodayLogged}
        onFeed={viewModel.feedPet}
      />
      <ListSection>
        <ListRow
          icon="smile"
          iconColor={accents.orange}
          title={t('personality.title')}
          value={t(`personality.${pet.personality}.name`)}
          accessory="chevron"
          onPress={() => navigation.navigate('Personality')}
        />
        <ListRow
          icon="book"
          iconColor={accents.blue}
          title={t('book.title')}
          value={t('book.count', viewModel.formCounts)}
          accessory="chevron"
          onPress={() => navigation.navigate('PictureBook')}
        />
        <ListRow
          icon="paw"
          iconColor={accents.green}
          title={t('companions.title')}
          subtitle={viewModel.hasEgg && t('companions.eggReady')}
          value={String(viewModel.petCount)}
          accessory="chevron"
          onPress={() => navigation.navigate('Companions')}
        />
        <ListRow
          icon="fusion"
          iconColor={accents.purple}
          title={t('fusion.title')}
          trailing={premiumTag}
          accessory="chevron"
          onPress={() => navigation.navigate('Fusion')}
        />
        <ListRow
          icon="palette"
          iconColor={accents.pink}
          title={t('create.title')}
          trailing={premiumTag}
          accessory="chevron"
          onPress={() => navigation.navigate('CreatePet')}
        />
      </ListSection>
      <NextFormHint />
      <ShareCodeSection pet={pet} />
      {isRenaming && <RenameSheet pet={pet} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
