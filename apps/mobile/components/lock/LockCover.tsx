import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PetAvatar } from '@/components/pet/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useActivePet } from '@/hooks/account/use-account';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const PET_SIZE = 200;

/** Opaque and full screen. Without `onUnlock` it is the plain cover of the app switcher. */
export function LockCover({ onUnlock }: { onUnlock?: () => void }): ReactElement {
  const { t } = useTranslation('lock');
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { formId, palette } = useActivePet();

  return (
    <LinearGradient
      colors={[colors.skyTop, colors.skyBottom]}
      style={[styles.cover, { paddingBottom: bottom + spacing.md }]}
    >
      <View style={styles.center}>
        <PetAvatar formId={formId} palette={palette} mood="sleeping" size={PET_SIZE} />
        <AppText role="heading" variant="title" align="center">
          {t(onUnlock ? 'title' : 'appName')}
        </AppText>
        {onUnlock && <AppText align="center">{t('message')}</AppText>}
      </View>
      {onUnlock && <Button icon="unlock" label={t('unlock')} onPress={onUnlock} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, paddingHorizontal: spacing.lg },
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});
