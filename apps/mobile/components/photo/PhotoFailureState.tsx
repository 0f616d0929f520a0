import { MAX_PHOTO_MEGABYTES } from '@tallypaw/domain/recognition/recognition-contracts';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/icon-names';
import type { PhotoFailureReason } from '@/hooks/photo/use-photo-reading';

export type PhotoSubject = 'receipt' | 'statement';

const ICON_BY_REASON: Record<PhotoFailureReason, IconName> = {
  blurred: 'camera',
  unrecognized: 'help',
  corrupt: 'photo',
  tooLarge: 'photo',
  cameraError: 'camera',
  offline: 'offline',
  rateLimited: 'clock',
  serverError: 'warning',
};

interface PhotoFailureStateProps {
  subject: PhotoSubject;
  reason: PhotoFailureReason;
  action?: ButtonAction;
  children: ReactNode;
}

export function PhotoFailureState({
  subject,
  reason,
  action,
  children,
}: PhotoFailureStateProps): ReactElement {
  const { t } = useTranslation('photo');
  const key =
    reason === 'unrecognized'
      ? (`${subject}.unrecognized` as const)
      : (`failure.${reason}` as const);
  return (
    <EmptyState
      mood={reason === 'offline' ? 'sleeping' : 'concern'}
      icon={ICON_BY_REASON[reason]}
      title={t(`${key}.title`)}
      message={t(`${key}.message`, { megabytes: MAX_PHOTO_MEGABYTES })}
      action={action}
    >
      {children}
    </EmptyState>
  );
}
