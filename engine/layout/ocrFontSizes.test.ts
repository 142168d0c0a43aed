import { describe, expect, it } from 'vitest';

import { createInput, createLine } from '../../dev/testing/layoutInputs';
import type { OcrSource } from '../../src/domain/blocks';
import { analyzeLayout } from './analyzeLayout';

function readFontSizes(ocrSource: OcrSource): (number | undefined)[] {
  const lines = [10, 10.9, 10, 6].map((fontSize, index) =>
    createLine('a sentence of its own.', 100, 200 + 50 * index, { fontSize }),
  );
  return analyzeLayout(createInput(lines, { ocrSource })).blocks.map(
    (block) => block.style.fontSize,
  );
}

describe('font sizes', () => {
  it('are evened out for OCR, except for small print', () => {
    expect(readFontSizes('device')).toEqual([10, 10, 10, 6]);
  });

  it('stay as the file states them', () => {
    expect(readFontSizes('native')).toEqual([10, 10.9, 10, 6]);
  });
});
