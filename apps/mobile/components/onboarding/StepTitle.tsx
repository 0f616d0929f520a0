import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/theme/tokens';

/** The question of a step. It is announced, since the steps share one screen. */
export function StepTitle({ children }: { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <AppText role="heading" variant="largeTitle" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs, fontSize: 27, lineHeight: 33 },
});
