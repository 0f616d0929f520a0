import { convertRateInput } from '@tallypaw/domain/logging/rate-input';
import { toMinorUnits } from '@tallypaw/domain/money/amount';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RateField } from '@/components/log/RateField';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { type RateRequest, useRateEditor } from '@/hooks/currency/use-rate-editor';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

const PREVIEW_AMOUNT_MAJOR = 100;

interface RateSheetProps extends RateRequest {
  /** Also called after `onSave` succeeds. */
  onClose: () => void;
  footer?: ReactNode;
}

/** Visible for as long as it is mounted. */
export function RateSheet({ onClose, footer, ...request }: RateSheetProps): ReactElement {
  const { t } = useTranslation('common');
  const { decimalMark, formatMoney } = useMoneyFormat();
  const editor = useRateEditor(request, onClose);
  const previewMinor = toMinorUnits(PREVIEW_AMOUNT_MAJOR, request.currency);
  const convertedMinor = convertRateInput(previewMinor, editor.input, decimalMark);
  return (
    <Sheet
      isVisible
      title={request.title}
      onClose={editor.requestClose}
      footer={footer}
      action={
        <IconButton
          icon="check"
          variant="primary"
          label={t('save')}
          isLoading={editor.isSaving}
          onPress={editor.saveRate}
        />
      }
    >
      <ListSection footer={request.message}>
        <RateField value={editor.input} onChange={editor.setInput} error={editor.error} />
        {convertedMinor !== null && (
          <ListRow
            title={formatMoney(previewMinor, request.currency)}
            value={formatMoney(convertedMinor, request.rateCurrency)}
            valueColor="text"
          />
        )}
      </ListSection>
    </Sheet>
  );
}
