import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/pet/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useActivePet } from '@/hooks/account/use-account';
import { useAuthUser } from '@/hooks/account/use-session-manager';
import { spacing } from '@/theme/tokens';

export function AccountCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { name, formId, palette } = useActivePet();
  const email = useAuthUser()?.email;
  return (
    <Card accessible style={styles.card}>
      <PetAvatar formId={formId} palette={palette} size={60} />
      <View style={styles.labels}>
        <AppText variant="headline">{t('accountTitle', { name })}</AppText>
        {Boolean(email) && <AppText variant="secondary">{email}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  labels: { flex: 1, gap: 2 },
});
