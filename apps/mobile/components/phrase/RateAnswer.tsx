import {
  createRateInput,
  resolveRateInput,
  type CurrencyRate,
} from '@tallypaw/domain/logging/rate-input';
import type { ChatDraft } from '@tallypaw/domain/phrase/chat-drafts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RateField } from '@/components/log/RateField';
import { Button } from '@/components/ui/Button';
import { ListSection } from '@/components/ui/ListSection';
import { useProfile } from '@/hooks/account/use-account';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';

interface RateAnswerProps {
  draft: ChatDraft;
  onSubmit: (rate: CurrencyRate) => void;
}

/** Takes the place of the message field while the pet asks for an exchange rate. */
export function RateAnswer({ draft, onSubmit }: RateAnswerProps): ReactElement {
  const { t } = useTranslation(['phrase', 'common']);
  const profile = useProfile();
  const { decimalMark } = useMoneyFormat();
  const [input, setInput] = useState(createRateInput(draft.currency, profile, decimalMark));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rate = resolveRateInput(input, decimalMark);

  function submitRate(): void {
    setIsSubmitted(true);
    if (rate) onSubmit(rate);
  }

  return (
    <>
      <ListSection>
        <RateField
          value={input}
          onChange={setInput}
          amountMinor={draft.amountMinor}
          error={isSubmitted && !rate ? t('common:rateError') : undefined}
        />
      </ListSection>
      <Button label={t('chat.useRate')} onPress={submitRate} />
    </>
  );
}
