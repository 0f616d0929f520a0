import { MAX_RECORDING_SECONDS } from '@tallypaw/domain/phrase/recording';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { CapturePhase } from '@/hooks/phrase/use-voice-view-model';
import { LEVEL_INTERVAL_MS, type RecordingStore } from '@/stores/recording-store';
import { radii, shadows, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const BUTTON_SIZE = 80;

interface RecordButtonProps {
  phase: CapturePhase;
  store: RecordingStore;
  onStart: () => void;
}

/** Starts and stops the recording, over a caption that counts down to the time limit. */
export function RecordButton({ phase, store, onStart }: RecordButtonProps): ReactElement {
  const { t } = useTranslation('phrase');
  const { colors } = useTheme();
  const stopRecording = useStore(store, (state) => state.stop);
  const elapsedSeconds = useStore(store, ({ levels }) =>
    Math.floor((levels.length * LEVEL_INTERVAL_MS) / 1000),
  );
  const isListening = phase === 'listening';
  const isBusy = phase === 'starting' || phase === 'transcribing';
  const caption = {
    ready: t('voice.tapToStart'),
    starting: t('voice.starting'),
    listening: t('voice.tapToStop', { seconds: MAX_RECORDING_SECONDS - elapsedSeconds }),
    transcribing: t('voice.transcribing'),
  }[phase];

  return (
    <View style={styles.control}>
      <Touchable
        aria-label={isListening ? t('voice.stop') : t('voice.start')}
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => (isListening ? stopRecording() : onStart())}
        style={[styles.button, { backgroundColor: colors.primary }]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name={isListening ? 'stop' : 'microphone'} size={36} color={colors.onPrimary} />
        )}
      </Touchable>
      <AppText variant="secondary" align="center" isTabular>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
});
