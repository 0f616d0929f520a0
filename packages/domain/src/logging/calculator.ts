import Big from 'big.js';

import { parseAmount, toMinorUnits, validateAmount, type AmountError } from '../money/amount';
import type { CurrencyCode } from '../money/currency';
import { hasOperator } from './keypad';

export type CalculationError = AmountError | 'divisionByZero' | 'negativeResult';

export type CalculationResult =
  { isValid: true; amountMinor: number } | { isValid: false; error: CalculationError };

/** Each match is an operand with the operator before it. A trailing operator matches nothing. */
const OPERATION_PATTERN = /([+−×÷]?)(\d+(?:\.\d+)?)/g;

/** Returns null when `expression` divides by zero. */
function evaluateExpression(expression: string): Big | null {
  let sum = new Big(0);
  let term = new Big(0);
  for (const [, operator, operandText = '0'] of expression.matchAll(OPERATION_PATTERN)) {
    const operand = new Big(operandText);
    if (operator === '×') {
      term = term.times(operand);
    } else if (operator === '÷') {
      if (operand.eq(0)) return null;
      term = term.div(operand);
    } else {
      sum = sum.plus(term);
      term = operator === '−' ? operand.neg() : operand;
    }
  }
  return sum.plus(term);
}

/**
 * Evaluates a keypad expression in decimal arithmetic, with × and ÷ before + and −, and rounds the
 * result once to the minor unit of `currency`. A single number is never rounded.
 */
export function calculateAmount(expression: string, currency: CurrencyCode): CalculationResult {
  if (!hasOperator(expression)) return parseAmount(expression, currency, '.');

  const amountMajor = evaluateExpression(expression);
  if (amountMajor === null) return { isValid: false, error: 'divisionByZero' };
  const amountMinor = toMinorUnits(amountMajor, currency);
  if (amountMinor < 0) return { isValid: false, error: 'negativeResult' };
  return validateAmount(amountMinor);
}
