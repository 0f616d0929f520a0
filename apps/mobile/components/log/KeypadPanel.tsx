import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryGrid } from '@/components/category/CategoryGrid';
import { SharingControl } from '@/components/household/SharingControl';
import { useCategories } from '@/hooks/account/use-account';
import { type KeypadEntryOptions, useKeypadEntry } from '@/hooks/log/use-keypad-entry';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AmountDisplay } from './AmountDisplay';
import { CurrencyRateChip } from './CurrencyRateChip';
import { Keypad } from './Keypad';

/** Each layout fits three rows of categories into a panel of at least `minHeight` points. */
const LAYOUTS = [
  { minHeight: 650, amountSize: 56, tileSize: 54, keyHeight: 52 },
  { minHeight: 570, amountSize: 50, tileSize: 44, keyHeight: 48 },
];
const SMALLEST_LAYOUT = { amountSize: 40, tileSize: 34, keyHeight: sizes.touchTarget };

/** The typical height of everything above and below the panel, used until it is measured. */
const ESTIMATED_CHROME_HEIGHT = 190;

/** Simple and Calculator mode: the amount, the category grid that saves, and the keypad. */
export function KeypadPanel(options: KeypadEntryOptions): ReactElement {
  const { colors } = useTheme();
  const categories = useCategories();
  const entry = useKeypadEntry(options);
  const { height: windowHeight } = useWindowDimensions();
  const [panelHeight, setPanelHeight] = useState(windowHeight - ESTIMATED_CHROME_HEIGHT);
  const layout = LAYOUTS.find(({ minHeight }) => panelHeight >= minHeight) ?? SMALLEST_LAYOUT;

  return (
    <View
      onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      style={styles.panel}
    >
      <View style={styles.header}>
        <AmountDisplay store={options.store} rate={entry.rate} maxFontSize={layout.amountSize} />
        <View style={styles.options}>
          <CurrencyRateChip
            value={entry.rate}
            onChange={entry.setRate}
            getAmountMinor={entry.getAmountMinor}
          />
          <SharingControl isCompact isPrivate={entry.isPrivate} onChange={entry.setIsPrivate} />
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={[styles.categories, { backgroundColor: colors.card }]}
        contentContainerStyle={styles.categoryContent}
      >
        <CategoryGrid
          categories={categories}
          tileSize={layout.tileSize}
          onSelect={entry.saveInCategory}
        />
      </ScrollView>
      <Keypad
        hasOperators={options.mode === 'calculator'}
        hasDecimalMark={entry.hasDecimalMark}
        keyHeight={layout.keyHeight}
        onKeyPress={entry.pressKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm, paddingBottom: spacing.sm },
  header: { flexGrow: 1, justifyContent: 'center' },
  options: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  categories: { flexGrow: 0, borderRadius: radii.card },
  categoryContent: { paddingVertical: 6, paddingHorizontal: 2 },
});
