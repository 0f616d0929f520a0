import type { BudgetProposal } from '@tallypaw/domain/budget/budget-contracts';
import { getMonthOf } from '@tallypaw/domain/calendar/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCategories, useProfile, useToday } from '@/hooks/account/use-account';
import { useCategoryLookup } from '@/hooks/reports/use-category-lookup';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

import { LimitsEditor } from './LimitsEditor';
import { PetNote } from './PetNote';

interface ProposalPreviewProps {
  proposal: BudgetProposal;
  onBack: () => void;
}

/** The second step of AI build: the proposed limits, each explained and editable. */
export function ProposalPreview({ proposal, onBack }: ProposalPreviewProps): ReactElement {
  const { t } = useTranslation('budget');
  const { formatMoney } = useMoneyFormat();
  const { defaultCurrency } = useProfile();
  const month = getMonthOf(useToday());
  const categories = useCategories();
  const getCategory = useCategoryLookup(categories);
  const { basis, limits } = proposal;
  const formatFigure = (amountMinor: number): string =>
    formatMoney(amountMinor, defaultCurrency, 'unlessZero');

  function getExplanation(categoryId: string): string {
    const limit = limits.find((candidate) => candidate.categoryId === categoryId);
    if (limit === undefined) return t('build.reason.unused');
    const baseline = t(`build.baseline.${basis}`, { amount: formatFigure(limit.baselineMinor) });
    const reason = t(`build.reason.${limit.reason}`, { baseline });
    if (limit.fixedMinor === 0 || limit.reason === 'fixedOnly') return reason;
    return t('build.plusFixed', { reason, amount: formatFigure(limit.fixedMinor) });
  }

  const unusedRows = categories
    .filter(({ id, isArchived }) => !isArchived && !limits.some((limit) => limit.categoryId === id))
    .map(({ id }) => ({ categoryId: id, limitMinor: 0 }));
  const incomeMinor = limits.reduce((sum, limit) => sum + limit.limitMinor, 0);

  return (
    <LimitsEditor
      title={t('build.previewTitle')}
      onBack={onBack}
      intro={
        <PetNote
          message={t(`build.basis.${basis}`, { amount: formatFigure(proposal.distributableMinor) })}
        />
      }
      initialLimits={{ overallLimitMinor: incomeMinor, rows: [...limits, ...unusedRows] }}
      destination={{ scope: 'mine', month, source: 'ai' }}
      getCategory={getCategory}
      getExplanation={getExplanation}
      submitLabel={t('apply.action')}
    />
  );
}
