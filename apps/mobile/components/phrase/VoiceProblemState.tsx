import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/icon-names';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useIsOnline } from '@/hooks/account/use-account';
import type { VoiceProblem } from '@/hooks/phrase/use-voice-view-model';

const ICON_BY_PROBLEM = {
  aiDisabled: 'sparkles',
  silence: 'microphone',
  noPurchase: 'help',
  recorderFailed: 'microphoneOff',
  offline: 'offline',
  rateLimited: 'clock',
  serviceFailed: 'warning',
} satisfies Record<Exclude<VoiceProblem, 'permissionDenied'>, IconName>;

interface VoiceProblemStateProps {
  problem: VoiceProblem;
  transcript?: string;
  onRetry: () => void;
}

/** Says why voice gave no entry, and always offers to enter it by hand. */
export function VoiceProblemState({
  problem,
  transcript,
  onRetry,
}: VoiceProblemStateProps): ReactElement {
  const { t } = useTranslation(['phrase', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const byHandButton = (
    <Button
      variant="plain"
      label={t('voice.byHand')}
      onPress={() => navigation.dispatch(StackActions.popTo('Log'))}
    />
  );

  if (problem === 'permissionDenied') {
    return (
      <PermissionNotice permission="microphone">
        <Button variant="plain" label={t('common:retry')} onPress={onRetry} />
        {byHandButton}
      </PermissionNotice>
    );
  }

  function getAction(): ButtonAction | undefined {
    if (problem === 'aiDisabled') {
      return { label: t('voice.openSettings'), onPress: () => navigation.navigate('Settings') };
    }
    if (!isOnline) return undefined;
    const isMisheard = problem === 'silence' || problem === 'noPurchase';
    return { label: isMisheard ? t('voice.recordAgain') : t('common:retry'), onPress: onRetry };
  }

  return (
    <EmptyState
      mood={problem === 'offline' ? 'sleeping' : 'concern'}
      icon={ICON_BY_PROBLEM[problem]}
      title={t(`voice.problem.${problem}.title`)}
      message={t(`voice.problem.${problem}.message`, { transcript })}
      action={getAction()}
    >
      {byHandButton}
    </EmptyState>
  );
}
