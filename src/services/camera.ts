import type { ComponentType } from 'react';

/** Width over height of the preview, and of every picture. */
export const CAMERA_ASPECT_RATIO = 3 / 4;

/** After `denied` the app may ask again; after `blocked` only the system settings can grant it. */
export type CameraPermission = 'granted' | 'denied' | 'blocked';

/** Pictures are JPEG and are taken one at a time, in the order of the calls. */
export interface CameraSession {
  /** Takes a silent picture for edge detection. It may be larger than `pixelWidth`. */
  captureFrame(pixelWidth: number): Promise<Uint8Array>;
  capturePhoto(): Promise<Uint8Array>;
}

export interface CameraPreviewProps {
  /** False releases the camera, while another screen or app is in front. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called with a session when the camera has started, and with null when it has stopped. */
  onSessionChange(session: CameraSession | null): void;
  onError(error: unknown): void;
}

export interface CameraService {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent, which has `CAMERA_ASPECT_RATIO`. */
  Preview: ComponentType<CameraPreviewProps>;
}
