import { launchImageLibraryAsync } from 'expo-image-picker';

import { createCameraStandIn, type CameraStandIn } from './camera';

/** A camera for the browser preview: the shutter and the photo library both open a file chooser. */
export function createBrowserCamera(): CameraStandIn {
  const camera = createCameraStandIn();
  camera.getPhoto = async () => {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', base64: true });
    const base64 = assets?.[0]?.base64;
    return base64 ? { base64 } : null;
  };
  return camera;
}
