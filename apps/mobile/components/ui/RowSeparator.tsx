import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

/** A hairline on the top edge of its parent, starting `inset` points from the left. */
export function RowSeparator({ inset = spacing.lg }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.separator, { left: inset, backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  separator: { position: 'absolute', top: 0, right: 0, height: StyleSheet.hairlineWidth },
});
