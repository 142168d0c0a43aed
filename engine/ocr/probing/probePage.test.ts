import { expect, it } from 'vitest';

import { nodeRuntime } from '../../../dev/node/nodeRuntime';
import { createScan } from '../../../dev/testing/scannedPages';
import type { LanguageCode } from '../../../src/domain/languages';
import { withPageSource } from '../pageSource';
import type { LineReader } from '../tesseract/tesseract';
import { probePage } from './probePage';

const SAMPLE_COUNT = 5;

/** The English model reads the samples with `englishConfidences` in order, and others with 0. */
async function listProbedLanguages(englishConfidences: number[]): Promise<LanguageCode[]> {
  const languages = new Set<LanguageCode>();
  const lineReader: LineReader = {
    async readLine(_, language) {
      languages.add(language);
      const confidence = language === 'en' ? (englishConfidences.shift() ?? 0) : 0;
      return [{ text: 'rent', left: 0, right: 100, confidence, hasSpaceAfter: true }];
    },
  };
  const imageBytes = await createScan(Array(SAMPLE_COUNT).fill('The tenant pays the rent'));
  await withPageSource(nodeRuntime, imageBytes, ({ segmenter }) =>
    probePage({ segmenter, lineReader, usesPhoneModels: true }, { rotation: 0 }),
  );
  return [...languages];
}

it('loads no other model when a larger sample confirms an inconclusive trial', async () => {
  expect(await listProbedLanguages([75, 75, 95, 95, 95])).toEqual(['en']);
});

it('tries the other scripts when the larger sample is inconclusive too', async () => {
  expect(await listProbedLanguages([75, 75, 75, 75, 75])).toContain('ar');
});
