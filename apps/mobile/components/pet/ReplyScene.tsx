import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { useActivePet } from '@/hooks/account/use-account';
import { usePetReply } from '@/hooks/pet/use-pet-reply';
import { accents, spacing } from '@/theme/tokens';

import { Confetti } from './Confetti';
import { PetStage } from './PetStage';

const COMPACT_WINDOW_HEIGHT = 720;

/** The pet's answer to an entry that was just saved, with the XP and any streak milestone. */
export function ReplyScene({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation('pet');
  const { height } = useWindowDimensions();
  const { formId, palette } = useActivePet();
  const reply = usePetReply(entryId);
  const size = height < COMPACT_WINDOW_HEIGHT ? 168 : 224;
  const milestoneDays = reply?.milestoneDays ?? null;

  return (
    <PetStage
      pet={{ formId, palette, size, mood: reply?.tone, hopKey: entryId }}
      speech={reply?.text}
      tags={
        <>
          <View style={styles.tag}>
            {milestoneDays !== null && (
              <Tag
                tone="raised"
                icon="streak"
                iconColor={accents.orange}
                label={t('streak.milestone', { days: milestoneDays })}
              />
            )}
          </View>
          <View style={styles.tag}>
            {reply && (
              <Tag
                tone="raised"
                icon="sparkles"
                iconColor={accents.green}
                label={t('xpGained', { xp: reply.xpGained })}
              />
            )}
          </View>
        </>
      }
    >
      {milestoneDays !== null && <Confetti />}
    </PetStage>
  );
}

const styles = StyleSheet.create({
  tag: { marginBottom: spacing.sm },
});
