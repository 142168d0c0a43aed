import { PDFName, type PDFPage } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { nodeRuntime } from '../../../dev/node/nodeRuntime';
import {
  addMappedFont,
  readTestPage,
  showLines,
  showText,
} from '../../../dev/testing/handwrittenPdf';

const SCAN = 'q 600 0 0 800 0 0 cm /Scan Do Q\n';
const BODY = showLines(
  Array<string>(20).fill('The parties agree on the terms that are set out below.'),
  100,
  600,
);

async function addScan(page: PDFPage): Promise<void> {
  const pixels = { width: 8, height: 8, data: new Uint8Array(256).fill(255) };
  const image = await page.doc.embedJpg(await nodeRuntime.imageCodec.encodeImage(pixels, 'jpeg'));
  page.node.setXObject(PDFName.of('Scan'), image.ref);
}

describe('needsOcr', () => {
  it.each([
    ['a scan', SCAN, true],
    ['a scan with an invisible text layer', `${SCAN}3 Tr ${BODY}`, true],
    ['a scan that is drawn over its text layer', BODY + SCAN, true],
    ['a scan with a stamp in the margin', SCAN + showText('Scanned with a phone', 400, 20), true],
    ['text on a background picture', SCAN + BODY, false],
    ['a blank page', '', false],
  ])('decides on %s', async (_, content, expected) => {
    expect((await readTestPage({ content, customize: addScan })).needsOcr).toBe(expected);
  });

  it.each([
    [
      'a ligature that maps to NUL',
      BODY + showText('the Xnal offer', 100, 200, 'Mapped'),
      { X: '\0' },
    ],
    [
      'private-use characters',
      showText('ABBA BAAB', 100, 200, 'Mapped'),
      { A: '\ue001', B: '\ue002' },
    ],
    [
      'Cyrillic that maps to Latin-1',
      showText('ABBA '.repeat(8), 100, 200, 'Mapped'),
      { A: 'ï', B: 'ð' },
    ],
  ])('sends a page with %s to OCR, without blocks', async (_, content, mapping) => {
    const page = await readTestPage({
      content,
      customize: (pdfPage) => addMappedFont(pdfPage, mapping),
    });
    expect(page).toMatchObject({ needsOcr: true, blocks: [] });
  });

  it('reads a page whose only private-use character is a bullet', async () => {
    const page = await readTestPage({
      content: BODY + showText('X', 100, 200, 'Mapped') + showText('first item', 118, 200),
      customize: (pdfPage) => addMappedFont(pdfPage, { X: '\uf0b7' }),
    });
    expect(page.blocks.at(-1)).toMatchObject({ text: 'first item', style: { listMarker: '•' } });
  });
});
