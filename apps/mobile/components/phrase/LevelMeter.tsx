import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MIN_SPEECH_LEVEL, type RecordingStore } from '@/stores/recording-store';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const BAR_COUNT = 33;
const BAR_WIDTH = 4;
const METER_HEIGHT = 56;

/** Maps dBFS to a bar height: a dot below the level of speech, the full height at 0. */
function getBarHeight(level: number): number {
  const fraction = Math.min(1, Math.max(0, 1 - level / MIN_SPEECH_LEVEL));
  return BAR_WIDTH + fraction * (METER_HEIGHT - BAR_WIDTH);
}

/** The latest input levels, newest at the right. */
export function LevelMeter({
  store,
  isActive,
}: {
  store: RecordingStore;
  isActive: boolean;
}): ReactElement {
  const { t } = useTranslation('phrase');
  const { colors } = useTheme();
  const levels = useStore(store, (state) => state.levels);

  return (
    <View accessible role="img" aria-label={t('voice.level')} style={styles.meter}>
      {Array.from({ length: BAR_COUNT }, (_, index) => {
        const level = levels[levels.length - BAR_COUNT + index];
        const backgroundColor = isActive && level !== undefined ? colors.tint : colors.tertiaryText;
        const height = getBarHeight(level ?? MIN_SPEECH_LEVEL);
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: METER_HEIGHT },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
