import Big from 'big.js';

/** A value read from the words before `endIndex`. */
export interface Reading {
  value: Big;
  endIndex: number;
}

const UNITS = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const MULTIPLIERS = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['grand', 1000],
  ['k', 1000],
  ['lakh', 100_000],
  ['million', 1_000_000],
]);

/** Reads 0 to 99: "twelve", "forty two". */
export function readBelowHundred(words: readonly string[], index: number): Reading | null {
  const tensIndex = TENS.indexOf(words[index] ?? '');
  if (tensIndex === -1) {
    const unit = UNITS.indexOf(words[index] ?? '');
    return unit === -1 ? null : { value: new Big(unit), endIndex: index + 1 };
  }
  const tens = new Big((tensIndex + 2) * 10);
  const unit = UNITS.indexOf(words[index + 1] ?? '');
  return unit >= 1 && unit <= 9
    ? { value: tens.plus(unit), endIndex: index + 2 }
    : { value: tens, endIndex: index + 1 };
}

/** Reads the two-digit group that follows a number in a spoken price: "fifty", "oh five". */
export function readDigitPair(words: readonly string[], index: number): Reading | null {
  const hasLeadingZero = ['oh', 'o', 'zero'].includes(words[index] ?? '');
  const reading = readBelowHundred(words, hasLeadingZero ? index + 1 : index);
  return reading && reading.value.lt(10) === hasLeadingZero ? reading : null;
}

/** Extends `whole` by "and a half" or "point five". */
export function readFraction(words: readonly string[], whole: Reading): Reading {
  const index = whole.endIndex;
  if (words.slice(index, index + 3).join(' ') === 'and a half') {
    return { value: whole.value.plus(0.5), endIndex: index + 3 };
  }
  if (words[index] !== 'point') return whole;
  let digits = '';
  let endIndex = index + 1;
  let group = readBelowHundred(words, endIndex);
  while (group) {
    digits += group.value.toFixed();
    endIndex = group.endIndex;
    group = readBelowHundred(words, endIndex);
  }
  return digits ? { value: whole.value.plus(`0.${digits}`), endIndex } : whole;
}

/** Extends `leading` by multipliers and what follows them: "(two) thousand and fifty", "(1.2) k". */
export function readMultiples(words: readonly string[], leading: Reading): Reading {
  let total = new Big(0);
  let { value: group, endIndex } = leading;
  for (;;) {
    const multiplier = MULTIPLIERS.get(words[endIndex] ?? '');
    if (multiplier === undefined) return { value: total.plus(group), endIndex };
    group = group.times(multiplier);
    if (multiplier > 100) [total, group] = [total.plus(group), new Big(0)];
    endIndex += 1;
    const remainder = readBelowHundred(words, words[endIndex] === 'and' ? endIndex + 1 : endIndex);
    if (remainder && !/^(cents?|pence)$/.test(words[remainder.endIndex] ?? '')) {
      group = group.plus(remainder.value);
      endIndex = remainder.endIndex;
    }
  }
}

function readImplicitCount(words: readonly string[], index: number): Reading | null {
  const prefix = /^(?:(?:a )?couple(?: of)?|half an?|an?)(?= )/.exec(
    words.slice(index, index + 4).join(' '),
  )?.[0];
  if (prefix === undefined) return null;
  const endIndex = index + prefix.split(' ').length;
  if (prefix.includes('couple')) return { value: new Big(2), endIndex };
  return { value: new Big(prefix.startsWith('half') ? 0.5 : 1), endIndex };
}

/** Reads a number in words. "A" counts as one only before a multiplier or a currency's name. */
export function readSpelledNumber(
  words: readonly string[],
  index: number,
  isCurrencyName: (word: string) => boolean,
): Reading | null {
  const belowHundred = readBelowHundred(words, index);
  if (belowHundred) return readMultiples(words, readFraction(words, belowHundred));
  if (words[index] === 'hundred' || words[index] === 'thousand') {
    return readMultiples(words, { value: new Big(1), endIndex: index });
  }
  const count = readImplicitCount(words, index);
  if (!count) return null;
  const nextWord = words[count.endIndex] ?? '';
  const isMultiplier = MULTIPLIERS.has(nextWord) && nextWord !== 'k';
  return isMultiplier || isCurrencyName(nextWord) ? readMultiples(words, count) : null;
}
