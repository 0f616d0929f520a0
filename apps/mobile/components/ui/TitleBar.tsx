import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

const LEADING_ICONS = { back: 'chevronLeft', close: 'close' } as const;

interface TitleBarProps {
  title: string;
  variant?: 'large' | 'compact';
  leading?: keyof typeof LEADING_ICONS;
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

export function TitleBar({
  title,
  variant = 'compact',
  leading,
  onLeadingPress,
  actions,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation('common');
  const navigation = use(NavigationContext);
  const isLarge = variant === 'large';
  const leadingButton = leading && (
    <IconButton
      icon={LEADING_ICONS[leading]}
      label={t(leading)}
      onPress={onLeadingPress ?? (() => navigation?.goBack())}
    />
  );
  return (
    <View style={styles.bar}>
      {isLarge ? leadingButton : <View style={styles.side}>{leadingButton}</View>}
      <AppText
        role="heading"
        variant={isLarge ? 'largeTitle' : 'headline'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={isLarge ? styles.largeTitle : styles.compactTitle}
      >
        {title}
      </AppText>
      <View style={[styles.actions, !isLarge && styles.side]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget + spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  largeTitle: { flex: 1, paddingLeft: spacing.xs },
  compactTitle: { flexShrink: 1 },
});
