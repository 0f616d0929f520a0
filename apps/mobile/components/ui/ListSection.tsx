import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { SectionHeader } from './SectionHeader';

interface ListSectionProps {
  title?: string;
  detail?: string;
  action?: ButtonAction;
  footer?: string;
  children: ReactNode;
}

export function ListSection({
  title,
  detail,
  action,
  footer,
  children,
}: ListSectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} detail={detail} action={action} />}
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footer !== undefined && (
        <AppText variant="secondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  // Every row draws a separator on its top edge. This offset clips the first row's.
  rows: { marginTop: -1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
