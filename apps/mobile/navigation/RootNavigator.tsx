import type { NavigationContainerRef, ParamListBase } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { LockGate } from '@/components/lock/LockGate';
import { AccountSessionContext } from '@/hooks/account/use-account';
import { useSessionPhase } from '@/hooks/account/use-session-phase';
import { DownloadScreen } from '@/screens/app/DownloadScreen';
import { OpenFailedScreen } from '@/screens/app/OpenFailedScreen';
import { useTheme } from '@/theme/use-theme';

import { AccountNavigation, OnboardingNavigation, SignInNavigation } from './stacks';
import { useNavigationTheme } from './use-navigation-theme';

export interface RootNavigatorProps {
  navigationRef?: Ref<NavigationContainerRef<ParamListBase>>;
}

/** Shows the screens that belong to the session's phase. */
export function RootNavigator({ navigationRef }: RootNavigatorProps): ReactElement {
  const phase = useSessionPhase();
  const { colors, isDark } = useTheme();
  const navigationProps = { ref: navigationRef, theme: useNavigationTheme() };

  return (
    <View style={[styles.fill, { backgroundColor: colors.screen }]}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {phase.status === 'signedOut' && <SignInNavigation {...navigationProps} />}
      {phase.status === 'downloading' && <DownloadScreen entryCount={phase.entryCount} />}
      {phase.status === 'failed' && <OpenFailedScreen />}
      {phase.status === 'onboarding' && <OnboardingNavigation {...navigationProps} />}
      {phase.status === 'ready' && (
        <AccountSessionContext key={phase.session.uid} value={phase.session}>
          <LockGate>
            <AccountNavigation {...navigationProps} />
          </LockGate>
        </AccountSessionContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
