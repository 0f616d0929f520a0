import type { ReactElement } from 'react';

import { IncomeForm } from '@/components/budget/IncomeForm';
import { ProposalPreview } from '@/components/budget/ProposalPreview';
import { useBuildBudgetViewModel } from '@/hooks/budget/use-build-budget-view-model';

export function BuildBudgetScreen(): ReactElement {
  const viewModel = useBuildBudgetViewModel();
  const { proposal, discardProposal } = viewModel;
  return proposal ? (
    <ProposalPreview proposal={proposal} onBack={discardProposal} />
  ) : (
    <IncomeForm viewModel={viewModel} />
  );
}
