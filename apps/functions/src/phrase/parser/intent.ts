import { hasDescription } from './filler-words';
import type { Segment } from './split-purchases';
import { joinTokens } from './token';
import { createAlternation } from './word-patterns';

const QUESTION = createAlternation(
  "how (?:much|many|are|is|am|do|did)\\b|what(?:'s|s| is| did| do| was| are| have| if)\\b",
  '(?:should|shall|can|could|do|did|am|have) i\\b|is \\S+ (?:too|a lot|enough)\\b|(?:show|tell) me\\b',
);
const DENIAL = createAlternation(
  "(?:didn'?t|did not|haven'?t|have not|won'?t|never|almost|nearly) (?:spen[dt]|buy|bought|pay|paid|get)\\b",
  '(?:was|were|for) free\\b|no spending\\b|spent nothing\\b',
);
const PLAN = createAlternation(
  '(?:want|wanna|planning|plan|going|gonna|need|thinking|hoping|trying|about|have) ' +
    '(?:to |of |about |on )?(?:spend|buy|save|pay|spending|buying|getting)\\b',
  "(?:remind me|i'll|i will|might|saving (?:up|for)|my budget|budget (?:to|for)|is due)\\b",
);
const SPENDING_VERB = /\b(bought|paid|spent|spend|purchased|ordered|cost|charged|gave|lent|sent)\b/;
const CONVERSATION_WORD = /\b(i|i'm|im|you|you're|we|we're|it's|my|see|meet|call)\b/;
const REFUND =
  /\b(refund(ed)?|reimbursed|money back|returned(?! (from|home|to))|got \S+( \S+)? back)\b/;

/** Returns whether `segment` is a question, a denial or a plan, whose numbers were not spent. */
export function isHypothetical({ tokens }: Segment): boolean {
  const text = joinTokens(tokens);
  return [QUESTION, DENIAL, PLAN].some((pattern) => pattern.test(text));
}

export function hasSpendingVerb({ tokens }: Segment): boolean {
  return SPENDING_VERB.test(joinTokens(tokens));
}

/** Returns whether `segment` is conversation that contains a number: "see you at 5". */
export function isConversation(segment: Segment): boolean {
  const isPriced = segment.amount?.isMoney === true || hasSpendingVerb(segment);
  return (
    !isPriced &&
    hasDescription(segment.tokens) &&
    CONVERSATION_WORD.test(joinTokens(segment.tokens))
  );
}

export function isRefund({ tokens }: Segment): boolean {
  return REFUND.test(joinTokens(tokens));
}
