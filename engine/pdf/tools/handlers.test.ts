import { PDFName, PDFString } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { createNodeEngine } from '../../../dev/node/nodeEngine';
import { createMarkedPdf } from '../../../dev/testing/markedPdf';

const engine = createNodeEngine();

async function openPdf(bytes: Uint8Array): Promise<string> {
  return (await engine.call('document.open', { bytes, fileName: 'form.pdf' })).handle;
}

describe('tools.inspect', () => {
  it.each([
    ['finds a signed field', { V: { ByteRange: [0, 1, 2, 3] } }, true],
    ['ignores a signature field that is not signed yet', {}, false],
  ])('%s', async (_, entries, expected) => {
    const bytes = await createMarkedPdf(['ALPHA'], ({ catalog, context }) => {
      const field = { FT: 'Sig', T: PDFString.of('Notary'), ...entries };
      catalog.set(PDFName.of('AcroForm'), context.obj({ Fields: [{ Kids: [field] }] }));
    });

    expect(await engine.call('tools.inspect', { handle: await openPdf(bytes) })).toEqual({
      hasCertificateSignature: expected,
      hasAttachments: false,
    });
  });

  it('finds an attachment of the whole document', async () => {
    const bytes = await createMarkedPdf(['ALPHA'], ({ catalog, context }) => {
      const EmbeddedFiles = { Names: [PDFString.of('source.txt'), { Type: 'Filespec' }] };
      catalog.set(PDFName.of('Names'), context.obj({ EmbeddedFiles }));
    });

    expect(await engine.call('tools.inspect', { handle: await openPdf(bytes) })).toMatchObject({
      hasAttachments: true,
    });
  });
});

describe('tools.assemble', () => {
  it('refuses a page tree in which an index would select the wrong page', async () => {
    const bytes = await createMarkedPdf(['ALPHA', 'BRAVO'], (document) =>
      document.getPage(0).node.delete(PDFName.Type),
    );
    const sources = [
      { handle: await openPdf(bytes), pages: [{ pageIndex: 0, rotation: 0 as const }] },
    ];

    await expect(engine.call('tools.assemble', { sources })).rejects.toMatchObject({
      code: 'damaged_file',
    });
  });
});
