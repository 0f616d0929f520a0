import { formIdSchema } from '@tallypaw/domain/pet/forms';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PetMood } from '@/components/pet/artwork/appearance';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import petText from '@/lib/i18n/locales/en/pet.json';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const MOODS: PetMood[] = ['neutral', 'praise', 'concern', 'eating', 'sleeping'];

/** Every form in every mood, for reviewing the artwork. The preview shows it at `#pet-sheet`. */
export function PetSheet(): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.sheet, { backgroundColor: colors.screen }]}>
      {formIdSchema.options.map((formId) => (
        <View key={formId} style={[styles.card, { backgroundColor: colors.skyTop }]}>
          <View style={styles.moods}>
            {MOODS.map((mood) => (
              <PetAvatar key={mood} formId={formId} mood={mood} size={112} />
            ))}
          </View>
          <AppText weight="semibold">{`${formId} ${petText.forms[formId].name}`}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  card: { alignItems: 'center', padding: spacing.sm, borderRadius: radii.card },
  moods: { flexDirection: 'row' },
});
