import type { DecimalMark } from '../money/decimal-text';

const OPERATORS = ['+', '−', '×', '÷'] as const;
type Operator = (typeof OPERATORS)[number];

type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type KeypadKey = Digit | Operator | '.' | 'backspace' | 'clear';

/** One more than any valid amount has, so that an amount over the limit gets its message. */
const MAX_INTEGER_DIGITS = 12;
const MAX_EXPRESSION_LENGTH = 80;

const LAST_OPERAND_PATTERN = /[\d.]*$/;

function isOperator(key: string): key is Operator {
  return OPERATORS.some((operator) => operator === key);
}

export function hasOperator(expression: string): boolean {
  return OPERATORS.some((operator) => expression.includes(operator));
}

function appendToOperand(operand: string, key: Digit | '.', maxFractionDigits: number): string {
  const [integerPart = '', fractionPart] = operand.split('.');
  if (key === '.') {
    const canStartFraction = fractionPart === undefined && maxFractionDigits > 0;
    return canStartFraction ? `${integerPart || '0'}.` : operand;
  }
  if (fractionPart !== undefined) {
    return fractionPart.length < maxFractionDigits ? operand + key : operand;
  }
  if (integerPart === '0') return key;
  return integerPart.length < MAX_INTEGER_DIGITS ? operand + key : operand;
}

/**
 * Returns `expression` after a key press, such as `12.5×3`. The decimal mark is always a period.
 * A key that would make the expression malformed leaves it unchanged.
 */
export function applyKey(expression: string, key: KeypadKey, maxFractionDigits: number): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return expression.slice(0, -1);
  if (expression.length >= MAX_EXPRESSION_LENGTH) return expression;

  if (isOperator(key)) {
    if (expression === '') return expression;
    const endsWithDigit = /\d$/.test(expression);
    return (endsWithDigit ? expression : expression.slice(0, -1)) + key;
  }
  return expression.replace(LAST_OPERAND_PATTERN, (operand) =>
    appendToOperand(operand, key, maxFractionDigits),
  );
}

/** Formats `expression` for display, with grouped thousands and spaces around the operators. */
export function formatExpression(expression: string, decimalMark: DecimalMark): string {
  const groupMark = decimalMark === '.' ? ',' : '.';
  return expression
    .replace(/[\d.]+/g, (operand) => {
      const [integerPart = '', ...fractionParts] = operand.split('.');
      const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupMark);
      return [groupedPart, ...fractionParts].join(decimalMark);
    })
    .replace(/[+−×÷]/g, ' $& ');
}
