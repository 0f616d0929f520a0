import type { LedgerScope } from '@tallypaw/domain/spending/ledger';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useHouseholdAgeNotice } from '@/hooks/household/use-household-age';
import { useIsHouseholdMember } from '@/hooks/household/use-scope';
import { spacing } from '@/theme/tokens';

interface ScopeSwitchProps {
  value: LedgerScope;
  onChange: (scope: LedgerScope) => void;
}

/** The Mine/Household switch, with the age of an offline household view. Hidden for non-members. */
export function ScopeSwitch({ value, onChange }: ScopeSwitchProps): ReactElement | null {
  const { t } = useTranslation('household');
  const ageNotice = useHouseholdAgeNotice();
  if (!useIsHouseholdMember()) return null;

  return (
    <View style={styles.container}>
      <SegmentedControl
        label={t('scope.label')}
        options={[
          { value: 'mine', label: t('scope.mine') },
          { value: 'household', label: t('scope.household') },
        ]}
        value={value}
        onChange={onChange}
      />
      {value === 'household' && ageNotice !== null && (
        <AppText variant="secondary" color="secondaryText" align="center">
          {ageNotice}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
