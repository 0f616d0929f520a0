import { useNavigation } from '@react-navigation/native';
import { toMinorUnits } from '@tallypaw/domain/money/amount';
import type { ReceiptReading } from '@tallypaw/domain/recognition/recognition-contracts';
import type { CategorySuggester } from '@tallypaw/domain/suggestion/category-suggester';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryField } from '@/components/category/CategoryField';
import { SharingControl } from '@/components/household/SharingControl';
import { CurrencyRateField } from '@/components/log/CurrencyRateField';
import { SavedView } from '@/components/log/SavedView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useReceiptAmounts } from '@/hooks/receipt/use-receipt-amounts';
import { useReceiptReviewViewModel } from '@/hooks/receipt/use-receipt-review-view-model';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';

import { ReviewEditors } from './ReviewEditors';
import { ReviewHeader } from './ReviewHeader';
import { ReviewItems } from './ReviewItems';
import { ReviewTotals } from './ReviewTotals';
import { TotalWarning } from './TotalWarning';

interface ReceiptReviewProps {
  reading: ReceiptReading;
  suggestCategory: CategorySuggester;
  onScanAnother: () => void;
}

/** The review of a read receipt, and then the pet's reply to it. */
export function ReceiptReview({
  reading,
  suggestCategory,
  onScanAnother,
}: ReceiptReviewProps): ReactElement {
  const { t } = useTranslation(['receipt', 'common']);
  const navigation = useNavigation();
  const viewModel = useReceiptReviewViewModel(reading, suggestCategory);
  const { draft, errors, savedEntryId, openEditor, updateDraft } = viewModel;
  const { formatDisplay } = useReceiptAmounts(draft.rate.currency);
  useDiscardGuard(savedEntryId === null);

  if (savedEntryId !== null) {
    return (
      <SavedView
        entryId={savedEntryId}
        onUndone={viewModel.resumeEditing}
        onLogAnother={onScanAnother}
      />
    );
  }

  // The field at fault can be far below a long list of items, so its error is repeated here.
  const footerError = viewModel.hasSaveFailed ? t('common:saveFailed') : Object.values(errors)[0];
  const hasUncategorizedItems = draft.items.some((item) => item.categoryId === null);
  return (
    <Screen
      titleBar={<TitleBar title={t('review.title')} leading="close" />}
      footer={
        <>
          {footerError && <Banner tone="negative" message={footerError} />}
          <Button
            label={
              draft.total === null
                ? t('review.addTotal')
                : t('review.confirm', { amount: formatDisplay(draft.total) })
            }
            isLoading={viewModel.isSaving}
            onPress={viewModel.confirmReceipt}
          />
          <Button
            variant="destructive"
            label={t('common:discard')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <ReviewHeader
        reading={reading}
        draft={draft}
        onEdit={() => openEditor({ type: 'details' })}
      />
      <SharingControl
        isPrivate={draft.isPrivate}
        onChange={(isPrivate) => updateDraft({ isPrivate })}
      />
      <TotalWarning draft={draft} onAcceptSum={viewModel.acceptSumAsTotal} />
      <ReviewItems
        draft={draft}
        onEdit={(item) => openEditor({ type: 'item', item })}
        onAdd={viewModel.addItem}
      />
      <ReviewTotals draft={draft} onEdit={() => openEditor({ type: 'totals' })} />
      <ListSection>
        {(hasUncategorizedItems || draft.items.length === 0) && (
          <CategoryField
            value={draft.categoryId}
            hint={hasUncategorizedItems ? t('review.categoryHint') : undefined}
            error={errors.categoryId}
            onChange={(categoryId) => updateDraft({ categoryId })}
          />
        )}
        <CurrencyRateField
          value={draft.rate}
          amountMinor={draft.total === null ? null : toMinorUnits(draft.total, draft.rate.currency)}
          error={errors.rate}
          onChange={(rate) => updateDraft({ rate })}
        />
      </ListSection>

      <ReviewEditors viewModel={viewModel} />
    </Screen>
  );
}
