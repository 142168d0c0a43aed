import { PDFDict, PDFHexString, PDFName, type PDFPage } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { createTestPdf, showText } from '../../../dev/testing/handwrittenPdf';
import { writeTestPdf } from '../../../dev/testing/writtenPdf';
import { lookUp, lookUpDictionary } from '../objects/dictionaries';
import { loadPdf } from '../objects/pdfFile';

/** The item is nested, and is its own successor, as in a damaged file. */
function addOutline({ doc: { context, catalog } }: PDFPage, title: string): void {
  const item = context.nextRef();
  context.assign(item, context.obj({ Title: PDFHexString.fromText(title), Next: item }));
  catalog.set(PDFName.of('Outlines'), context.obj({ First: { First: item } }));
}

async function translateTitle(heading: string, title: string): Promise<string | undefined> {
  const source = await createTestPdf({
    content: showText(heading, 100, 600, 'Bold', 16),
    customize: (page) => addOutline(page, title),
  });
  const { bytes } = await writeTestPdf(source, (text) => text.replace(/notice period/i, 'Срок'));
  const { catalog } = await loadPdf(bytes);
  const item = ['Outlines', 'First', 'First'].reduce<PDFDict | undefined>(
    lookUpDictionary,
    catalog,
  );
  return (lookUp(item, 'Title') as PDFHexString).decodeText();
}

describe('an outline title', () => {
  it.each([
    ['equals it', 'Notice period', 'Notice period', 'Срок'],
    ['differs in case and spaces', 'NOTICE PERIOD', ' Notice  period', 'Срок'],
    ['has the same number', '2.1 Notice period', '2.1 Notice period', '2.1 Срок'],
    ['lacks its number', '2.1 Notice period', 'Notice period', 'Срок'],
    ['adds a number', 'Notice period', '2. Notice period', '2. Срок'],
  ])('takes the translation of a heading if it %s', async (_, heading, title, expected) => {
    expect(await translateTitle(heading, title)).toBe(expected);
  });

  it('stays unchanged if no block has its text', async () => {
    expect(await translateTitle('Notice period', 'Cover')).toBe('Cover');
  });
});
