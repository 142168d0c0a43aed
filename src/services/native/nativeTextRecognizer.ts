import TextRecognition, {
  TextRecognitionScript,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';

import type { PlatformLine, PlatformScript } from '../../domain/recognition';
import type { TextRecognizer } from '../textRecognizer';

const ML_KIT_SCRIPTS: Record<PlatformScript, TextRecognitionScript> = {
  latin: TextRecognitionScript.LATIN,
  han: TextRecognitionScript.CHINESE,
  japanese: TextRecognitionScript.JAPANESE,
  korean: TextRecognitionScript.KOREAN,
  devanagari: TextRecognitionScript.DEVANAGARI,
};

/** ML Kit lists the corners clockwise from the top left of the text, however it is turned. */
function getAngle({ cornerPoints }: TextLine): number {
  if (!cornerPoints) return 0;
  const [start, end] = cornerPoints;
  return (Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI;
}

function toPlatformLine(line: TextLine): PlatformLine {
  const elements = line.elements.every(({ frame }) => frame) ? line.elements : [line];
  const words = elements.flatMap(({ text, frame }): PlatformLine['words'] => {
    if (!frame) return [];
    const { left, top, width, height } = frame;
    return [{ text, bbox: [left, top, left + width, top + height] }];
  });
  return { text: line.text, words, angle: getAngle(line) };
}

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri, script) {
    const { blocks } = await TextRecognition.recognize(imageUri, ML_KIT_SCRIPTS[script]);
    return blocks.flatMap((block) => block.lines.map(toPlatformLine));
  },
};
