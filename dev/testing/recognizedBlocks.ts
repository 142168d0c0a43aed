import type { Block } from '../../src/domain/blocks';
import type { Box } from '../../src/domain/geometry';

const CHARACTER_WIDTH = 5;
const LINE_HEIGHT = 12;

/** Returns a block of one line at `top`, as OCR yields it. */
export function createRecognizedBlock(text: string, top = 0, uncertainText?: string): Block {
  const getBox = (start: number, end: number): Box => [
    start * CHARACTER_WIDTH,
    top,
    end * CHARACTER_WIDTH,
    top + LINE_HEIGHT,
  ];
  const words = [...text.matchAll(/\S+/g)].map(({ index: start, 0: word }) => ({
    start,
    end: start + word.length,
    bbox: getBox(start, start + word.length),
    ...(word === uncertainText && { isUncertain: true }),
  }));
  const bbox = getBox(0, text.length);
  return {
    anchor: `b${top}`,
    kind: 'paragraph',
    text,
    codes: [],
    bbox,
    geometry: { lines: [{ bbox, ascent: 9, words }], container: bbox, angle: 0 },
    tableRef: null,
    direction: 'ltr',
    style: {},
    ocrSource: 'device',
    confidence: 90,
    isTranslatable: true,
    continuesPrevious: false,
  };
}
