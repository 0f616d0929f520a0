const NUMERAL_PATTERN = /\p{N}+(?:[.,'’\u00a0\u202f]\p{N}+)*(?:[kmb]\b)?/giu;
const ZERO_FRACTION_PATTERN = /[.,]00?$/;

/** "One" is absent because it is mostly a pronoun: "a big one". */
const VALUE_BY_NUMBER_WORD = new Map(
  Object.entries({
    zero: '0',
    two: '2',
    three: '3',
    four: '4',
    five: '5',
    six: '6',
    seven: '7',
    eight: '8',
    nine: '9',
    ten: '10',
    eleven: '11',
    twelve: '12',
    thirteen: '13',
    fourteen: '14',
    fifteen: '15',
    sixteen: '16',
    seventeen: '17',
    eighteen: '18',
    nineteen: '19',
    twenty: '20',
    thirty: '30',
    forty: '40',
    fifty: '50',
    sixty: '60',
    seventy: '70',
    eighty: '80',
    ninety: '90',
    hundred: '100',
    thousand: '1000',
    million: '1000000',
    half: '0.5',
    twice: '2',
    double: '2',
    triple: '3',
    dozen: '12',
  }),
);

/** Returns whether every number in `wording`, in digits or in words, occurs in `suppliedText`. */
export function hasOnlySuppliedNumbers(wording: string, suppliedText: string): boolean {
  const suppliedNumbers = new Set(extractNumbers(suppliedText));
  return extractNumbers(wording).every((number) => suppliedNumbers.has(number));
}

function extractNumbers(text: string): string[] {
  const numerals = text.match(NUMERAL_PATTERN) ?? [];
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  return [
    ...numerals.map((numeral) => numeral.replace(ZERO_FRACTION_PATTERN, '')),
    ...words.flatMap((word) => VALUE_BY_NUMBER_WORD.get(word) ?? []),
  ];
}
