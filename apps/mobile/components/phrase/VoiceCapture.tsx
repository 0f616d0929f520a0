import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PetStage } from '@/components/pet/PetStage';
import { AppText } from '@/components/ui/AppText';
import { useActivePet } from '@/hooks/account/use-account';
import type { CapturePhase } from '@/hooks/phrase/use-voice-view-model';
import type { RecordingStore } from '@/stores/recording-store';
import { spacing } from '@/theme/tokens';

import { LevelMeter } from './LevelMeter';

const PET_HEIGHT_FRACTION = 0.25;

interface VoiceCaptureProps {
  phase: CapturePhase;
  store: RecordingStore;
}

/** The listening pet, the level meter and an example phrase. */
export function VoiceCapture({ phase, store }: VoiceCaptureProps): ReactElement {
  const { t } = useTranslation('phrase');
  const { formId, palette } = useActivePet();
  const { height } = useWindowDimensions();
  const speech = {
    ready: t('voice.ready'),
    starting: null,
    listening: t('voice.listening'),
    transcribing: null,
  }[phase];

  return (
    <>
      <PetStage
        pet={{ formId, palette, size: Math.round(height * PET_HEIGHT_FRACTION) }}
        speech={speech}
      />
      <View style={styles.meter}>
        <LevelMeter store={store} isActive={phase === 'listening'} />
        <AppText variant="callout" color="secondaryText" align="center">
          {t('voice.example')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
