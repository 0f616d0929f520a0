import type { Entry } from '@tallypaw/domain/documents/entry';
import {
  getMissingField,
  toEntryDrafts,
  type ChatDraft,
} from '@tallypaw/domain/phrase/chat-drafts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogEntries } from '@/hooks/pet/use-log-entries';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { useServices } from '@/hooks/use-services';

export type ChatMessage =
  { kind: 'user' | 'pet'; text: string } | { kind: 'saved'; entries: Entry[] };

interface Conversation {
  messages: readonly ChatMessage[];
  /** The unsaved purchases. The pet's open question is about the first. */
  drafts: readonly ChatDraft[];
  saveStatus: 'idle' | 'saving' | 'failed';
  /** Appends `newMessages`, saves each of `nextDrafts` that is complete, and asks about the rest. */
  advanceConversation: (
    nextDrafts: readonly ChatDraft[],
    newMessages: ChatMessage[],
  ) => Promise<void>;
}

export function useConversation(isPrivate: boolean): Conversation {
  const { t } = useTranslation('phrase');
  const { haptics } = useServices();
  const { formatMoney } = useMoneyFormat();
  const { logEntries } = useLogEntries();
  const [messages, setMessages] = useState<readonly ChatMessage[]>([]);
  const [drafts, setDrafts] = useState<readonly ChatDraft[]>([]);
  const [saveStatus, setSaveStatus] = useState<Conversation['saveStatus']>('idle');

  function appendMessages(...newMessages: ChatMessage[]): void {
    setMessages((current) => [...current, ...newMessages]);
  }

  function formatQuestion({ amountMinor, categoryId, currency, note }: ChatDraft): string {
    if (amountMinor === null)
      return note ? t('chat.ask.amountFor', { note }) : t('chat.ask.amount');
    if (categoryId !== null) return t('chat.ask.rate', { currency });
    return note
      ? t('chat.ask.categoryFor', { note })
      : t('chat.ask.category', { amount: formatMoney(amountMinor, currency) });
  }

  /** Resolves to whether the complete ones of `nextDrafts` are stored. */
  async function saveCompleteDrafts(nextDrafts: readonly ChatDraft[]): Promise<boolean> {
    const entryDrafts = toEntryDrafts(nextDrafts, isPrivate);
    if (entryDrafts.length === 0) return true;
    const results = await logEntries(entryDrafts).catch(() => null);
    haptics.play(results ? 'success' : 'error');
    if (results) appendMessages({ kind: 'saved', entries: results.map(({ entry }) => entry) });
    return results !== null;
  }

  async function advanceConversation(
    nextDrafts: readonly ChatDraft[],
    newMessages: ChatMessage[],
  ): Promise<void> {
    appendMessages(...newMessages);
    setDrafts(nextDrafts);
    setSaveStatus('saving');
    const isSaved = await saveCompleteDrafts(nextDrafts);
    setSaveStatus(isSaved ? 'idle' : 'failed');
    if (!isSaved) return;

    const incomplete = nextDrafts.filter((draft) => getMissingField(draft) !== null);
    setDrafts(incomplete);
    if (incomplete[0]) appendMessages({ kind: 'pet', text: formatQuestion(incomplete[0]) });
  }

  return { messages, drafts, saveStatus, advanceConversation };
}
