import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing, withOpacity } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

interface ReviewAmountProps {
  text: string;
  isDoubtful: boolean;
  variant?: 'body' | 'title';
}

/** An amount at the end of a row, highlighted when it needs checking. */
export function ReviewAmount({
  text,
  isDoubtful,
  variant = 'body',
}: ReviewAmountProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.amount,
        isDoubtful && { backgroundColor: withOpacity(colors.progressNear, 0.18) },
      ]}
    >
      <AppText variant={variant} weight={variant === 'title' ? 'bold' : 'semibold'} isTabular>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: {
    maxWidth: '62%',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
});
