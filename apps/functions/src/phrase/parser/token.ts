import type { IsoDate } from '@tallypaw/domain/calendar/dates';
import type { CurrencyCode } from '@tallypaw/domain/money/currency';
import type Big from 'big.js';

interface BaseToken {
  /** The lower-case text. */
  text: string;
  /** The token's offsets in the phrase. */
  start: number;
  end: number;
}

export interface NumberToken extends BaseToken {
  kind: 'number';
  value: Big;
  /** The currency named beside the number. */
  currency: CurrencyCode | null;
  /** Whether its form marks it as money: a currency, a fraction or a multiplier such as "k". */
  isMoney: boolean;
  isSpelled: boolean;
  /** Whether its last digit pair was read as cents although no word says so: "twelve fifty". */
  hasImpliedCents: boolean;
}

export interface DateToken extends BaseToken {
  kind: 'date';
  date: IsoDate;
}

/** An `ignored` token, such as a time of day, is neither an amount nor a part of the note. */
interface TextToken extends BaseToken {
  kind: 'word' | 'numeral' | 'separator' | 'ignored';
}

export type Token = TextToken | NumberToken | DateToken;

export function isNumberToken(token: Token | undefined): token is NumberToken {
  return token?.kind === 'number';
}

/** Joins the texts of `tokens`, so that a rule can test its context with a regular expression. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join(' ');
}
