import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsHouseholdMember } from '@/hooks/household/use-scope';

interface SharingControlProps {
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
  /** Shows one chip that toggles, for screens with little room. */
  isCompact?: boolean;
}

/** The Shared/Private control. Hidden for non-members. */
export function SharingControl({
  isPrivate,
  onChange,
  isCompact = false,
}: SharingControlProps): ReactElement | null {
  const { t } = useTranslation('household');
  if (!useIsHouseholdMember()) return null;

  const value = isPrivate ? 'private' : 'shared';
  if (isCompact) {
    return (
      <Chip
        label={t(`sharing.${value}`)}
        icon={isPrivate ? 'lock' : 'people'}
        onPress={() => onChange(!isPrivate)}
      />
    );
  }
  return (
    <SegmentedControl
      label={t('sharing.label')}
      options={[
        { value: 'shared', label: t('sharing.shared') },
        { value: 'private', label: t('sharing.private') },
      ]}
      value={value}
      onChange={(selectedValue) => onChange(selectedValue === 'private')}
    />
  );
}
