import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '@/components/pet/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useActivePet } from '@/hooks/account/use-account';
import { spacing } from '@/theme/tokens';

/** The user's pet beside something it says. */
export function PetNote({ message }: { message: string }): ReactElement {
  const { formId, palette } = useActivePet();
  return (
    <View style={styles.note}>
      <PetAvatar formId={formId} palette={palette} size={72} />
      <Card style={styles.bubble}>
        <AppText variant="callout">{message}</AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: { flex: 1, paddingVertical: spacing.md },
});
