import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PetMood } from '@/components/pet/artwork/appearance';
import { PetAvatar } from '@/components/pet/PetAvatar';
import { useOptionalPet } from '@/hooks/account/use-optional-pet';
import { radii, shadows, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

const PET_SIZE = 148;
const MASCOT_FORM_ID = 'c2';

interface EmptyStateProps {
  message: string;
  title?: string;
  mood?: PetMood;
  /** A badge beside the pet that names the cause. */
  icon?: IconName;
  iconColor?: string;
  action?: ButtonAction;
  /** Drawn under the action. */
  children?: ReactNode;
}

/** The pet, a sentence and an action. The error, offline and Premium states are built on it. */
export function EmptyState({
  message,
  title,
  mood,
  icon,
  iconColor,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const pet = useOptionalPet();
  return (
    <View style={styles.state}>
      <View>
        <PetAvatar
          formId={pet?.formId ?? MASCOT_FORM_ID}
          palette={pet?.palette}
          size={PET_SIZE}
          mood={mood}
        />
        {icon && (
          <View style={[styles.badge, { backgroundColor: colors.card }]}>
            <Icon name={icon} color={iconColor ?? colors.secondaryText} />
          </View>
        )}
      </View>
      {title !== undefined && (
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
      )}
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  badge: {
    position: 'absolute',
    left: -spacing.xs,
    bottom: spacing.sm,
    padding: 9,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
  },
  message: { maxWidth: 320 },
  action: { minWidth: 200, marginTop: spacing.md },
});
