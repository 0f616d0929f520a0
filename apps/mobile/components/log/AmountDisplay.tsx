import type { RateInput } from '@tallypaw/domain/logging/rate-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAmountDisplay } from '@/hooks/log/use-amount-display';
import type { KeypadStore } from '@/stores/keypad-store';
import { spacing } from '@/theme/tokens';

/** The width of a bold digit, as a fraction of its font size. */
const DIGIT_WIDTH_RATIO = 0.62;
const SYMBOL_SIZE_RATIO = 0.55;
const LINE_HEIGHT_RATIO = 1.15;
const NO_BREAK_SPACE = '\u00A0';

interface AmountDisplayProps {
  store: KeypadStore;
  rate: RateInput;
  maxFontSize: number;
  /** Reserves a line for the expression, so that typing an operator moves nothing. */
  hasExpressionLine: boolean;
}

/** The only component that a key press re-renders. */
export function AmountDisplay({
  store,
  rate,
  maxFontSize,
  hasExpressionLine,
}: AmountDisplayProps): ReactElement {
  const { t } = useTranslation('log');
  const { width: windowWidth } = useWindowDimensions();
  const { symbol, amountText, expressionText, hint, errorMessage, isPlaceholder } =
    useAmountDisplay(store, rate);
  const characterCount = amountText.length + symbol.length;
  const fittingSize = (windowWidth - 2 * spacing.lg) / (characterCount * DIGIT_WIDTH_RATIO);
  const fontSize = Math.min(maxFontSize, fittingSize);
  const lineHeight = Math.round(maxFontSize * LINE_HEIGHT_RATIO);

  return (
    <View style={styles.display}>
      {(hasExpressionLine || expressionText !== '') && (
        <AppText color="secondaryText" weight="medium" numberOfLines={1} ellipsizeMode="head">
          {expressionText || NO_BREAK_SPACE}
        </AppText>
      )}
      <View
        accessible
        aria-live="polite"
        aria-label={t('keypad.amount', { amount: `${symbol}${amountText}` })}
        style={styles.amount}
      >
        <AppText
          weight="bold"
          color="secondaryText"
          allowFontScaling={false}
          style={{ fontSize: fontSize * SYMBOL_SIZE_RATIO, lineHeight }}
        >
          {symbol}
        </AppText>
        <AppText
          variant="amount"
          color={isPlaceholder ? 'secondaryText' : 'text'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight }}
        >
          {amountText}
        </AppText>
      </View>
      <AppText
        role={errorMessage === null ? undefined : 'alert'}
        variant="secondary"
        color={errorMessage === null ? 'secondaryText' : 'negative'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {errorMessage ?? hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  display: { alignItems: 'center' },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
