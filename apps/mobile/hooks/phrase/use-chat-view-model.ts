import type { Category } from '@tallypaw/domain/documents/category';
import { isPrivateByDefault } from '@tallypaw/domain/household/sharing';
import {
  createRateInput,
  resolveRateInput,
  type CurrencyRate,
  type RateInput,
} from '@tallypaw/domain/logging/rate-input';
import {
  applyMessage,
  applyRate,
  getMissingField,
  type ChatDraft,
  type MissingField,
} from '@tallypaw/domain/phrase/chat-drafts';
import { extractEntriesContract, type Purchase } from '@tallypaw/domain/phrase/phrase-contracts';
import { maskCardNumbers } from '@tallypaw/domain/text/mask-card-numbers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline, useProfile } from '@/hooks/account/use-account';
import { useCategorySuggester } from '@/hooks/suggestion/use-category-suggester';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useCallable } from '@/hooks/use-callable';

import { useConversation, type ChatMessage } from './use-conversation';
import { usePhraseContext } from './use-phrase-context';

export type ChatProblem = 'offline' | 'rateLimited' | 'sendFailed' | 'saveFailed';

export interface ChatViewModel {
  messages: readonly ChatMessage[];
  /** The message that is being read by the function. */
  pendingText: string | null;
  question: { field: MissingField; draft: ChatDraft } | null;
  problem: ChatProblem | null;
  hasUnsavedInput: boolean;
  text: string;
  canSend: boolean;
  rate: RateInput;
  isPrivate: boolean;
  setText: (text: string) => void;
  setRate: (rate: RateInput) => void;
  setIsPrivate: (isPrivate: boolean) => void;
  sendMessage: () => void;
  answerCategory: (category: Category) => void;
  answerRate: (rate: CurrencyRate) => void;
  skipQuestion: () => void;
  retrySave: () => void;
}

export function useChatViewModel(): ChatViewModel {
  const { t } = useTranslation('phrase');
  const profile = useProfile();
  const isOnline = useIsOnline();
  const { decimalMark } = useMoneyFormat();
  const suggestCategory = useCategorySuggester();
  const extraction = useCallable(extractEntriesContract);
  const [text, setText] = useState('');
  const [rate, setRate] = useState(createRateInput(profile.defaultCurrency, profile, decimalMark));
  const [isPrivate, setIsPrivate] = useState(isPrivateByDefault(profile));
  const { messages, drafts, saveStatus, advanceConversation } = useConversation(isPrivate);
  const context = usePhraseContext(rate.currency);

  const [askedDraft, ...waitingDrafts] = drafts;
  const isIdle = saveStatus === 'idle' && !extraction.isPending;
  const missingField = askedDraft && isIdle ? getMissingField(askedDraft) : null;
  const canSend = isIdle && isOnline && text.trim() !== '';

  function toChatDraft({ categoryKey, ...purchase }: Purchase): ChatDraft {
    const { currency, note } = purchase;
    const rateInput =
      currency === rate.currency ? rate : createRateInput(currency, profile, decimalMark);
    return {
      ...purchase,
      categoryId: suggestCategory(note, categoryKey),
      rate: resolveRateInput(rateInput, decimalMark),
    };
  }

  function receivePurchases(sentText: string, purchases: Purchase[]): void {
    const message = { drafts: purchases.map(toChatDraft), categoryId: suggestCategory(sentText) };
    const nextDrafts = applyMessage(drafts, message, context.today);
    const newMessages: ChatMessage[] = [{ kind: 'user', text: sentText }];
    if (!nextDrafts && !askedDraft)
      newMessages.push({ kind: 'pet', text: t('chat.notUnderstood') });
    void advanceConversation(nextDrafts ?? drafts, newMessages);
  }

  function sendMessage(): void {
    if (!canSend) return;
    const sentText = maskCardNumbers(text.trim());
    setText('');
    extraction.mutate(
      { ...context, text: sentText },
      {
        onSuccess: ({ purchases }) => receivePurchases(sentText, purchases),
        onError: () => setText((typedSince) => `${sentText} ${typedSince}`.trim()),
      },
    );
  }

  function answerCategory({ id, name }: Category): void {
    if (!askedDraft) return;
    const answeredDraft = { ...askedDraft, categoryId: id };
    void advanceConversation([answeredDraft, ...waitingDrafts], [{ kind: 'user', text: name }]);
  }

  function getProblem(): ChatProblem | null {
    if (saveStatus === 'failed') return 'saveFailed';
    if (!isOnline) return 'offline';
    if (!extraction.error) return null;
    return extraction.error.reason === 'rate-limited' ? 'rateLimited' : 'sendFailed';
  }

  return {
    messages,
    pendingText: extraction.isPending ? extraction.variables.text : null,
    question: askedDraft && missingField ? { field: missingField, draft: askedDraft } : null,
    problem: getProblem(),
    hasUnsavedInput: text.trim() !== '' || drafts.length > 0 || extraction.isPending,
    text,
    canSend,
    rate,
    isPrivate,
    setText,
    setRate,
    setIsPrivate,
    sendMessage,
    answerCategory,
    answerRate: (typedRate) => void advanceConversation(applyRate(drafts, typedRate), []),
    skipQuestion: () =>
      void advanceConversation(waitingDrafts, [{ kind: 'pet', text: t('chat.skipped') }]),
    retrySave: () => void advanceConversation(drafts, []),
  };
}
