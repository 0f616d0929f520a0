import type { Reply } from '@tallypaw/domain/documents/reply';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/pet/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useActivePet } from '@/hooks/account/use-account';
import { spacing } from '@/theme/tokens';

export function ReplyCard({ reply }: { reply: Reply }): ReactElement {
  const { t } = useTranslation('entries');
  const { name, formId, palette } = useActivePet();
  return (
    <Card accessible style={styles.card}>
      <PetAvatar formId={formId} palette={palette} mood={reply.tone} size={64} />
      <View style={styles.text}>
        <AppText variant="secondary">{t('detail.replyTitle', { name })}</AppText>
        <AppText variant="callout">{reply.text}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
});
