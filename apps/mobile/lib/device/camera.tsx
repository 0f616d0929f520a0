import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraPreviewProps, Photo } from '@/lib/services/camera';

const MAX_SIDE_PIXELS = 2400;
const JPEG_QUALITY = 0.85;

/** Returns the URI of a new JPEG in the cache directory, at most MAX_SIDE_PIXELS on its long side. */
async function saveResizedCopy(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The size comes from the decoded image, which has its EXIF orientation applied.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_SIDE_PIXELS) {
    const size =
      image.width > image.height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS };
    image = await context.resize(size).renderAsync();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}

/** Loads the cache file at `uri` and deletes it, so that no unredacted image stays on disk. */
async function consumePhotoFile(uri: string): Promise<Photo> {
  const temporaryFiles = [new File(uri)];
  try {
    const resizedFile = new File(await saveResizedCopy(uri));
    temporaryFiles.push(resizedFile);
    return { base64: await resizedFile.base64() };
  } finally {
    for (const file of temporaryFiles) file.delete();
  }
}

function DeviceCameraPreview({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CameraPreviewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) throw new Error('takePhoto requires a mounted CameraView');
      const picture = await cameraRef.current.takePictureAsync();
      return consumePhotoFile(picture.uri);
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createDeviceCamera(): Camera {
  return {
    hasPermission: async () => (await ExpoCamera.getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
    Preview: DeviceCameraPreview,
    async pickPhoto() {
      // The system picker needs no permission and returns a copy in the cache directory.
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0] ? consumePhotoFile(assets[0].uri) : null;
    },
  };
}
