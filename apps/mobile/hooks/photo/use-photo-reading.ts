import { getLocaleDateOrder } from '@tallypaw/domain/calendar/locale-date-order';
import {
  MAX_PHOTO_BASE64_LENGTH,
  type PhotoFailure,
  type PhotoRequest,
} from '@tallypaw/domain/recognition/recognition-contracts';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { Photo } from '@/lib/services/camera';
import { CallableError } from '@/lib/services/functions';

export type PhotoFailureReason =
  PhotoFailure['status'] | 'tooLarge' | 'cameraError' | 'offline' | 'rateLimited' | 'serverError';

export interface PhotoReader<Result extends { status: 'read' }> {
  /** Calls the function that reads the photo. */
  readPhoto: (request: PhotoRequest) => Promise<Result | PhotoFailure>;
  /** Not called after the user cancels or leaves. */
  onRead: (result: Result) => void;
}

export interface PhotoReading {
  /** The photo that is being read, or null. */
  pendingPhoto: Photo | null;
  failure: PhotoFailureReason | null;
  /** Set when the photo was fine but the call failed. */
  resendPhoto: (() => void) | null;
  submitPhoto: (photo: Photo) => void;
  pickPhoto: () => void;
  reportCameraError: () => void;
  /** Abandons the photo and returns to the camera. */
  resetReading: () => void;
}

function getFailureReason(error: Error): PhotoFailureReason {
  const reason = error instanceof CallableError ? error.reason : null;
  if (reason === 'offline') return 'offline';
  return reason === 'rate-limited' ? 'rateLimited' : 'serverError';
}

export function usePhotoReading<Result extends { status: 'read' }>({
  readPhoto,
  onRead,
}: PhotoReader<Result>): PhotoReading {
  const { camera, locale } = useServices();
  const [failure, setFailure] = useState<PhotoFailureReason | null>(null);
  const reading = useMutation({
    mutationFn: (photo: Photo) =>
      readPhoto({ imageBase64: photo.base64, dateOrder: getLocaleDateOrder(locale.languageTag) }),
  });

  function showFailure(reason: PhotoFailureReason | null): void {
    reading.reset();
    setFailure(reason);
  }

  function submitPhoto(photo: Photo): void {
    if (photo.base64.length > MAX_PHOTO_BASE64_LENGTH) return showFailure('tooLarge');
    setFailure(null);
    // Query drops the callbacks given to mutate() on reset and on unmount.
    reading.mutate(photo, {
      onSuccess: (result) =>
        result.status === 'read' ? onRead(result) : showFailure(result.status),
      onError: (error) => setFailure(getFailureReason(error)),
    });
  }

  function pickPhoto(): void {
    camera.pickPhoto().then(
      (photo) => photo && submitPhoto(photo),
      () => showFailure('corrupt'),
    );
  }

  return {
    pendingPhoto: reading.isPending ? reading.variables : null,
    failure,
    resendPhoto: reading.isError ? () => submitPhoto(reading.variables) : null,
    submitPhoto,
    pickPhoto,
    reportCameraError: () => showFailure('cameraError'),
    resetReading: () => showFailure(null),
  };
}
