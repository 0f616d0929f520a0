import { useNavigation } from '@react-navigation/native';
import { getLatestEntryDate } from '@tallypaw/domain/documents/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import {
  useAccount,
  useActivePet,
  useIsOnline,
  useIsPremium,
  useToday,
} from '@/hooks/account/use-account';
import { useDeleteAccount } from '@/hooks/account/use-delete-account';
import { useIsHouseholdMember } from '@/hooks/household/use-scope';
import { accents } from '@/theme/tokens';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('support');
  const navigation = useNavigation();
  const { isDeleting, hasFailed, deleteAccount } = useDeleteAccount();
  const { name } = useActivePet();
  const today = useToday();
  const firstMonth = useAccount((state) => state.entryMonths.at(-1));
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const isMember = useIsHouseholdMember();

  if (isDeleting) {
    return (
      <Screen>
        <LoadingState message={t('deletion.inProgress')} />
      </Screen>
    );
  }
  return (
    <Screen
      titleBar={<TitleBar title={t('deletion.title')} leading="back" />}
      footer={
        <>
          {!isOnline && <Banner icon="offline" message={t('deletion.offline')} />}
          {isOnline && hasFailed && <Banner tone="negative" message={t('deletion.failed')} />}
          <Button
            variant="destructive"
            label={t('deletion.action')}
            isDisabled={!isOnline}
            onPress={deleteAccount}
          />
        </>
      }
    >
      <ListSection title={t('deletion.heading')} footer={t('deletion.footer')}>
        <ListRow icon="entries" iconColor={accents.blue} title={t('deletion.entries')} />
        <ListRow icon="paw" iconColor={accents.orange} title={t('deletion.pets', { name })} />
        <ListRow icon="person" iconColor={accents.indigo} title={t('deletion.signIn')} />
        {isMember && (
          <ListRow
            icon="people"
            iconColor={accents.teal}
            title={t('deletion.household')}
            subtitle={t('deletion.householdDetail')}
          />
        )}
      </ListSection>
      {isPremium && (
        <Banner
          tone="warning"
          message={t('deletion.subscription')}
          action={{ label: t('deletion.manage'), onPress: () => navigation.navigate('Premium') }}
        />
      )}
      {firstMonth !== undefined && (
        <ListSection>
          <ListRow
            icon="share"
            iconColor={accents.green}
            title={t('deletion.export')}
            subtitle={t('deletion.exportDetail')}
            accessory="chevron"
            onPress={() =>
              navigation.navigate('Export', {
                range: { start: `${firstMonth}-01`, end: getLatestEntryDate(today) },
              })
            }
          />
        </ListSection>
      )}
    </Screen>
  );
}
