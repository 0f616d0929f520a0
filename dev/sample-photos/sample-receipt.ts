import { RECEIPT_LAYOUT, renderPage, type PageLine } from './render-page';

/** A payment network's published test number, which belongs to no account. */
export const TEST_CARD_NUMBER = '4012 8888 8888 1881';

export const RECEIPT_LINES: readonly PageLine[] = [
  ['CORNER MARKET'],
  ['18 Orchard Street'],
  ['12/21/2026 14:32'],
  [],
  ['SOURDOUGH LOAF', '5.20'],
  ['OAT MILK', '3.10'],
  ['BANDAGES', '3.40'],
  [],
  ['SUBTOTAL', '11.70'],
  ['TAX', '0.80'],
  ['TOTAL', '12.50'],
  [],
];

/** Renders three items that total 12.50, with `cardNumber` on the line after RECEIPT_LINES. */
export function renderSampleReceipt(cardNumber = TEST_CARD_NUMBER): Promise<Buffer> {
  return renderPage([...RECEIPT_LINES, [cardNumber], ['THANK YOU']], RECEIPT_LAYOUT);
}
