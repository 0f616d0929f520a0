import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RulePaymentFields } from '@/components/recurring/RulePaymentFields';
import { RuleScheduleFields } from '@/components/recurring/RuleScheduleFields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { useRecurringEditorViewModel } from '@/hooks/recurring/use-recurring-editor-view-model';

type RecurringEditorScreenProps = StaticScreenProps<{ ruleId?: string }>;

export function RecurringEditorScreen({ route }: RecurringEditorScreenProps): ReactElement {
  const { t } = useTranslation('recurring');
  const viewModel = useRecurringEditorViewModel(route.params.ruleId);
  const { control, savedRule } = viewModel;
  const lastGeneratedMonth = savedRule?.lastGeneratedMonth ?? null;

  return (
    <EditorScreen
      title={t(savedRule ? 'editor.editTitle' : 'editor.newTitle')}
      isSaving={viewModel.isSaving}
      hasSaveFailed={viewModel.hasSaveFailed}
      onSave={viewModel.saveRule}
    >
      <RulePaymentFields control={control} />
      <RuleScheduleFields
        control={control}
        lastGeneratedMonth={lastGeneratedMonth}
        onMonthChange={viewModel.validateMonths}
      />
      {lastGeneratedMonth !== null && <Banner message={t('editor.editHint')} />}
      {savedRule && (
        <Button
          variant="destructive"
          label={t('editor.delete')}
          onPress={() => viewModel.deleteRule(savedRule)}
        />
      )}
    </EditorScreen>
  );
}
