/** Indirect references through which content of a removed page could reach the result. */
import { PDFName, PDFString, type PDFDocument } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { assembleTestPdf, createMarkedPdf, dumpWithQpdf } from '../../../../dev/testing/markedPdf';
import { lookUpDictionary } from '../../objects/dictionaries';

const MARKERS = ['ALPHA', 'BRAVO'];

type Customization = (document: PDFDocument) => void;

async function dumpSelection(pageIndexes: number[], customize: Customization): Promise<string> {
  const source = await createMarkedPdf(MARKERS, customize);
  return dumpWithQpdf(await assembleTestPdf([source, pageIndexes]));
}

function addSignatureField(document: PDFDocument): void {
  const { catalog, context } = document;
  const Reference = [{ TransformMethod: 'FieldMDP', Data: context.trailerInfo.Root }];
  const field = { Subtype: 'Widget', FT: 'Sig', Rect: [0, 0, 0, 0], V: { Reference } };
  const ref = context.register(context.obj({ ...field, T: PDFString.of('signature') }));
  document.getPage(0).node.addAnnot(ref);
  catalog.getOrCreateAcroForm().addField(ref);
}

/** Each page has an attachment annotation, whose file the catalog lists too. */
function addPageAttachments(document: PDFDocument): void {
  const { catalog, context } = document;
  const Names = document.getPages().flatMap(({ node }, index) => {
    const name = PDFString.of(`file${index}.txt`);
    const content = context.register(context.stream(`Attached to ${MARKERS[index]}`));
    const FS = context.register(context.obj({ Type: 'Filespec', F: name, EF: { F: content } }));
    node.addAnnot(
      context.register(context.obj({ Subtype: 'FileAttachment', Rect: [0, 0, 9, 9], FS })),
    );
    return [name, FS];
  });
  lookUpDictionary(catalog, 'Names')!.set(PDFName.of('EmbeddedFiles'), context.obj({ Names }));
}

/** Word processors and invoicing tools attach the source of the whole document. */
function addDocumentAttachment({ catalog, context }: PDFDocument): void {
  const name = PDFString.of('source.txt');
  const content = context.register(context.stream(`Attached ${MARKERS.join()}`));
  const file = context.register(context.obj({ Type: 'Filespec', F: name, EF: { F: content } }));
  const tree = context.obj({ Names: [name, file] });
  lookUpDictionary(catalog, 'Names')!.set(PDFName.of('EmbeddedFiles'), tree);
}

function addPageLayers(document: PDFDocument): void {
  const { catalog, context } = document;
  const OCGs = MARKERS.map((marker) =>
    context.register(context.obj({ Type: 'OCG', Name: PDFString.of(`Layer ${marker}`) })),
  );
  catalog.set(PDFName.of('OCProperties'), context.obj({ OCGs, D: { Order: OCGs, OFF: OCGs } }));
  for (const [index, { node }] of document.getPages().entries()) {
    const annotation = { Subtype: 'Square', Rect: [0, 0, 9, 9], OC: OCGs[index] };
    node.addAnnot(context.register(context.obj(annotation)));
  }
}

/** Tools that copy pages without the catalog leave such fields. */
function addUnlistedFields(document: PDFDocument): void {
  const { context } = document;
  const groupRef = context.nextRef();
  const Kids = document.getPages().map(({ node }, index) => {
    const Parent = context.nextRef();
    const widget = context.register(context.obj({ Subtype: 'Widget', Rect: [0, 0, 9, 9], Parent }));
    const field = { FT: 'Tx', T: PDFString.of(`line${index}`), V: PDFString.of(MARKERS[index]) };
    context.assign(Parent, context.obj({ ...field, Parent: groupRef, Kids: [widget] }));
    node.addAnnot(widget);
    return Parent;
  });
  context.assign(groupRef, context.obj({ T: PDFString.of('address'), Kids }));
}

/** A mail merge records the recipient of each page in a tree of document parts. */
function addDocumentParts(document: PDFDocument): void {
  const { context } = document;
  const Parent = context.nextRef();
  const parts = document.getPages().map(({ node }, index) => {
    const DPM = { Recipient: PDFString.of(MARKERS[index]) };
    const ref = context.register(context.obj({ Type: 'DPart', Parent, DPM }));
    node.set(PDFName.of('DPart'), ref);
    return ref;
  });
  context.assign(Parent, context.obj({ Type: 'DPart', DParts: [parts] }));
}

describe('a removed page', () => {
  it.each<[string, Customization]>([
    ['the catalog that a signature refers to', addSignatureField],
    ['its attachment', addPageAttachments],
    ['an attachment of the whole document', addDocumentAttachment],
    ['the name of its layer', addPageLayers],
    ['a field that the form does not list', addUnlistedFields],
    ['its document part', addDocumentParts],
  ])('does not remain in %s', async (_name, customize) => {
    expect((await dumpSelection([0], customize)).includes('BRAVO')).toBe(false);
  });
});

describe('a kept page', () => {
  it('keeps its attachment', async () => {
    expect(await dumpSelection([0], addPageAttachments)).toContain('Attached to ALPHA');
  });

  it('keeps its layer hidden', async () => {
    const dump = await dumpSelection([0], addPageLayers);

    expect(dump).toContain('Layer ALPHA');
    expect(dump).toMatch(/\/OFF \[\s+\d+ 0 R\s+\]/);
  });
});

describe('merging', () => {
  it('keeps the attachments of whole documents', async () => {
    const source = await createMarkedPdf(MARKERS, addDocumentAttachment);
    const dump = dumpWithQpdf(await assembleTestPdf([source, [0, 1]], [source, [0, 1]]));

    expect(dump.match(/Attached ALPHA,BRAVO/g)).toHaveLength(2);
  });
});
