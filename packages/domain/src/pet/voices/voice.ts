/** The tone's causes, with `routine` divided into one expense, a refund and several entries. */
export const REPLY_TOPICS = [
  'overLimit',
  'unusuallyLarge',
  'streak',
  'underBudget',
  'logged',
  'refund',
  'several',
] as const;
export type ReplyTopic = (typeof REPLY_TOPICS)[number];

/** Everything that one personality says. `{name}` is a placeholder for a value of the reply. */
export interface Voice {
  /** Describes the manner of speaking to the AI service. */
  styleGuide: string;
  /** Shown in the personality picker. */
  sample: string;
  replies: Record<ReplyTopic, readonly string[]>;
  firstLogRequest: string;
  noSpendDay: string;
  lapsedStreak: string;
  greetings: readonly string[];
  /** One per scheduled day. They appear on the lock screen, so they contain no figures. */
  reminders: readonly string[];
}
