import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks on mount, and checks again when the user returns from Settings. */
export function useCameraPermission(): CameraPermission {
  const { camera, appLifecycle } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    function applyResult(request: Promise<boolean>): void {
      request.then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }

    applyResult(camera.requestPermission());
    return appLifecycle.subscribe((state) => {
      if (state === 'active') applyResult(camera.hasPermission());
    });
  }, [camera, appLifecycle]);

  return permission;
}
