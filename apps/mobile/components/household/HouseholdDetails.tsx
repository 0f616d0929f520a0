import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PetGroupScene } from '@/components/pet/PetGroupScene';
import { Banner } from '@/components/ui/Banner';
import { CodeRow } from '@/components/ui/CodeRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { LoadingState } from '@/components/ui/LoadingState';
import { Tag } from '@/components/ui/Tag';
import { useHouseholdAgeNotice } from '@/hooks/household/use-household-age';
import { useHouseholdViewModel } from '@/hooks/household/use-household-view-model';
import type { HouseholdOverview } from '@/lib/sync/household-cache';
import { useTheme } from '@/theme/use-theme';

import { DefaultSharingSection } from './DefaultSharingSection';
import { MemberAvatar } from './MemberAvatar';

export function HouseholdDetails({ household }: { household: HouseholdOverview }): ReactElement {
  const { t } = useTranslation('household');
  const { colors } = useTheme();
  const viewModel = useHouseholdViewModel(household);
  const ageNotice = useHouseholdAgeNotice();
  const { uid, members, isOwner, failureMessage } = viewModel;
  if (viewModel.isPending) return <LoadingState />;

  return (
    <>
      {failureMessage !== null && <Banner tone="negative" message={failureMessage} />}
      {ageNotice !== null && <Banner icon="offline" message={ageNotice} />}
      <PetGroupScene pets={members.flatMap(({ pet }) => pet ?? [])} />
      <ListSection title={t('members.title')}>
        {members.map((member) => {
          const { userId, displayName: name, role, pet } = member;
          const removeButton = isOwner && (
            <IconButton
              variant="plain"
              icon="minusCircle"
              color={colors.negative}
              label={t('members.remove', { name })}
              onPress={() => viewModel.removeMember(member)}
            />
          );
          return (
            <ListRow
              key={userId}
              leading={<MemberAvatar userId={userId} />}
              title={userId === uid ? t('members.self', { name }) : name}
              subtitle={pet && t('members.withPet', { name: pet.name })}
              trailing={role === 'owner' ? <Tag label={t('members.owner')} /> : removeButton}
            />
          );
        })}
      </ListSection>
      <ListSection title={t('code.title')} footer={t('code.footer')}>
        <CodeRow
          code={viewModel.code}
          copyAction={{ label: t('code.copy'), onPress: viewModel.copyCode }}
          shareAction={{ label: t('code.share'), onPress: viewModel.shareCode }}
        />
        {isOwner && <ListRow tone="action" title={t('code.renew')} onPress={viewModel.renewCode} />}
      </ListSection>
      <DefaultSharingSection
        isShared={viewModel.isSharedByDefault}
        onChange={viewModel.setSharedByDefault}
      />
      <ListSection>
        <ListRow tone="destructive" title={t('leave.action')} onPress={viewModel.leaveHousehold} />
      </ListSection>
    </>
  );
}
