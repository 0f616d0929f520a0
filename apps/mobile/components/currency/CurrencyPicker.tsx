import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';

import { CurrencyList, type CurrencyListProps } from './CurrencyList';

interface CurrencyPickerProps extends CurrencyListProps {
  isVisible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A sheet with every ISO 4217 currency. It needs no account, so onboarding can show it. */
export function CurrencyPicker({
  isVisible,
  onSelect,
  onClose,
  ...listProps
}: CurrencyPickerProps): ReactElement {
  const { t } = useTranslation('currencies');

  function selectCurrency(code: CurrencyCode): void {
    onSelect(code);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('picker.title')}
      onClose={onClose}
      isScrollable={false}
      isFullHeight
    >
      <CurrencyList {...listProps} onSelect={selectCurrency} />
    </Sheet>
  );
}
