import type { ReactElement } from 'react';

import type { ReceiptReviewViewModel } from '@/hooks/receipt/use-receipt-review-view-model';

import { DetailsSheet } from './DetailsSheet';
import { ItemSheet } from './ItemSheet';
import { TotalsSheet } from './TotalsSheet';

export function ReviewEditors({
  viewModel,
}: {
  viewModel: ReceiptReviewViewModel;
}): ReactElement | null {
  const { draft, editor, updateDraft, saveItem, removeItem, closeEditor } = viewModel;
  switch (editor?.type) {
    case 'details':
      return <DetailsSheet draft={draft} onSave={updateDraft} onClose={closeEditor} />;
    case 'totals':
      return <TotalsSheet draft={draft} onSave={updateDraft} onClose={closeEditor} />;
    case 'item':
      return (
        <ItemSheet
          item={editor.item}
          currency={draft.rate.currency}
          onSave={saveItem}
          onRemove={removeItem}
          onClose={closeEditor}
        />
      );
    default:
      return null;
  }
}
