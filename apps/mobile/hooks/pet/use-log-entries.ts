import type { EntryDraft } from '@tallypaw/domain/documents/entry';
import { selectAnsweredEntry } from '@tallypaw/domain/pet/reply-wording';
import { isStreakMilestone } from '@tallypaw/domain/pet/streak';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccountSession } from '@/hooks/account/use-account';
import { useToast } from '@/hooks/ui/use-toast';
import { useServices } from '@/hooks/use-services';
import { logEntries, saveReply, type LogResult } from '@/stores/entry-actions';
import { composeReply } from '@/stores/reply-actions';

import { getReplyQueryKey, type PetReply } from './use-pet-reply';

interface LogActions {
  /** Saves `drafts` and starts one reply to all of them. Rejects when storage fails. */
  logEntries: (drafts: readonly EntryDraft[]) => Promise<LogResult[]>;
  /** Starts one reply to saved entries. An import passes its row count as `entryCount`. */
  startReply: (results: readonly LogResult[], entryCount?: number) => void;
}

/** Read the reply with `usePetReply`. It is finished and stored even if the screen closes. */
export function useLogEntries(): LogActions {
  const { t } = useTranslation('pet');
  const session = useAccountSession();
  const services = useServices();
  const queryClient = useQueryClient();
  const { showToast } = useToast();

  function startReply(results: readonly LogResult[], entryCount = results.length): void {
    const answered = selectAnsweredEntry(results);
    const { tone, streakDays } = answered.facts;
    const xpGained = results.reduce((sum, result) => sum + result.xpGained, 0);
    const isMilestone = results.some(({ isNewDay }) => isNewDay) && isStreakMilestone(streakDays);
    const milestoneDays = isMilestone ? streakDays : null;

    function showText(text: string | null): void {
      for (const { entry, facts } of results) {
        const reply: PetReply = { text, tone, xpGained, milestoneDays, facts };
        queryClient.setQueryData(getReplyQueryKey(entry.id), reply);
      }
    }

    const { immediateText, finalText } = composeReply(session, services, answered, entryCount);
    showText(immediateText);
    finalText
      .then((text) => {
        showText(text);
        // An import's reply is about the whole file, so no single entry keeps it.
        if (answered.entry.mode === 'import') return;
        const entries = results.map(({ entry }) => entry);
        return saveReply(session, answered.entry, { text, tone }, entries);
      })
      .catch(() => showToast({ message: t('replyNotSaved') }));
  }

  return {
    logEntries: async (drafts) => {
      const results = await logEntries(session, drafts);
      startReply(results);
      return results;
    },
    startReply,
  };
}
