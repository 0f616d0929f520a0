import type { KeypadKey } from '@tallypaw/domain/logging/keypad';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

const KEY_ROWS = [
  { keys: ['1', '2', '3'], operator: '÷', operatorName: 'divide' },
  { keys: ['4', '5', '6'], operator: '×', operatorName: 'multiply' },
  { keys: ['7', '8', '9'], operator: '−', operatorName: 'subtract' },
  { keys: ['.', '0', 'backspace'], operator: '+', operatorName: 'add' },
] as const;

interface KeypadProps {
  hasOperators: boolean;
  hasDecimalMark: boolean;
  keyHeight: number;
  onKeyPress: (key: KeypadKey) => void;
}

export function Keypad({
  hasOperators,
  hasDecimalMark,
  keyHeight,
  onKeyPress,
}: KeypadProps): ReactElement {
  const { t } = useTranslation('log');
  const { colors } = useTheme();
  const { decimalMark } = useMoneyFormat();
  const keyStyle = [styles.key, { height: keyHeight, backgroundColor: colors.card }];

  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(({ keys, operator, operatorName }) => (
        <View key={operator} style={styles.row}>
          {keys.map((key) =>
            key === 'backspace' ? (
              <Touchable
                key={key}
                aria-label={t('keypad.backspace')}
                accessibilityHint={t('keypad.backspaceHint')}
                onPress={() => onKeyPress(key)}
                onLongPress={() => onKeyPress('clear')}
                style={keyStyle}
              >
                <Icon name="backspace" size={24} />
              </Touchable>
            ) : (
              <Touchable
                key={key}
                aria-label={key === '.' ? t('keypad.decimalMark') : key}
                disabled={key === '.' && !hasDecimalMark}
                onPress={() => onKeyPress(key)}
                style={keyStyle}
              >
                <AppText variant="title" weight="medium" style={styles.glyph}>
                  {key === '.' ? decimalMark : key}
                </AppText>
              </Touchable>
            ),
          )}
          {hasOperators && (
            <Touchable
              aria-label={t(`keypad.${operatorName}`)}
              onPress={() => onKeyPress(operator)}
              style={[keyStyle, { backgroundColor: colors.tintedFill }]}
            >
              <AppText variant="title" weight="medium" color="tint" style={styles.glyph}>
                {operator}
              </AppText>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderCurve: 'continuous',
  },
  glyph: { fontSize: 24, lineHeight: 30 },
});
