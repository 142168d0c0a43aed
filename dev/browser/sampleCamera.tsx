import { Asset } from 'expo-asset';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
} from '../../src/services/camera';
import { SAMPLE_PHOTOS } from '../samples/samples';

const PHOTO_URIS = SAMPLE_PHOTOS.map(({ assetModule }) => Asset.fromModule(assetModule).uri);

/** Points at the sample photos in turn: each capture turns the page, and the last one stays. */
function createPreview(photos: Promise<Uint8Array>[]): CameraService['Preview'] {
  return function SamplePreview({ isActive, onSessionChange }: CameraPreviewProps): ReactElement {
    const photoIndexRef = useRef(0);
    const [photoIndex, setPhotoIndex] = useState(0);

    useEffect(() => {
      if (!isActive) return;
      onSessionChange({
        captureFrame: () => photos[photoIndexRef.current],
        capturePhoto() {
          const photo = photos[photoIndexRef.current];
          photoIndexRef.current = Math.min(photoIndexRef.current + 1, photos.length - 1);
          setPhotoIndex(photoIndexRef.current);
          return photo;
        },
      });
      return () => onSessionChange(null);
    }, [isActive, onSessionChange]);

    return <Image source={{ uri: PHOTO_URIS[photoIndex] }} style={StyleSheet.absoluteFill} />;
  };
}

function FailingPreview({ onError }: CameraPreviewProps): null {
  useEffect(() => onError(new Error('The camera is in use.')), [onError]);
  return null;
}

/**
 * `?camera=denied` or `?camera=blocked` in the preview's address refuses the permission, and
 * `?camera=failed` reports a camera that does not start.
 */
export function createSampleCamera(): CameraService {
  const setting = new URLSearchParams(window.location.search).get('camera');
  const permission: CameraPermission =
    setting === 'denied' || setting === 'blocked' ? setting : 'granted';
  // Loaded up front, so that the camera works with the network off, as a real one does.
  const photos = PHOTO_URIS.map(
    async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  );
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    Preview: setting === 'failed' ? FailingPreview : createPreview(photos),
  };
}
