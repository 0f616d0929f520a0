import { submitFeedbackContract } from '@tallypaw/domain/account/account-contracts';
import { maskCardNumbers } from '@tallypaw/domain/text/mask-card-numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDeviceValue } from '@/hooks/account/use-device-value';
import { useDiscardGuard } from '@/hooks/ui/use-discard-guard';
import { useCallable } from '@/hooks/use-callable';
import { useServices } from '@/hooks/use-services';

const draftSchema = z.object({ id: z.string(), message: z.string() });

interface ContactViewModel {
  message: string;
  messageError: string | undefined;
  failureMessage: string | null;
  isSending: boolean;
  isSent: boolean;
  setMessage: (message: string) => void;
  sendMessage: () => void;
}

/** The draft is stored as it is typed, so it survives a failure, leaving and a restart. */
export function useContactViewModel(): ContactViewModel {
  const { t } = useTranslation('support');
  const { createId } = useServices();
  const [storedDraft, storeDraft] = useDeviceValue('contactDraft', draftSchema);
  const [draft, setDraft] = useState(() => storedDraft ?? { id: createId(), message: '' });
  const [isDraftUnsaved, setIsDraftUnsaved] = useState(false);
  const [hasTriedToSend, setHasTriedToSend] = useState(false);
  const submission = useCallable(submitFeedbackContract);
  useDiscardGuard(isDraftUnsaved && !submission.isSuccess);

  const maskedDraft = { ...draft, message: maskCardNumbers(draft.message) };
  const isEmpty = draft.message.trim() === '';
  const reason = submission.error?.reason;
  const failureName = reason === 'offline' || reason === 'rate-limited' ? reason : 'other';

  function saveDraft(value: z.infer<typeof draftSchema> | undefined): void {
    storeDraft(value).then(
      () => setIsDraftUnsaved(false),
      () => setIsDraftUnsaved(true),
    );
  }

  return {
    message: draft.message,
    messageError: hasTriedToSend && isEmpty ? t('contact.emptyError') : undefined,
    failureMessage: reason ? t(`contact.failure.${failureName}`) : null,
    isSending: submission.isPending,
    isSent: submission.isSuccess,
    setMessage: (message) => {
      setDraft({ ...draft, message });
      saveDraft({ ...draft, message: maskCardNumbers(message) });
    },
    sendMessage: () => {
      setHasTriedToSend(true);
      if (isEmpty) return;
      // `submission.error` shows a failure.
      submission.mutateAsync(maskedDraft).then(
        () => saveDraft(undefined),
        () => {},
      );
    },
  };
}
