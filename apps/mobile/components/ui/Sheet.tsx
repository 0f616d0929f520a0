import { type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { TitleBar } from './TitleBar';

const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 320 }] } },
  animationDuration: 260,
  animationTimingFunction: 'ease-out',
} as const;

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Drawn at the right of the title, typically a confirm `IconButton`. */
  action?: ReactNode;
  footer?: ReactNode;
  /** Pass false, with `isFullHeight`, when the content scrolls itself. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  children: ReactNode;
}

/** The bottom sheet, and the app's only use of `Modal`. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  const isLocked = useIsLocked();
  // Android draws a Modal above the lock cover. iOS draws it below, and dismissing two nested
  // Modals at once can leave the outer one presented there, blocking every touch.
  const isDismissedByLock = isLocked && Platform.OS !== 'ios';

  return (
    <Modal
      visible={isVisible && !isDismissedByLock}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isLocked ? 'none' : 'fade'}
      onRequestClose={panelProps.onClose}
    >
      {/* A Modal fills the window, so the insets of a modal screen under it do not apply. */}
      <SafeAreaProvider>{!isLocked && <SheetPanel {...panelProps} />}</SafeAreaProvider>
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  action,
  footer,
  isScrollable = true,
  isFullHeight = false,
  children,
}: Omit<SheetProps, 'isVisible'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={[!isFullHeight && styles.fill, { minHeight: insets.top + spacing.xl }]}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          { backgroundColor: colors.screen, paddingBottom: insets.bottom },
          !isMotionReduced && SLIDE_IN,
        ]}
      >
        <TitleBar title={title} leading="close" onLeadingPress={onClose} actions={action} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, isFullHeight && styles.fill]}>{children}</View>
        )}
        {Boolean(footer) && <View style={[styles.content, styles.scrollContent]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.scene,
    borderTopRightRadius: radii.scene,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrollContent: { paddingBottom: spacing.lg },
});
