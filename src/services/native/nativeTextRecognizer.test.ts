import type { TextLine } from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';

import type { TextRecognizer } from '../textRecognizer';

const recognize = jest.fn();
NativeModules.TextRecognition = { recognize };
const { nativeTextRecognizer } = jest.requireActual<{ nativeTextRecognizer: TextRecognizer }>(
  './nativeTextRecognizer',
);

const FRAME = { left: 10, top: 20, width: 100, height: 30 };

function respondWith(line: Partial<TextLine>): void {
  recognize.mockResolvedValue({
    blocks: [{ lines: [{ text: 'Total', frame: FRAME, elements: [], ...line }] }],
  });
}

it('passes the script by its ML Kit name and returns word boxes', async () => {
  respondWith({ elements: [{ text: 'Total', frame: FRAME }] });
  const lines = await nativeTextRecognizer.recognizeLines('file:///page.jpg', 'han');
  expect(recognize).toHaveBeenLastCalledWith('file:///page.jpg', 'Chinese');
  expect(lines).toEqual([
    { text: 'Total', angle: 0, words: [{ text: 'Total', bbox: [10, 20, 110, 50] }] },
  ]);
});

it('takes the angle of a line from its first two corners', async () => {
  respondWith({
    cornerPoints: [
      { x: 110, y: 50 },
      { x: 10, y: 50 },
      { x: 10, y: 20 },
      { x: 110, y: 20 },
    ],
  });
  expect((await nativeTextRecognizer.recognizeLines('file:///page.jpg', 'latin'))[0].angle).toBe(
    180,
  );
});

it('uses the frame of the line when an element has none', async () => {
  respondWith({ text: 'Total due', elements: [{ text: 'Total', frame: FRAME }, { text: 'due' }] });
  const [{ words }] = await nativeTextRecognizer.recognizeLines('file:///page.jpg', 'latin');
  expect(words).toEqual([{ text: 'Total due', bbox: [10, 20, 110, 50] }]);
});
