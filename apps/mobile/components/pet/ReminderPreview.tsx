import type { Pet } from '@tallypaw/domain/documents/pet';
import { getLineAt, VOICES } from '@tallypaw/domain/pet/voices/voices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useDateFormat } from '@/hooks/ui/use-date-format';
import { shadows, spacing } from '@/theme/tokens';

import { AnimatedPet } from './AnimatedPet';
import { PetScene } from './PetScene';

interface ReminderPreviewProps {
  pet: Pick<Pet, 'name' | 'personality' | 'formId' | 'palette'>;
  /** `HH:mm`, or null when the reminder is off. */
  reminderTime: string | null;
}

/** The pet under an example of its notification. */
export function ReminderPreview({ pet, reminderTime }: ReminderPreviewProps): ReactElement {
  const { t } = useTranslation('pet');
  const { formatTime } = useDateFormat();
  const text = getLineAt(VOICES[pet.personality].reminders, 0);

  return (
    <PetScene>
      <Card
        accessible
        aria-label={t('reminder.previewLabel', { name: pet.name, text })}
        style={styles.notification}
      >
        <View style={styles.heading}>
          <AppText variant="callout" weight="semibold" numberOfLines={1} style={styles.name}>
            {pet.name}
          </AppText>
          {reminderTime !== null && (
            <AppText variant="secondary">{formatTime(reminderTime)}</AppText>
          )}
        </View>
        <AppText variant="callout">{text}</AppText>
      </Card>
      <AnimatedPet
        formId={pet.formId}
        palette={pet.palette}
        size={156}
        mood={reminderTime === null ? 'neutral' : 'praise'}
        hopKey={reminderTime ?? undefined}
      />
    </PetScene>
  );
}

const styles = StyleSheet.create({
  notification: { alignSelf: 'stretch', paddingVertical: spacing.md, boxShadow: shadows.raised },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
