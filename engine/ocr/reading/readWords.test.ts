import { describe, expect, it } from 'vitest';

import { nodeRuntime } from '../../../dev/node/nodeRuntime';
import { createScan } from '../../../dev/testing/scannedPages';
import { loadNumberReader } from '../numbers/numberReader';
import { withPageSource } from '../pageSource';
import type { LineReader } from '../tesseract/tesseract';
import { joinWords } from './lineWord';
import { readWordsWithRetry } from './readWords';

/** The line reader returns "reading0", "reading1" and so on, with each of `confidences` in turn. */
async function readWithConfidences(text: string, confidences: number[]): Promise<string> {
  const numberReader = await loadNumberReader(nodeRuntime);
  return withPageSource(nodeRuntime, await createScan([text]), async ({ segmenter }) => {
    const { image, lines } = segmenter.segmentPage(0);
    const [left, , right] = lines[0].bbox;
    const readings = confidences.map((confidence, index) => [
      { text: `reading${index}`, left, right, confidence, hasSpaceAfter: true },
    ]);
    const lineReader: LineReader = { readLine: async () => readings.shift() ?? [] };
    return joinWords(
      await readWordsWithRetry({ image, language: 'en', lineReader, numberReader }, lines[0]),
    );
  });
}

describe('readWordsWithRetry', () => {
  it('replaces a low-confidence reading of a short line with a confident one', async () => {
    expect(await readWithConfidences('2 / 3', [50, 0, 95])).toBe('reading2');
  });

  it('keeps the first reading when no retry is confident', async () => {
    expect(await readWithConfidences('2 / 3', [50, 82, 70])).toBe('reading0');
  });

  it('does not retry a long line', async () => {
    expect(await readWithConfidences('The tenant pays the rent', [50, 95])).toBe('reading0');
  });
});
