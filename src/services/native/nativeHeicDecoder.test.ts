import { nativeHeicDecoder } from './nativeHeicDecoder';

const mockResize = jest.fn();
const mockPhotoSize = { width: 0, height: 0 };

jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo' }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: jest.fn(() => ({
    write: jest.fn(),
    delete: jest.fn(),
    bytes: async () => new Uint8Array(),
  })),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { PNG: 'png' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        ...mockPhotoSize,
        release: jest.fn(),
        saveAsync: async () => ({}),
      }),
    }),
  },
}));

beforeEach(() => mockResize.mockClear());

it('scales a photo of 48 megapixels down to 16', async () => {
  Object.assign(mockPhotoSize, { width: 6048, height: 8064 });

  await nativeHeicDecoder.convertToPng(new Uint8Array());

  expect(mockResize).toHaveBeenCalledWith({ width: 3464 });
});

it('keeps the pixels of a photo of 12 megapixels', async () => {
  Object.assign(mockPhotoSize, { width: 3024, height: 4032 });

  await nativeHeicDecoder.convertToPng(new Uint8Array());

  expect(mockResize).not.toHaveBeenCalled();
});
