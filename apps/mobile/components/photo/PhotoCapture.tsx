import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/ui/Button';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Screen } from '@/components/ui/Screen';
import { TitleBar } from '@/components/ui/TitleBar';
import { useIsOnline } from '@/hooks/account/use-account';
import { useIsLocked } from '@/hooks/lock/use-is-locked';
import { useCameraPermission } from '@/hooks/photo/use-camera-permission';
import { usePhotoReading, type PhotoReader } from '@/hooks/photo/use-photo-reading';

import { PhotoFailureState, type PhotoSubject } from './PhotoFailureState';
import { ReadingProgress } from './ReadingProgress';
import { Viewfinder } from './Viewfinder';

interface PhotoCaptureProps<Result extends { status: 'read' }> extends PhotoReader<Result> {
  subject: PhotoSubject;
  /** The way to go on without a photo, offered with every failure. */
  alternative: ButtonAction;
  /** Defaults to going back. */
  onClose?: () => void;
}

/** A whole screen that takes or picks a photo and has it read, with progress and every failure. */
export function PhotoCapture<Result extends { status: 'read' }>({
  subject,
  alternative,
  onClose,
  readPhoto,
  onRead,
}: PhotoCaptureProps<Result>): ReactElement {
  const { t } = useTranslation(['photo', 'common']);
  const isOnline = useIsOnline();
  const permission = useCameraPermission();
  const isLocked = useIsLocked();
  const isCameraAllowed = permission === 'granted' && !isLocked;
  const reading = usePhotoReading({ readPhoto, onRead });
  const { pendingPhoto, failure, resendPhoto, resetReading } = reading;

  const titleBar = (
    <TitleBar title={t(`${subject}.title`)} leading="close" onLeadingPress={onClose} />
  );
  const alternativeButton = <Button {...alternative} variant="plain" />;
  const libraryButton = (
    <Button variant="plain" label={t('choosePhoto')} onPress={reading.pickPhoto} />
  );

  if (pendingPhoto) {
    return (
      <Screen
        titleBar={titleBar}
        footer={<Button variant="secondary" label={t('common:cancel')} onPress={resetReading} />}
      >
        <ReadingProgress photo={pendingPhoto} message={t(`${subject}.reading`)} />
      </Screen>
    );
  }
  if (failure || !isOnline) {
    const isRetry = resendPhoto !== null || failure === 'cameraError';
    const action = {
      label: t(isRetry ? 'common:retry' : 'anotherPhoto'),
      onPress: resendPhoto ?? resetReading,
    };
    return (
      <Screen titleBar={titleBar}>
        <PhotoFailureState
          subject={subject}
          reason={failure ?? 'offline'}
          action={failure ? action : undefined}
        >
          {failure === 'cameraError' && libraryButton}
          {alternativeButton}
        </PhotoFailureState>
      </Screen>
    );
  }
  if (permission === 'denied') {
    return (
      <Screen titleBar={titleBar}>
        <PermissionNotice permission="camera">
          {libraryButton}
          {alternativeButton}
        </PermissionNotice>
      </Screen>
    );
  }
  return (
    <Viewfinder
      // A remounted camera has to report that it is ready again.
      key={String(isLocked)}
      titleBar={titleBar}
      guide={t(`${subject}.guide`)}
      isCameraAllowed={isCameraAllowed}
      reading={reading}
    />
  );
}
