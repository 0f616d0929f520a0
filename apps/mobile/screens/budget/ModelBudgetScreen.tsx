import type { ReactElement } from 'react';

import { ModelForm } from '@/components/budget/ModelForm';
import { ModelPreview } from '@/components/budget/ModelPreview';
import { useModelBudgetViewModel } from '@/hooks/budget/use-model-budget-view-model';

export function ModelBudgetScreen(): ReactElement {
  const viewModel = useModelBudgetViewModel();
  const { result, discardResult } = viewModel;
  return result ? (
    <ModelPreview result={result} onBack={discardResult} />
  ) : (
    <ModelForm viewModel={viewModel} />
  );
}
