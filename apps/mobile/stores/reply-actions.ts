import type { ContractRequest } from '@tallypaw/domain/callable/contract';
import { generatePetReplyContract, REPLY_TIMEOUT_MS } from '@tallypaw/domain/pet/pet-contracts';
import {
  draftReply,
  getReplySubject,
  templateHistorySchema,
} from '@tallypaw/domain/pet/reply-wording';

import type { AppServices } from '@/lib/services/app-services';
import type { FunctionClient } from '@/lib/services/functions';

import type { AccountSession } from './account-session';
import type { LogResult } from './entry-actions';

const TEMPLATE_HISTORY_KEY = 'replyTemplateHistory';

/**
 * Resolves to the AI service's line, or to the draft when the call fails, has no line, or takes
 * longer than `REPLY_TIMEOUT_MS`.
 */
export function fetchReplyText(
  functions: FunctionClient,
  request: ContractRequest<typeof generatePetReplyContract>,
): Promise<string> {
  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(request.draft), REPLY_TIMEOUT_MS);
    void functions
      .call(generatePetReplyContract, request)
      .then(
        ({ text }) => resolve(text ?? request.draft),
        () => resolve(request.draft),
      )
      .finally(() => clearTimeout(timeout));
  });
}

/** Returns the pet's line. `immediateText` is null while the AI service may still answer. */
export function composeReply(
  session: AccountSession,
  { functions, locale }: Pick<AppServices, 'functions' | 'locale'>,
  answered: LogResult,
  entryCount: number,
): { immediateText: string | null; finalText: Promise<string> } {
  const { profile, categories, activePet, isOnline } = session.getState();
  const { personality } = activePet;
  const subject = getReplySubject(answered, {
    entryCount,
    categories,
    defaultCurrency: profile.defaultCurrency,
    locale: locale.languageTag,
  });
  const { text: draft, history } = draftReply(
    personality,
    subject,
    session.deviceValues.get(TEMPLATE_HISTORY_KEY, templateHistorySchema) ?? {},
  );
  // A failed write only lets one template repeat, which is not worth an error message.
  session.deviceValues.set(TEMPLATE_HISTORY_KEY, history).catch(() => undefined);

  if (!isOnline || !profile.isAiEnabled) {
    return { immediateText: draft, finalText: Promise.resolve(draft) };
  }
  const note = subject.topic === 'several' ? '' : answered.entry.note;
  const finalText = fetchReplyText(functions, { personality, subject, draft, note });
  return { immediateText: null, finalText };
}
