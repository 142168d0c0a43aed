import { render } from '@testing-library/react-native';
import { Camera, type CameraViewProps } from 'expo-camera';

import type { CameraPreviewProps, CameraSession } from '../camera';
import { nativeCamera } from './nativeCamera';

const mockTakePicture = jest.fn();
const mockRelease = jest.fn();
const mockDeletedUris: string[] = [];

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component<CameraViewProps> {
    takePictureAsync = mockTakePicture;
    componentDidMount(): void {
      void Promise.resolve().then(this.props.onCameraReady);
    }
    render(): null {
      return null;
    }
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () => Uint8Array.of(uri.length),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

jest.mock('expo-image-manipulator', () => {
  const image = {
    saveAsync: async () => ({ uri: 'frame.jpg' }),
    release: () => mockRelease('image'),
  };
  const manipulation = {
    resize: () => ({ renderAsync: async () => image }),
    release: () => mockRelease('manipulation'),
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate: () => manipulation } };
});

const PICTURE = { uri: 'photo.jpg', release: () => mockRelease('picture') };

function renderPreview(props: Partial<CameraPreviewProps>): ReturnType<typeof render> {
  return render(
    <nativeCamera.Preview
      isActive
      isTorchOn={false}
      onError={jest.fn()}
      onSessionChange={jest.fn()}
      {...props}
    />,
  );
}

function startSession(): Promise<CameraSession> {
  return new Promise((resolve) =>
    renderPreview({ onSessionChange: (session) => session && resolve(session) }),
  );
}

beforeEach(() => {
  mockDeletedUris.length = 0;
  mockRelease.mockClear();
  mockTakePicture.mockReset().mockResolvedValue(PICTURE);
});

it('takes a frame silently', async () => {
  await (await startSession()).captureFrame(270);
  expect(mockTakePicture).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
});

it('releases the bitmaps and the file of a frame', async () => {
  await (await startSession()).captureFrame(270);
  expect(mockRelease.mock.calls.flat().sort()).toEqual(['image', 'manipulation', 'picture']);
  expect(mockDeletedUris).toEqual(['frame.jpg']);
});

it('starts a photo only after the frame in flight has ended', async () => {
  const session = await startSession();
  const finishedCounts: number[] = [];
  mockTakePicture.mockImplementation(async () => {
    finishedCounts.push(mockDeletedUris.length);
    return PICTURE;
  });
  await Promise.all([session.captureFrame(270), session.capturePhoto()]);
  expect(finishedCounts).toEqual([0, 1]);
  expect(mockDeletedUris).toEqual(['frame.jpg', 'photo.jpg']);
});

it('ends the session when the preview is removed', () => {
  const onSessionChange = jest.fn();
  renderPreview({ onSessionChange }).unmount();
  expect(onSessionChange).toHaveBeenLastCalledWith(null);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  (Camera.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue(response);
  expect(await nativeCamera.requestPermission()).toBe(expected);
});
