const MONTH = String.raw`(?:jan|feb|f[eé]v|m[aä]r|apr|avr|ma[yi]|jun|jul|jui|aug|ao[uû]|sep|o[ck]t|nov|d[eé][cz])[a-zéû]{0,6}`;
/** Recognition often drops the space before a time, as in "5/26/201612:53". */
const YEAR = String.raw`(20\d\d|19[89]\d|\d\d(?=\d\d?:\d\d|(?![\d:]|[.,]\d\d\b)))`;
const DAY = String.raw`([0-3]?\d)(?:st|nd|rd|th)?`;

/** Each pattern captures the three fields of a date in their printed order. */
const DATE_PATTERNS = [
  String.raw`(?<!\d)(20\d\d)\s?[-/.年]\s?([01]?\d)\s?[-/.月]\s?([0-3]?\d)`,
  ...['/', '-', '\\.'].map(
    (mark) =>
      String.raw`(?<!\d${mark}?)([0-3]?\d)\s?${mark}\s?([0-3]?\d)\s?${mark}\s?${YEAR}(?!${mark}\d)`,
  ),
  String.raw`(?<=[a-z]\d{0,6})([0-3]\d)[/.-]([0-3]\d)[/.-](20\d\d)`,
  String.raw`(?<![\d:])${DAY}[\s./-]{0,2}(${MONTH})[\s.,'’/-]{0,3}${YEAR}`,
  String.raw`(${MONTH})[\s./-]{0,2}${DAY}(?:\s\d\d?:[\d:]+(?=\s20\d\d))?(?:[\s.,'’/-]{1,3}|(?=20\d\d))${YEAR}`,
].map((pattern) => new RegExp(pattern, 'gi'));

/** Returns each full date in a line of recognised text, with its fields separated by spaces. */
export function findDateTexts(text: string): string[] {
  const correctedText = text
    .replace(/(\d:\d\d)(?=\d\d?[/.-]\d)/g, '$1 ')
    .replace(/(?<=ju)[1i](?![a-z])/gi, 'l')
    .replace(/0(?=[ck]t)|(?<=n)0(?=v)/gi, 'o')
    .replace(/o(?=\d[/.-]\d)|(?<=\d[/.-]\d?)o(?=[\d/.-])/gi, '0');
  const matches = DATE_PATTERNS.flatMap((pattern) => [...correctedText.matchAll(pattern)]);
  const dateTexts: string[] = [];
  let previousEnd = 0;
  for (const match of matches.sort((first, second) => first.index - second.index)) {
    if (match.index < previousEnd) continue;
    dateTexts.push(match.slice(1).join(' '));
    previousEnd = match.index + match[0].length;
  }
  return dateTexts;
}
