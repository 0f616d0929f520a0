import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PetMood } from '@/components/pet/artwork/appearance';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { SpeechBubble } from '@/components/pet/SpeechBubble';
import { AppText } from '@/components/ui/AppText';
import { useActivePet } from '@/hooks/account/use-account';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const AVATAR_SIZE = 48;

/** Aligns cards and chips with the left edge of the pet's bubbles. */
export const PET_BUBBLE_INSET = AVATAR_SIZE + spacing.xs;

interface PetBubbleProps {
  /** Null shows the typing dots. */
  text: string | null;
  mood?: PetMood;
}

export function PetBubble({ text, mood }: PetBubbleProps): ReactElement {
  const { formId, palette } = useActivePet();
  return (
    <View style={styles.petRow}>
      <PetAvatar formId={formId} palette={palette} mood={mood} size={AVATAR_SIZE} />
      <SpeechBubble text={text} align="left" />
    </View>
  );
}

export function UserBubble({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('phrase');
  const { colors } = useTheme();
  return (
    <View style={[styles.userBubble, { backgroundColor: colors.primary }]}>
      <AppText variant="callout" color="onPrimary" aria-label={t('chat.you', { text })}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  petRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingRight: spacing.xl,
  },
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
