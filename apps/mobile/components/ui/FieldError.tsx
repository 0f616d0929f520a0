import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="secondary"
      color="negative"
      style={styles.error}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: 10 },
});
