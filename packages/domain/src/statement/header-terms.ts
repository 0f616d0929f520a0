import { foldText } from '../text/fold-text';

/**
 * Column-name vocabulary in the languages of the main banking markets. Patterns match the output of
 * `foldText` with punctuation turned into spaces. One name can have several roles: "Debit amount".
 */
const PATTERN_BY_ROLE = {
  date: /date|datum|dato\b|fecha|\bdata\b|\bdt\b|tarih|paiva|\bpvm\b|tanggal|ngay|(buchungs|bokforings|transaktions|umsatz|reskontra)(tag|dag)|^buchung$|bucht am|^posted|^time|^day$|^dia$|^created|дата|ημερομηνια|תאריך|日$|日付|日期|日時|时间|時間|일자|일시|날짜/,
  purchaseDate:
    /trans|purchase|start|beleg|umsatz|kauf|operac|operaz|operat|achat|compra|\btxn\b|authori[sz]|created|операци|利用|取引|交易/,
  settlementDate:
    /post|value|valu?ta|valor|valeur|wert|complet|settle|clear|process|rente|interest|due|statement|billing|支払/,
  amount:
    /amount|\bamt\b|betrag|umsatz|montant|importe?\b|importo|monto|valor|bedrag|bel(o|ø|oe)p|bel(o|ø)b|belopp|kwota|castka|ciastka|osszeg|\bsumm?a\b|maara|tutar|jumlah|objem|iznos|^(value|sum|total|gross|net|cost|price|brutto)\b|сумма|сума|ποσο|סכום|金額|金额|入出金|금액/,
  debit:
    /debit|debet|\bdebe\b|\bdr\b|withdraw|(paid|money|funds|amount) out|^out\b|outflow|outgoing|^spent|^charges?\b|^expenses?\b|\bsoll\b|belastung|lastschrift|ausgang|ausgabe|cargos?\b|retiro|saida|addebit|uscit|\bdare\b|^af\b|uttag|\but\b|haevet|obciazen|terheles|\bborc|ра[сз]ход|списан|חובה|(^|[^入])出金|引出|引き出|支払金額|支払い金額|支出|출금/,
  credit:
    /credit|kredit|\bhaber\b|\bcr\b|deposit|lodg|(paid|money|funds|amount) in\b|^in\b|inflow|incoming|^received|^payments?$|^income|\bhaben\b|gutschrift|eingang|einnahme|abonos?\b|ingreso|entrad|entrat|\bavere\b|^bij\b|insatt|\binn\b|innskudd|uznan|jovairas|alacak|приход|поступ|зачисл|זכות|入金|預入|預け入|預り|預かり|収入|收入|存入|입금/,
  balance:
    /balance|\bbal\b|saldo|solde|kontostand|egyenleg|zustatek|zostatok|bakiye|running|disponib|остаток|баланс|יתרה|残高|差引|余额|餘額|잔액/,
  foreign:
    /foreign|original|\borig\b|local|ursprung|fremd|auslands|etranger|origine|extranjer|utland|instructed|現地|外貨/,
  billed:
    /billing|billed|buchungs(betrag|wahrung)|account currency|settle|платежа|(入账|记账).*金额|实付/,
  otherNumber:
    /\b(id|no|nr|num|ref|code|mcc|fees?|rate|tax|vat|points|zip|year|check|cheque|chq|serial|card|account|konto|blz|iban|quantity|qty|time)\b|number|nummer|numero|referen|kurs|gebuhr|commission|cashback|番号|回数|手数料/,
  payee:
    /payee|merchant|^name|naam|partner nev|counter ?party|beneficia|empf.{0,3}nger|beg.{0,3}nstigter|partner ?name|recipient|vendor|mottagare|saaja|odbiorca|kontrahent|estabelecimento|comercio|利用店|利用先|店名|交易对方|가맹점/,
  description:
    /descri|^desc$|narrat|particular|detail|beschreibung|verwendungszweck|libell|intitule|concepto|historico|lancamento|causale|omschrijving|beskriv|forklaring|^te(x|ks)t|^title|rubrik|\bopis|popis|tytul|kozlemeny|aciklama|keterangan|описание|назначение|摘要|内容|内訳|商品|적요|내용/,
  note: /memo|purpose|buchungsinfo|note|remark|comment|reference|message|buchungstext|mededeling|備考|メモ/,
  holder:
    /member|holder|inhaber|^account|^user|^card\b|^(konto|bank) ?name|titular|titulaire|利用者|paid by/,
  currency:
    /currency|\bccy\b|w.{0,3}hrung|devise|moneda|moeda|divisa|valuta|waluta|\bmena\b|munt|devizanem|валюта|通貨|币种/,
  paymentMethod: /method|paid (with|using|via)|payment mode/,
  category: /categor|kategor|カテゴリ/,
  status: /^(status|state|etat|estado|stato|статус)$|transaction status/,
  cardAccount: /card ?(member|holder|no|number)|merchant|利用金額|利用店/,
  bankAccount: /iban|\bbic\b|\bblz\b|sort code|check|cheque/,
};

export type HeaderRole = keyof typeof PATTERN_BY_ROLE;

const HEADER_ROLES = Object.keys(PATTERN_BY_ROLE) as HeaderRole[];
const MAX_HEADER_LENGTH = 80;

export function getHeaderRoles(headerText: string): HeaderRole[] {
  if (headerText === '' || headerText.length > MAX_HEADER_LENGTH) return [];
  const name = foldText(headerText.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[\s_./()[\]:#*-]+/g, ' ')
    .trim();
  return HEADER_ROLES.filter((role) => PATTERN_BY_ROLE[role].test(name));
}
