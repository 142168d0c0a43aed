import { Mutex } from 'async-mutex';
import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CameraPermission, CameraPreviewProps, CameraService, CameraSession } from '../camera';

/** Android decodes the whole picture for each frame, so it gets 5 megapixels rather than the most. */
const PICTURE_SIZE = Platform.select({ ios: 'Photo', default: '2592x1944' });
const PHOTO_QUALITY = 0.9;
const FRAME_QUALITY = 0.9;

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

function readAndDeleteFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}

async function captureFrame(view: CameraView, pixelWidth: number): Promise<Uint8Array> {
  // With `skipProcessing` as well, this call never resolves on Android.
  const picture = await view.takePictureAsync({ pictureRef: true, shutterSound: false });
  const manipulation = ImageManipulator.manipulate(picture);
  try {
    const image = await manipulation.resize({ width: pixelWidth }).renderAsync();
    const { uri } = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: FRAME_QUALITY })
      .finally(() => image.release());
    return await readAndDeleteFile(uri);
  } finally {
    manipulation.release();
    picture.release();
  }
}

async function capturePhoto(view: CameraView): Promise<Uint8Array> {
  const { uri } = await view.takePictureAsync({ quality: PHOTO_QUALITY });
  return readAndDeleteFile(uri);
}

function createSession(view: CameraView): CameraSession {
  // iOS throws if a picture is requested while another is in flight.
  const mutex = new Mutex();
  return {
    captureFrame: (pixelWidth) => mutex.runExclusive(() => captureFrame(view, pixelWidth)),
    capturePhoto: () => mutex.runExclusive(() => capturePhoto(view)),
  };
}

function ActivePreview({ isTorchOn, onSessionChange, onError }: CameraPreviewProps): ReactElement {
  // Automatic capture needs no touch, so the screen would lock in the middle of a scan.
  useKeepAwake();
  const viewRef = useRef<CameraView>(null);
  const sessionRef = useRef<CameraSession>(null);
  useEffect(() => () => onSessionChange(null), [onSessionChange]);

  // The event fires again whenever the camera restarts; one session keeps pictures in one queue.
  function handleReady(): void {
    if (viewRef.current) sessionRef.current ??= createSession(viewRef.current);
    onSessionChange(sessionRef.current);
  }

  return (
    <CameraView
      ref={viewRef}
      style={StyleSheet.absoluteFill}
      ratio="4:3"
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={handleReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const nativeCamera: CameraService = {
  getPermission: async () => toCameraPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toCameraPermission(await Camera.requestCameraPermissionsAsync()),
  Preview: (props) => (props.isActive ? <ActivePreview {...props} /> : null),
};
