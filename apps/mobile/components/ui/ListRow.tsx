import type { ReactElement, ReactNode } from 'react';
import {
  type AccessibilityProps,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { CheckMark } from './CheckMark';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { IconTile } from './IconTile';
import type { RowPosition } from './row-position';
import { RowSeparator } from './RowSeparator';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: string;
  leading?: ReactNode;
  value?: string;
  /** Sets `value` in semibold in this colour, as for an amount. */
  valueColor?: ColorName;
  trailing?: ReactNode;
  /** `checkbox` is drawn before the title and the others after the value. */
  accessory?: 'chevron' | 'checkbox' | 'radio' | 'check';
  isChecked?: boolean;
  tone?: 'destructive' | 'action';
  onPress?: () => void;
  isDisabled?: boolean;
  position?: RowPosition;
  /** Content between the title and the subtitle, such as a progress bar. */
  children?: ReactNode;
}

/** Characters at the default text size. A longer amount goes under the labels. */
const MAX_INLINE_AMOUNT_LENGTH = 12;
const ROLES = { chevron: 'button', checkbox: 'checkbox', radio: 'radio', check: 'radio' } as const;
const TONE_COLORS = { destructive: 'negative', action: 'tint' } as const;

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  valueColor,
  trailing,
  accessory,
  isChecked = false,
  tone,
  onPress,
  isDisabled = false,
  position = 'middle',
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const role = accessory ? ROLES[accessory] : 'button';
  const toneColor = tone && TONE_COLORS[tone];
  const hasTopCorners = position === 'first' || position === 'only';
  const hasBottomCorners = position === 'last' || position === 'only';
  const isAmount = valueColor !== undefined && accessory !== 'chevron';
  const isValueStacked = isAmount && (value?.length ?? 0) * fontScale > MAX_INLINE_AMOUNT_LENGTH;

  const valueText = value !== undefined && (
    <AppText
      color={valueColor ?? 'secondaryText'}
      weight={valueColor && 'semibold'}
      isTabular={isAmount}
      style={!isValueStacked && styles.inlineValue}
    >
      {value}
    </AppText>
  );

  const content = (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {accessory === 'checkbox' && <CheckMark isChecked={isChecked} />}
      {leading}
      {icon && <IconTile icon={icon} color={iconColor ?? colors[toneColor ?? 'tint']} />}
      <View style={styles.body}>
        {!hasTopCorners && <RowSeparator inset={0} />}
        <View style={styles.labels}>
          <AppText color={toneColor} numberOfLines={2}>
            {title}
          </AppText>
          {children}
          {Boolean(subtitle) && <AppText variant="secondary">{subtitle}</AppText>}
          {isValueStacked && valueText}
        </View>
        {!isValueStacked && valueText}
        {trailing}
        {accessory === 'chevron' && (
          <Icon name="chevronRight" size={18} color={colors.tertiaryText} />
        )}
        {accessory === 'radio' && <CheckMark isChecked={isChecked} />}
        {accessory === 'check' && isChecked && <Icon name="check" color={colors.tint} />}
      </View>
    </View>
  );

  return (
    <View
      style={[
        { backgroundColor: colors.card },
        hasTopCorners && styles.topCorners,
        hasBottomCorners && styles.bottomCorners,
      ]}
    >
      {onPress ? (
        <Pressable
          role={role}
          aria-checked={role === 'button' ? undefined : isChecked}
          {...accessibilityProps}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={({ pressed }) => pressed && { backgroundColor: colors.fill }}
        >
          {content}
        </Pressable>
      ) : (
        <View {...accessibilityProps}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingLeft: spacing.lg },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
    paddingRight: spacing.lg,
  },
  labels: { flex: 1, paddingVertical: 10 },
  inlineValue: { maxWidth: '62%', paddingVertical: spacing.sm, textAlign: 'right' },
  disabled: { opacity: 0.4 },
  topCorners: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  bottomCorners: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    overflow: 'hidden',
  },
});
