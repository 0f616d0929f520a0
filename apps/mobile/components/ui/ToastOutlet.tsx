import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrentToastContext, type Toast, useToast } from '@/hooks/ui/use-toast';
import { radii, shadows, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * Draws the current toast while its screen is focused. Each screen has its own outlet because a
 * native modal screen covers any overlay at the root.
 */
export function ToastOutlet(): ReactElement | null {
  const toast = use(CurrentToastContext);
  const isFocused = useIsFocused();
  return toast && isFocused ? <ToastView toast={toast} /> : null;
}

function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { showToast, hideToast } = useToast();

  function runUndo(): void {
    hideToast();
    Promise.resolve(toast.onUndo?.()).catch(() => showToast({ message: t('undoFailed') }));
  }

  return (
    <View
      role="status"
      style={[styles.toast, !toast.onUndo && styles.passive, { backgroundColor: colors.toast }]}
    >
      <AppText variant="callout" color="onPrimary" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <Touchable onPress={runUndo} style={styles.undo}>
          <AppText variant="callout" weight="semibold" color="toastAction">
            {t('undo')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderRadius: radii.button,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  undo: { minHeight: sizes.button, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
