import Big from 'big.js';

export type DecimalMark = '.' | ',';

const GROUPED_NUMBER_PATTERNS: Record<DecimalMark, RegExp> = {
  '.': /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/,
  ',': /^[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/**
 * Parses an unsigned number that a user typed, or returns null. The mark that is not `decimalMark`
 * separates thousands where the groups fit, and is otherwise read as a decimal mark too.
 */
export function parseDecimalText(text: string, decimalMark: DecimalMark): Big | null {
  const compactText = text.replace(/[\s'’]/g, '');
  const ungroupedText = GROUPED_NUMBER_PATTERNS[decimalMark].test(compactText)
    ? compactText.replaceAll(decimalMark === '.' ? ',' : '.', '')
    : compactText;
  const normalizedText = ungroupedText.replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? new Big(normalizedText) : null;
}
