import type { StaticScreenProps } from '@react-navigation/native';
import { FUSION_FORM_IDS, STANDARD_FORM_IDS, type FormId } from '@tallypaw/domain/pet/forms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormCard } from '@/components/pet/FormCard';
import { FormDetail } from '@/components/pet/FormDetail';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { TitleBar } from '@/components/ui/TitleBar';
import { useFormLabels } from '@/hooks/pet/use-form-labels';
import { usePictureBookViewModel } from '@/hooks/pet/use-picture-book-view-model';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const CELL_PADDING = 5;

export function PictureBookScreen({
  route,
}: StaticScreenProps<{ formId: FormId } | undefined>): ReactElement {
  const { t } = useTranslation('pet');
  const { colors } = useTheme();
  const { getFormName } = useFormLabels();
  const { collectedForms, formCounts, remainingXp, openFormId, setOpenFormId } =
    usePictureBookViewModel(route.params?.formId);

  function renderGrid(formIds: readonly FormId[]): ReactElement {
    return (
      <View style={styles.grid}>
        {formIds.map((formId) => (
          <View key={formId} style={styles.cell}>
            <FormCard
              formId={formId}
              isLocked={collectedForms[formId] === undefined}
              onPress={() => setOpenFormId(formId)}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <Screen titleBar={<TitleBar title={t('book.title')} leading="back" />}>
      <Card style={styles.summary}>
        <View style={styles.heading}>
          <AppText weight="semibold">{t('book.discovered', formCounts)}</AppText>
          {remainingXp !== undefined && (
            <AppText variant="secondary">{t('book.nextIn', { xp: remainingXp })}</AppText>
          )}
        </View>
        <ProgressBar
          label={t('book.title')}
          progress={formCounts.collected / formCounts.total}
          color={colors.primary}
        />
      </Card>
      {renderGrid(STANDARD_FORM_IDS)}
      <View>
        <SectionHeader title={t('book.fusions')} />
        {renderGrid(FUSION_FORM_IDS)}
      </View>
      {openFormId !== undefined && (
        <Sheet
          isVisible
          title={
            collectedForms[openFormId] === undefined
              ? t('book.undiscovered')
              : getFormName(openFormId)
          }
          onClose={() => setOpenFormId(undefined)}
        >
          <FormDetail formId={openFormId} unlockedAt={collectedForms[openFormId]} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
});
