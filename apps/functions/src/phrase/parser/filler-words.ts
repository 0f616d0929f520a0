import type { Token } from './token';
import { createWordSet } from './word-patterns';

/** Words that describe neither a product nor a merchant. */
const FILLER_WORDS = createWordSet(`
  a about actually add added again ago all already altogether an another approx approximately
  around at ate back be been bill blew both bought buy by came card cash charge charged come comes
  cost costed costs credit debit did dropped each earlier enter entry expense expenses for forgot
  from gave get going got grabbed had has have hey hi i i'd i've ive in is it it's its just later
  like log logged me my myself of off ok okay on only ordered our out over paid pay payed per
  picked please purchase purchased put quick record roughly set so some spend spent that that's
  the them they this to took total totaled totalled track uh um up us using was we we've went were
  which with worth can could you ugh lol haha oops oh well finally now think want may might guess maybe probably @ x × * %`);

export function isFillerToken(token: Token): boolean {
  return token.kind !== 'word' || FILLER_WORDS.has(token.text);
}

/** Returns whether `tokens` say what was bought or where. */
export function hasDescription(tokens: readonly Token[]): boolean {
  return !tokens.every(isFillerToken);
}
