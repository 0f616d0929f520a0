import { useEffect, useImperativeHandle } from 'react';

import type { Camera, CameraPreviewProps, Photo } from '@/lib/services/camera';

export interface CameraStandIn extends Camera {
  isPermissionGranted: boolean;
  /** Supplies the result of the shutter and of the photo library; null means cancelled. */
  getPhoto: () => Promise<Photo | null>;
}

export function createCameraStandIn(): CameraStandIn {
  function CameraPreviewStandIn({ ref, onReady }: CameraPreviewProps): null {
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        const photo = await standIn.getPhoto();
        if (!photo) throw new Error('takePhoto requires getPhoto to resolve to a photo');
        return photo;
      },
    }));
    useEffect(() => {
      onReady();
    }, [onReady]);
    return null;
  }

  const standIn: CameraStandIn = {
    isPermissionGranted: true,
    getPhoto: async () => null,
    hasPermission: async () => standIn.isPermissionGranted,
    requestPermission: async () => standIn.isPermissionGranted,
    Preview: CameraPreviewStandIn,
    pickPhoto: () => standIn.getPhoto(),
  };
  return standIn;
}
