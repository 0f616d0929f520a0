import type { PetPalette } from '@tallypaw/domain/documents/pet';
import type { FormId } from '@tallypaw/domain/pet/forms';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { radii, spacing, withOpacity } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { APPEARANCES } from './artwork/appearance';
import { PetAvatar } from './PetAvatar';

interface FormBackdropProps {
  formId: FormId;
  palette?: PetPalette | null;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tile tinted with the form's main colour, or grey while the form is locked. */
export function FormBackdrop({
  formId,
  palette,
  isLocked = false,
  style,
  children,
}: FormBackdropProps): ReactElement {
  const { colors } = useTheme();
  const { main } = palette ?? APPEARANCES[formId].palette;
  const backgroundColor = isLocked ? colors.fill : withOpacity(main, 0.26);
  return <View style={[styles.backdrop, { backgroundColor }, style]}>{children}</View>;
}

interface FormCardProps {
  formId: FormId;
  isLocked: boolean;
  onPress: () => void;
}

export function FormCard({ formId, isLocked, onPress }: FormCardProps): ReactElement {
  const { t } = useTranslation('pet');
  const { colors } = useTheme();
  const { getFormName, getStageLabel } = useFormLabels();
  const name = getFormName(formId);
  const detail = getStageLabel(formId);

  return (
    <Touchable
      aria-label={t('book.cardLabel', { name: isLocked ? t('book.undiscovered') : name, detail })}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      <FormBackdrop formId={formId} isLocked={isLocked} style={styles.picture}>
        <PetAvatar formId={formId} size={92} isSilhouette={isLocked} />
      </FormBackdrop>
      <AppText variant="callout" weight="semibold" align="center">
        {isLocked ? t('book.unknownName') : name}
      </AppText>
      <AppText variant="caption" align="center">
        {detail}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
  card: { flexGrow: 1, padding: 6, paddingBottom: spacing.sm, borderRadius: radii.card },
  picture: { aspectRatio: 1, marginBottom: 6 },
});
