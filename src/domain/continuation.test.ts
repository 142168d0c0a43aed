import { describe, expect, it } from 'vitest';

import type { Block } from './blocks';
import { markPageContinuation } from './continuation';

function createBlock(text: string, overrides: Partial<Block> = {}, lastLineWidth = 400): Block {
  const lines = [400, lastLineWidth].map((width) => ({
    bbox: [0, 0, width, 10],
    ascent: 8,
    words: [],
  }));
  const geometry = { lines, container: [0, 0, 400, 700], angle: 0 };
  return {
    text,
    kind: 'paragraph',
    style: { fontSize: 10 },
    geometry,
    isTranslatable: true,
    continuesPrevious: false,
    ...overrides,
  } as Block;
}

describe('markPageContinuation', () => {
  it('links an unfinished sentence across the footer and the header', () => {
    const previous = [createBlock('The rent is due on the'), createBlock('1', { kind: 'footer' })];
    const blocks = [createBlock('Lease', { kind: 'header' }), createBlock('first of the month.')];
    expect(markPageContinuation(previous, blocks).map((block) => block.continuesPrevious)).toEqual([
      false,
      true,
    ]);
  });

  it('links an unfinished sentence past a footnote', () => {
    const footnote = createBlock('1 See the annex.', { style: { fontSize: 8 } });
    const previous = [createBlock('The rent is due on the'), footnote];
    const [next] = markPageContinuation(previous, [createBlock('first of the month.')]);
    expect(next.continuesPrevious).toBe(true);
  });

  it.each([
    [
      'a full line in a script without case',
      createBlock('يدفع المستأجر'),
      createBlock('الإيجار.'),
      true,
    ],
    [
      'a short line in a script without case',
      createBlock('يدفع المستأجر', {}, 100),
      createBlock('الإيجار.'),
      false,
    ],
    ['a finished sentence', createBlock('He said "Pay."'), createBlock('then he left'), false],
    [
      'a footnote',
      createBlock('See the', { style: { fontSize: 7 } }),
      createBlock('rent is due'),
      false,
    ],
    ['a heading', createBlock('Rent', { kind: 'heading' }), createBlock('rent is due'), false],
  ])('decides on %s', (_, previous, next, expected) => {
    expect(markPageContinuation([previous], [next])[0].continuesPrevious).toBe(expected);
  });
});
