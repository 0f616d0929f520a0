import {
  convertRateInput,
  invertRateInput,
  type RateInput,
} from '@tallypaw/domain/logging/rate-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { useMoneyFormat } from '@/hooks/ui/use-money-format';
import { spacing } from '@/theme/tokens';

const MAX_RATE_TEXT_LENGTH = 24;

export interface RateFieldProps {
  value: RateInput;
  onChange: (value: RateInput) => void;
  /** The amount to preview in `value.rateCurrency`. */
  amountMinor?: number | null;
  error?: string;
}

/** `ListSection` rows: a rate that can be typed in either direction, and the converted amount. */
export function RateField({ value, onChange, amountMinor, error }: RateFieldProps): ReactElement {
  const { t } = useTranslation('log');
  const { decimalMark, formatMoney } = useMoneyFormat();
  const { currency, rateCurrency, isInverted } = value;
  const [source, target] = isInverted ? [rateCurrency, currency] : [currency, rateCurrency];
  const convertedMinor = amountMinor ? convertRateInput(amountMinor, value, decimalMark) : null;

  return (
    <View>
      <TextField
        label={t('currency.rateLabel', { currency: source })}
        aria-label={t('currency.rateAccessibleLabel', { source, target })}
        placeholder={t('currency.ratePlaceholder')}
        keyboardType="decimal-pad"
        returnKeyType="done"
        maxLength={MAX_RATE_TEXT_LENGTH}
        value={value.rateText}
        onChangeText={(rateText) => onChange({ ...value, rateText })}
        error={error}
        trailing={
          <View style={styles.unit}>
            <AppText color="secondaryText">{target}</AppText>
            <IconButton
              icon="swap"
              variant="plain"
              label={t('currency.invert')}
              onPress={() => onChange(invertRateInput(value, decimalMark))}
            />
          </View>
        }
      />
      {convertedMinor !== null && (
        <ListRow
          title={t('currency.converted')}
          value={formatMoney(convertedMinor, rateCurrency)}
          valueColor="text"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
});
