import { foldText } from '../text/fold-text';

export type Direction = 'debit' | 'credit';

const DEBIT_MARKER =
  /^(-|d|dr|db|dbit|deb|debit|debet|debito|debe|s|soll|af|o|out|outflow|expense|withdrawal|purchase|sale|charge|fee|cargo|gasto|despesa|saida|depense|ausgabe|belastung|addebito|uscita|obciazenie|支出|借|借 dr|出金|支払|출금|расход|списание)s?$/;
const CREDIT_MARKER =
  /^(\+|c|cr|k|crdt|cred|credit|kredit|credito|haber|h|haben|bij|i|in|inflow|income|deposit|refund|return|reversal|abono|ingreso|receita|entrada|revenu|einnahme|gutschrift|accredito|entrata|uznanie|收入|贷|贷 cr|収入|入金|입금|доход|пополнение)s?$/;

/** Precedes the marker in a transaction type such as "ACH_CREDIT" or "Money out". */
const TYPE_QUALIFIER = /^(ach|bank|cash|direct|funds|misc|money|paid|pos|transfer|wire)[ _-]/i;

/** Wording that implies money coming in, wherever it appears in a row. */
const CREDIT_WORDING =
  /thank you|payment received|pagamento recebido|paiement recu|\b(refund|return|reversal|cashback|salary|payroll|deposit|top-?up|income|interest (paid|earned)|gutschrift|gehalt|lohn|salaire|remboursement|nomina|salario|estorno|stipendio|salaris)\b|給与|返金|退款|退货|还款/;
const DEBIT_WORDING =
  /\b(purchase|sale|pos|atm|withdrawal|debit|fee|card.payment|lastschrift|kartenzahlung|achat|prelevement|compra|betaalautomaat)\b|消费/;

/** Reads a whole-cell debit or credit marker such as "DR", "Haben" or "Refund". */
export function parseDirectionMarker(text: string): Direction | null {
  const marker = foldText(text).replace(/\.$/, '');
  if (DEBIT_MARKER.test(marker)) return 'debit';
  return CREDIT_MARKER.test(marker) ? 'credit' : null;
}

/** Returns a reader for an indicator column. Beside "Purchase" rows, "Payment" means paying off the card. */
export function createIndicatorReader(columnTexts: string[]): (text: string) => Direction | null {
  const isCardStatement = columnTexts.some((text) => /^(purchase|sale|charge)s?$/i.test(text));
  return (text) =>
    isCardStatement && /^payments?$/i.test(text)
      ? 'credit'
      : parseDirectionMarker(text.replace(TYPE_QUALIFIER, ''));
}

/** Returns the direction that a row's wording suggests. It only contributes to the file's `expenseSign`. */
export function findDirectionWording(text: string): Direction | null {
  const foldedText = foldText(text);
  if (CREDIT_WORDING.test(foldedText)) return 'credit';
  return DEBIT_WORDING.test(foldedText) ? 'debit' : null;
}
