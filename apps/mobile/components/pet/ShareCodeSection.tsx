import type { Pet } from '@tallypaw/domain/documents/pet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListSection } from '@/components/ui/ListSection';
import { useShareCode } from '@/hooks/pet/use-share-code';
import { spacing } from '@/theme/tokens';

export function ShareCodeSection({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation('pet');
  const { code, copyCode, shareCode } = useShareCode(pet);

  return (
    <ListSection title={t('shareCode.title')} footer={t('shareCode.footer', { name: pet.name })}>
      <View style={styles.row}>
        <AppText variant="title" selectable style={styles.code}>
          {code}
        </AppText>
        <IconButton variant="plain" icon="copy" label={t('shareCode.copy')} onPress={copyCode} />
        <IconButton variant="plain" icon="share" label={t('shareCode.share')} onPress={shareCode} />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  code: { flex: 1, letterSpacing: 1.5 },
});
