import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="sectionLabel" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="sectionLabel" isTabular>
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="secondary" weight="semibold" color="tint">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    zIndex: 1,
  },
  title: { flex: 1 },
  // The negative margin keeps a full-size touch target from making the header taller.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -14,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
