import type { ComponentType, Ref } from 'react';

/** A JPEG resized for upload. It exists in memory only, because it may show a card number. */
export interface Photo {
  base64: string;
}

export interface CameraPreviewHandle {
  takePhoto(): Promise<Photo>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraPreviewHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  /** Resolves to the current permission without prompting. */
  hasPermission(): Promise<boolean>;
  /** Prompts where the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** The live preview. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
  /** Opens the photo library. Resolves to null on cancel; rejects when the file cannot be decoded. */
  pickPhoto(): Promise<Photo | null>;
}
