import { distance } from 'fastest-levenshtein';

import { foldText } from '../text/fold-text';

export type RowKind =
  | 'item'
  | 'subtotal'
  | 'total'
  | 'amountDue'
  | 'tax'
  | 'fee'
  | 'tip'
  | 'discount'
  | 'rounding'
  | 'payment'
  | 'change'
  | 'taxTable'
  | 'information';

/**
 * Terms without spaces or accents, since recognition drops both. The first matching kind wins.
 * A term that also names products, as in "Italian sub", has a caret and counts only at the start.
 */
const TERMS_BY_KIND: [RowKind, string][] = [
  [
    'information',
    `suggested suggestion gratuityguide tipguide yousaved youhavesaved totalsaving totalsavings
     totalsaved points punkte qty quantity totalitem totalitems itemcount anzahl cardbalance
     remainingbalance newbalance perperson perguest cashback taxable includedintotal`,
  ],
  ['taxTable', 'gstsummary taxsummary vatsummary vatanalysis vatrate taxcode netto mehrwertst'],
  ['change', 'change ^chg zuruck ruckgeld wechselgeld rendu monnaie ^cambio ^resto ^baki'],
  [
    'subtotal',
    `subtotal subtot subttl subtl sbtl ^subw ^items ^merchandise zwischensumme soustotal subtotaal subtotale totalht
     excl excluding excluded exclusive beforetax beforegst`,
  ],
  [
    'amountDue',
    `due grandtotal totalpayable amountpayable amtpayable topay zuzahlen apayer apagar tebetalen
     totalttc totalincl totalinc totalincluding totalinclusive inclusive incl roundedtotal
     totalrounded afterrounding afteradj netttotal`,
  ],
  ['rounding', 'rounding roundoff ^round rnd rundung arrondi redondeo ^adj adjustment'],
  ['tip', 'tip gratuity grat trinkgeld pourboire propina'],
  [
    'discount',
    `discount discounts ^disc dsc coupon voucher promo promotion saving savings void ^comp rabatt
     nachlass remise descuento sconto korting diskaun 値引`,
  ],
  ['tax', 'tax taxes tx vat gst hst pst qst sst mwst ust tva iva btw moms cukai 消費税'],
  ['fee', 'servicecharge service svc srv surcharge fee fees delivery'],
  [
    'payment',
    `cash tender tendered tend paid payment ^pay visa mastercard ^mc amex americanexpress discover
     maestro debit credit ^card giftcard contactless received ^bar bargeld gegeben girocard eckarte
     kartenzahlung especes ^cb ^carte efectivo tarjeta contanti tunai お預`,
  ],
  [
    'total',
    `total totals ^tot ttl ^tl amount amt balance summe gesamt gesamtbetrag betrag montant totale
     totaal importe jumlah 合計 合计`,
  ],
];

const KIND_TERMS = TERMS_BY_KIND.map(([kind, terms]) => ({ kind, terms: terms.split(/\s+/) }));

/** Long enough to be recognisable with one wrong, missing or extra letter. */
const FUZZY_TERMS =
  'subtotal total amount balance discount rounding gratuity summary zuruck change charge'.split(
    ' ',
  );
const MAX_TERM_WORD_COUNT = 3;
/** The position of a dropped space in "SALESTAX", "AMOUNTDUE" or "TAXA". */
const MISSING_SPACE =
  /(?<=[a-z])(?=total|tax)|(?<=total|amount|amt|balance)(?=due|am|paid|inc|exc|gst|rm|sa[lv]|qty)|(?<=tax)(?=[a-d]\b)/g;

/** Returns the words of `label` and the concatenations of adjacent words, misreadings corrected. */
function listPhrases(label: string): Set<string> {
  const words = foldText(label)
    .replace(/(?<=[a-z])0|0(?=[a-z]{2})/g, 'o')
    .replace(/(?<=[a-z]{3})[1!](?!\d)/g, 'l')
    .replace(MISSING_SPACE, ' ')
    .split(/[^a-z\u3040-\u9fff]+/)
    .filter((word) => word !== '')
    .map(correctSpelling);
  const phrases = new Set<string>();
  for (let start = 0; start < words.length; start++) {
    for (let wordCount = 1; wordCount <= MAX_TERM_WORD_COUNT; wordCount++) {
      const phrase = correctSpelling(words.slice(start, start + wordCount).join(''));
      phrases.add(phrase);
      if (start === 0) phrases.add(`^${phrase}`);
    }
  }
  return phrases;
}

function correctSpelling(word: string): string {
  if (FUZZY_TERMS.includes(word)) return word;
  return FUZZY_TERMS.find((term) => distance(term, word) <= 1) ?? word;
}

/** Classifies a row by its wording alone; the arithmetic later overrules "Colgate Total". */
export function classifyLabel(label: string): RowKind {
  const phrases = listPhrases(label);
  const kinds = KIND_TERMS.filter(({ terms }) => terms.some((term) => phrases.has(term))).map(
    ({ kind }) => kind,
  );
  const [kind = 'item'] = kinds;
  const namesTotal = kinds.includes('total');
  if (kind === 'change' && kinds.includes('fee')) return 'fee';
  // "Total after discount" and "Total with tax" state a total, not an adjustment.
  if (namesTotal && ['with', 'after'].some((word) => phrases.has(word))) return 'amountDue';
  // "VAT incl." states the tax, whereas "Total incl. VAT" states the total.
  if ((kind === 'amountDue' || kind === 'subtotal') && kinds.includes('tax') && !namesTotal) {
    return /^\W*su?b/i.test(label) ? 'subtotal' : 'tax';
  }
  return kind;
}

export function isTotalKind(kind: RowKind): boolean {
  return kind === 'subtotal' || kind === 'total' || kind === 'amountDue';
}
