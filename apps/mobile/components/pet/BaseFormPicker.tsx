import type { PetPalette } from '@tallypaw/domain/documents/pet';
import type { StandardFormId } from '@tallypaw/domain/pet/forms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { PetAvatar } from './PetAvatar';

interface BaseFormPickerProps {
  formIds: readonly StandardFormId[];
  palette: PetPalette;
  value: StandardFormId;
  onChange: (formId: StandardFormId) => void;
}

export function BaseFormPicker({
  formIds,
  palette,
  value,
  onChange,
}: BaseFormPickerProps): ReactElement {
  const { t } = useTranslation('pet');
  const { colors } = useTheme();
  const { getFormName } = useFormLabels();

  return (
    <ListSection title={t('create.baseForm')} footer={t('create.baseFormFooter')}>
      <ScrollView
        horizontal
        role="radiogroup"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.forms}
      >
        {formIds.map((formId) => (
          <Touchable
            key={formId}
            role="radio"
            aria-checked={formId === value}
            onPress={() => onChange(formId)}
            style={[styles.form, formId === value && { borderColor: colors.tint }]}
          >
            <PetAvatar formId={formId} palette={palette} size={68} />
            <AppText variant="caption" color={formId === value ? 'tint' : 'text'} weight="medium">
              {getFormName(formId)}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  forms: { gap: spacing.xs, padding: spacing.sm },
  form: {
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingBottom: spacing.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.button,
  },
});
