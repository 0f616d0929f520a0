import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Tag } from '@/components/ui/Tag';
import { useActivePet } from '@/hooks/account/use-account';
import { usePetReply } from '@/hooks/pet/use-pet-reply';
import { useVisibleForm } from '@/hooks/pet/use-visible-form';
import { accents, spacing } from '@/theme/tokens';

import { Confetti } from './Confetti';
import { MilestoneBanner } from './MilestoneBanner';
import { PetStage } from './PetStage';

const COMPACT_WINDOW_HEIGHT = 720;

/** The pet's answer to an entry that was just saved, with the XP and any milestone or evolution. */
export function ReplyScene({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation('pet');
  const { height } = useWindowDimensions();
  const { name, palette } = useActivePet();
  const { formId, isEvolving } = useVisibleForm();
  const reply = usePetReply(entryId);
  const text = reply?.text;
  const milestoneDays = reply?.milestoneDays ?? null;
  const size = height < COMPACT_WINDOW_HEIGHT ? 168 : 224;

  // iOS has no live regions, so VoiceOver would not read the line when it arrives.
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
  }, [text]);

  return (
    <View style={styles.container}>
      <PetStage
        pet={{ formId, palette, size, mood: reply?.tone, hopKey: entryId }}
        speech={text}
        tags={
          reply && (
            <View style={styles.xpTag}>
              <Tag
                tone="raised"
                icon="sparkles"
                iconColor={accents.green}
                label={t('xpGained', { xp: reply.xpGained })}
              />
            </View>
          )
        }
      >
        {milestoneDays !== null && <Confetti />}
      </PetStage>
      {milestoneDays !== null && <MilestoneBanner streakDays={milestoneDays} />}
      {isEvolving && <Banner icon="sparkles" message={t('reveal.pending', { name })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  xpTag: { marginLeft: 'auto', marginBottom: spacing.sm },
});
