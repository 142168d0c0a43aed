import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { listDocumentBlocks } from '../../src/storage/blockRepository';
import { importDocument } from '../../src/workflows/import/importDocument';
import { createMemoryFile } from '../memory/memoryServices';
import { createNodeWorkflowContext } from '../node/nodeWorkflowContext';
import { sampleTranslations } from './translations';

describe('sample translations', () => {
  it.each(['insurance-renewal.pdf', 'furniture-quote.docx'])(
    'cover every block of %s',
    async (name) => {
      const context = await createNodeWorkflowContext();
      const bytes = new Uint8Array(await readFile(path.join(__dirname, 'files', name)));
      const id = await importDocument(context, [createMemoryFile(name, bytes)], {
        maxFileBytes: Infinity,
      });
      const blocks = await context.database.read((session) => listDocumentBlocks(session, id));
      const texts = blocks.map(({ text }) => text).filter((text) => /\p{L}/u.test(text));
      expect(texts.length).toBeGreaterThan(10);
      expect(
        texts.filter((text) => !sampleTranslations[text]?.es || !sampleTranslations[text].ar),
      ).toEqual([]);
    },
  );
});
