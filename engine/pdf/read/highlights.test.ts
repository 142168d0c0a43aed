import { describe, expect, it } from 'vitest';

import { readTestPage, showText } from '../../../dev/testing/handwrittenPdf';

const TEXT = showText('Read the terms', 100, 600);

async function readHighlights(drawing: string): Promise<(string | undefined)[]> {
  const { blocks } = await readTestPage({ content: `1 1 0 rg ${drawing} 0 g ${TEXT}` });
  return blocks[0].codes.map((code) => code.style?.highlight);
}

describe('a fill behind text', () => {
  it('is a highlight if it begins and ends with words', async () => {
    expect(await readHighlights('143.5 597 25.5 12 re f')).toEqual(['#ffff00']);
  });

  it('is shading if it is wider than its words', async () => {
    expect(await readHighlights('90 597 300 12 re f')).toEqual([]);
  });

  it('is shading if it lies along a longer rule', async () => {
    expect(await readHighlights('143.5 597 25.5 12 re f 50 609 400 .5 re f')).toEqual([]);
  });
});
