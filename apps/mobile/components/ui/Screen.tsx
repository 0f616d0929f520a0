import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { RowSeparator } from './RowSeparator';
import { ToastOutlet } from './ToastOutlet';

interface ScreenProps {
  titleBar?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Centred over the bottom of the content. */
  floating?: ReactNode;
  /** Pass false when the content scrolls itself, such as a FlashList. */
  isScrollable?: boolean;
  /** `top` keeps a toast clear of controls at the bottom of the content. */
  toastEdge?: 'top' | 'bottom';
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen({
  titleBar,
  footer,
  floating,
  isScrollable = true,
  toastEdge = 'bottom',
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const isInNavigator = use(NavigationContext) !== undefined;
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const { height: windowHeight } = useWindowDimensions();
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const insets = useSafeAreaInsets();

  const isScrollingUnderFooter = !isScrollable || contentHeight - spacing.lg > viewportHeight;
  // With nothing pinned below it, the content scrolls under the home indicator.
  const isEdgeToEdge = isScrollable && !isInTab && !footer && !floating;
  const bottomInset = isEdgeToEdge ? insets.bottom : 0;

  // An iOS modal starts below the top of the window, which KeyboardAvoidingView cannot measure.
  const modalOffset = Platform.OS === 'ios' && !isInTab ? windowHeight - screenHeight : 0;

  function refreshContent(): void {
    const stopRefreshing = (): void => setIsRefreshing(false);
    setIsRefreshing(true);
    onRefresh?.().then(stopRefreshing, stopRefreshing);
  }

  return (
    <SafeAreaView
      edges={
        isInTab || isEdgeToEdge ? ['top', 'left', 'right'] : ['top', 'left', 'right', 'bottom']
      }
      onLayout={(event) => setScreenHeight(event.nativeEvent.layout.height)}
      style={[styles.fill, { backgroundColor: colors.screen }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={modalOffset}
        style={styles.fill}
      >
        {titleBar}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
              refreshControl={
                onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
              }
              onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
              contentContainerStyle={[
                styles.content,
                styles.scrollContent,
                { paddingBottom: spacing.lg + bottomInset },
                Boolean(floating) && styles.floatingClearance,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          <View style={[styles.overlay, styles[toastEdge], { marginBottom: bottomInset }]}>
            {isInNavigator && <ToastOutlet />}
            {floating}
          </View>
        </View>
        {Boolean(footer) && (
          <View style={styles.footer}>
            {isScrollingUnderFooter && <RowSeparator inset={0} />}
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrollContent: { flexGrow: 1 },
  floatingClearance: { paddingBottom: sizes.floatingClearance },
  overlay: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: spacing.md },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
