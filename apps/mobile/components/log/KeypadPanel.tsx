import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SharingControl } from '@/components/household/SharingControl';
import { type KeypadEntryOptions, useKeypadEntry } from '@/hooks/log/use-keypad-entry';
import { sizes, spacing } from '@/theme/tokens';

import { AmountDisplay } from './AmountDisplay';
import { CurrencyRateChip } from './CurrencyRateChip';
import { Keypad } from './Keypad';
import { QuickCategoryGrid } from './QuickCategoryGrid';

const COMPACT_WINDOW_HEIGHT = 760;
const REGULAR_LAYOUT = { amountSize: 56, keyHeight: 52 };
const COMPACT_LAYOUT = { amountSize: 40, keyHeight: sizes.touchTarget };

/** Simple and Calculator mode: the amount, the category grid that saves, and the keypad. */
export function KeypadPanel(options: KeypadEntryOptions): ReactElement {
  const entry = useKeypadEntry(options);
  const { height } = useWindowDimensions();
  const layout = height < COMPACT_WINDOW_HEIGHT ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const isCalculator = options.mode === 'calculator';

  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <AmountDisplay
          store={options.store}
          rate={entry.rate}
          maxFontSize={layout.amountSize}
          hasExpressionLine={isCalculator}
        />
        <View style={styles.options}>
          <CurrencyRateChip
            value={entry.rate}
            onChange={entry.setRate}
            getExpression={entry.getExpression}
          />
          <SharingControl isCompact isPrivate={entry.isPrivate} onChange={entry.setIsPrivate} />
        </View>
      </View>
      <QuickCategoryGrid onSelect={entry.saveInCategory} />
      <Keypad
        hasOperators={isCalculator}
        hasDecimalMark={entry.hasDecimalMark}
        keyHeight={layout.keyHeight}
        onKeyPress={entry.pressKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm, marginTop: -spacing.sm, paddingBottom: spacing.sm },
  header: { flexGrow: 1, justifyContent: 'center' },
  options: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
});
