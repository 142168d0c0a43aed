import { PDFName, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { createPdf, loadPdf, savePdf } from './pdfFile';

describe('savePdf', () => {
  it('drops unreachable objects and keeps reachable ones', async () => {
    const document = await createPdf();
    document.addPage();
    document.context.register(PDFString.of('orphan'));
    document.catalog.set(PDFName.of('Note'), document.context.register(PDFString.of('linked')));
    const text = Buffer.from(await savePdf(document)).toString('latin1');
    expect(text).toContain('linked');
    expect(text).not.toContain('orphan');
  });
});

describe('loadPdf', () => {
  it('rejects a file without a page tree as damaged', async () => {
    await expect(loadPdf(Buffer.from('%PDF-1.7\n1 0 obj <<>> endobj'))).rejects.toMatchObject({
      code: 'damaged_file',
    });
  });
});
