import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetGroupScene } from '@/components/pet/PetGroupScene';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useActivePet } from '@/hooks/account/use-account';
import type { MembershipAction } from '@/hooks/household/use-membership-form';
import { spacing } from '@/theme/tokens';

import { MembershipSheet } from './MembershipSheet';

/** What a user without a household sees. */
export function HouseholdIntro(): ReactElement {
  const { t } = useTranslation('household');
  const pet = useActivePet();
  const [action, setAction] = useState<MembershipAction | null>(null);

  return (
    <>
      <PetGroupScene
        pets={[{ formId: 'a2', palette: null }, pet, { formId: 'b2', palette: null }]}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {t('intro.title')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('intro.message')}
        </AppText>
      </View>
      <Button label={t('intro.create')} onPress={() => setAction('create')} />
      <Button variant="secondary" label={t('intro.join')} onPress={() => setAction('join')} />
      {action !== null && <MembershipSheet action={action} onClose={() => setAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: spacing.sm, padding: spacing.lg } });
