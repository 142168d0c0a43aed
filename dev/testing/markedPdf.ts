/** Builds PDFs whose pages leave their marker in many objects, and checks results with qpdf. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PDFDocument, PDFName, PDFString, StandardFonts, type PDFRef } from 'pdf-lib';

import { assemblePdf } from '../../engine/pdf/tools/assemble/assemblePdf';
import { loadSourcePdf } from '../../engine/pdf/tools/assemble/sourcePdf';
import { selectUnrotated } from '../../src/workflows/pdfTools/editPdf';

/** Throws if qpdf reports an error or a warning. Returns its output. */
export function runQpdf(bytes: Uint8Array, options: string[]): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'twinleaf-qpdf-'));
  try {
    const filePath = path.join(directory, 'input.pdf');
    writeFileSync(filePath, bytes);
    return execFileSync('qpdf', [filePath, ...options], { encoding: 'latin1' });
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Returns every object as qpdf reads it, unreachable ones included, with streams decompressed. */
export function dumpWithQpdf(bytes: Uint8Array): string {
  return runQpdf(bytes, ['--qdf', '--object-streams=disable', '--preserve-unreferenced', '-']);
}

export async function assembleTestPdf(...parts: [Uint8Array, number[]][]): Promise<Uint8Array> {
  const selections = parts.map(async ([bytes, pageIndexes]) => ({
    source: await loadSourcePdf(bytes),
    pages: selectUnrotated(pageIndexes),
  }));
  return assemblePdf(await Promise.all(selections));
}

/** Every page draws its marker through a form, from one resource dictionary that all share. */
function addPages(document: PDFDocument, markers: string[]): void {
  const { context } = document;
  const forms = context.obj({});
  const font = document.embedStandardFont(StandardFonts.Helvetica).ref;
  const resources = context.register(context.obj({ Font: { Regular: font }, XObject: forms }));
  for (const [index, marker] of markers.entries()) {
    const form = context.flateStream(`BT /Regular 12 Tf 50 700 Td (${marker}) Tj ET`, {
      Subtype: 'Form',
      BBox: [0, 0, 600, 800],
      Resources: resources,
    });
    forms.set(PDFName.of(`Form${index}`), context.register(form));
    const { node } = document.addPage([600, 800]);
    node.set(PDFName.Resources, resources);
    node.set(
      PDFName.Contents,
      context.register(context.flateStream(`/P <</MCID 0>> BDC /Form${index} Do EMC`)),
    );
  }
}

/** Each page has a named destination, a bookmark, a note, and a link to the next page. */
function addNavigation(document: PDFDocument, markers: string[]): void {
  const { context, catalog } = document;
  const pages = document.getPages();
  const getName = (index: number): PDFString => PDFString.of(`section${index % pages.length}`);
  const outlineRef = context.nextRef();
  const itemRefs = pages.map(() => context.nextRef());
  for (const [index, { node }] of pages.entries()) {
    const Title = PDFString.of(markers[index]);
    const links = { Parent: outlineRef, Prev: itemRefs[index - 1], Next: itemRefs[index + 1] };
    context.assign(itemRefs[index], context.obj({ Title, Dest: getName(index), ...links }));
    const annotations = [
      { Subtype: 'Link', Rect: [0, 0, 50, 50], A: { S: 'GoTo', D: getName(index + 1) } },
      { Subtype: 'Text', Rect: [60, 0, 90, 30], Contents: Title },
    ];
    for (const annotation of annotations) node.addAnnot(context.register(context.obj(annotation)));
  }
  context.assign(
    outlineRef,
    context.obj({ First: itemRefs[0], Last: itemRefs.at(-1), Count: pages.length }),
  );
  catalog.set(PDFName.of('Outlines'), outlineRef);
  const names = pages.flatMap(({ ref }, index) => [getName(index), [ref, 'Fit']]);
  catalog.set(PDFName.of('Names'), context.obj({ Dests: { Names: names } }));
}

/** Each page has a field `applicant.nameN` whose value is its marker. XFA repeats all values. */
function addForm(document: PDFDocument, markers: string[]): void {
  const form = document.getForm();
  for (const [index, page] of document.getPages().entries()) {
    const field = form.createTextField(`applicant.name${index}`);
    field.setText(markers[index]);
    field.addToPage(page, { x: 50, y: 600 });
  }
  const { dict } = form.acroForm;
  dict.set(PDFName.of('DR'), document.getPage(0).node.get(PDFName.Resources)!);
  dict.set(PDFName.of('XFA'), document.context.register(document.context.stream(markers.join())));
}

/** One section spans all pages. It and its paragraphs repeat the markers as their text. */
function addTags(document: PDFDocument, markers: string[]): void {
  const { context, catalog } = document;
  const [rootRef, sectionRef] = [context.nextRef(), context.nextRef()];
  const paragraphRefs = document.getPages().map(({ node, ref }, index): PDFRef => {
    node.set(PDFName.of('StructParents'), context.obj(index));
    const ActualText = PDFString.of(markers[index]);
    return context.register(context.obj({ S: 'P', P: sectionRef, Pg: ref, K: 0, ActualText }));
  });
  const Alt = PDFString.of(markers.join());
  context.assign(sectionRef, context.obj({ S: 'Sect', P: rootRef, K: paragraphRefs, Alt }));
  const ParentTree = { Nums: paragraphRefs.flatMap((ref, index) => [index, [ref]]) };
  context.assign(rootRef, context.obj({ Type: 'StructTreeRoot', K: sectionRef, ParentTree }));
  catalog.set(PDFName.of('StructTreeRoot'), rootRef);
}

export async function createMarkedPdf(
  markers: string[],
  customize?: (document: PDFDocument) => void,
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  for (const addPart of [addPages, addNavigation, addForm, addTags]) addPart(document, markers);
  customize?.(document);
  return document.save({ updateFieldAppearances: false });
}
