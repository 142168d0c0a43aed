import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { hasLetters } from '../../src/domain/direction';
import { createNodeWorkflowContext } from '../node/nodeWorkflowContext';
import { importBytes, listBlockTexts } from '../testing/toolDocuments';
import { sampleTranslations } from './translations';

describe('sample translations', () => {
  it.each(['insurance-renewal.pdf', 'furniture-quote.docx'])(
    'cover every block of %s',
    async (name) => {
      const context = await createNodeWorkflowContext();
      const bytes = new Uint8Array(await readFile(path.join(__dirname, 'files', name)));
      const id = await importBytes(context, name, bytes);
      const texts = (await listBlockTexts(context, id)).filter(hasLetters);
      expect(texts.length).toBeGreaterThan(10);
      expect(
        texts.filter((text) => !sampleTranslations[text]?.es || !sampleTranslations[text].ar),
      ).toEqual([]);
    },
  );
});
