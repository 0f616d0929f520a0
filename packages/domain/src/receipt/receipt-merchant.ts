import { getRowText, type TextRow } from '../recognition/text-row';

const HEADER_ROW_COUNT = 10;
const MIN_CONFIDENCE = 0.82;
const COMPANY_SUFFIX = /\b(sdn|bhd|s\/b|gmbh|ltd|llc|inc|plc)\b/i;
const GREETING =
  /^\W*(welcome to|thank you for (shopping|dining|visiting) (at|with)|willkommen bei)\s*/i;
const NOT_A_NAME =
  /\b(receipt|invoice|welcome|thank|order|table|guests?|server|cashier|check|copy|date|tel|phone|fax|survey|chance|win|www|com|dine|beleg|rechnung|gst|vat)\b|^\(|^no\W*\d|^\d+[a-z]?[&,/-]|[:@]|\d[.,]\d\d|\d{3}.?\d{4}/i;
const ADDRESS =
  /\d+\S*\s.*\b(st|street|ave|avenue|rd|road|blvd|dr|drive|hwy|way|lane|ln|pike|pkwy|parkway|rue)\b|\b(jalan|jln|lot|suite|unit)\b|(str|strasse|weg)\b\.?\s?\d|(?<![#\d])\b\d{5}\b(?![-)])/i;

function isName(text: string): boolean {
  const ownName = text.split(COMPANY_SUFFIX)[0] ?? '';
  return /\p{L}{3}/u.test(ownName) && !NOT_A_NAME.test(text);
}

function toTitleCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text.replace(/(?<=[\p{L}'’])\p{L}/gu, (letter) => letter.toLowerCase());
}

/** Removes the greeting, the branch or registration number and decoration around a name. */
function extractName(text: string): string {
  return text
    .replace(GREETING, '')
    .replace(/^#\d+|\s*\(\w*\d.*$|\s*#?\d[\d\s-]{2,}$/g, '')
    .replace(/^[^\p{L}\d(]+|[^\p{L}\d).]+$/gu, '');
}

function findHeaderName(rows: TextRow[]): string | undefined {
  const addressIndex = rows.findIndex((row) => ADDRESS.test(getRowText(row)));
  const candidates = rows.flatMap((row, index) => {
    const name = extractName(getRowText(row));
    const isCompany = COMPANY_SUFFIX.test(name);
    const isAboveAddress = addressIndex === -1 || index < addressIndex;
    if (!isName(name) || !(isAboveAddress || isCompany)) return [];
    // A logo is the largest text but is misread most, so size counts less than confidence.
    const { height = 0, confidence = 0 } = row[0] ?? {};
    const weight = isCompany ? 2 : 1;
    return { name, score: (Math.sqrt(height) * confidence ** 4 * weight) / (index + 4) };
  });
  return candidates.sort((first, second) => second.score - first.score)[0]?.name;
}

/** Returns the shop's name: a large line above the address, or else a company name anywhere. */
export function findMerchant(textRows: TextRow[]): string | null {
  const rows = textRows
    .map((row) => row.filter((cell) => cell.confidence >= MIN_CONFIDENCE))
    .filter((row) => row.length > 0);
  const name =
    findHeaderName(rows.slice(0, HEADER_ROW_COUNT)) ??
    rows
      .map((row) => extractName(getRowText(row).split(',')[0] ?? ''))
      .find((text) => COMPANY_SUFFIX.test(text) && isName(text));
  return name ? toTitleCase(name) : null;
}
