import {
  EARLIEST_ENTRY_DATE,
  getLatestEntryDate,
  MAX_NOTE_LENGTH,
} from '@tallypaw/domain/documents/entry';
import type { ReceiptDraft } from '@tallypaw/domain/receipt/receipt-draft';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/DateField';
import { ListSection } from '@/components/ui/ListSection';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/account/use-account';

import { EditorSheet } from './EditorSheet';

interface DetailsSheetProps {
  draft: ReceiptDraft;
  onSave: (changes: Partial<ReceiptDraft>) => void;
  onClose: () => void;
}

export function DetailsSheet({ draft, onSave, onClose }: DetailsSheetProps): ReactElement {
  const { t } = useTranslation('receipt');
  const today = useToday();
  const [merchant, setMerchant] = useState(draft.merchant);
  const [date, setDate] = useState(draft.date);

  return (
    <EditorSheet
      title={t('details.title')}
      isDirty={merchant !== draft.merchant || date !== draft.date}
      onSubmit={() => onSave({ merchant: merchant.trim(), date, dateWarning: null })}
      onClose={onClose}
    >
      <ListSection>
        <TextField
          label={t('details.merchant')}
          placeholder={t('details.merchantPlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          value={merchant}
          onChangeText={setMerchant}
        />
        <DateField
          label={t('details.date')}
          value={date}
          onChange={setDate}
          minimumDate={EARLIEST_ENTRY_DATE}
          maximumDate={getLatestEntryDate(today)}
        />
      </ListSection>
    </EditorSheet>
  );
}
