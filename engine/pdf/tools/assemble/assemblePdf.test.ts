import fc from 'fast-check';
import { PDFDocument, PDFName, PDFString, type PDFDict } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { createTestPdf, showText } from '../../../../dev/testing/handwrittenPdf';
import { listElements, lookUp, lookUpDictionary, lookUpNumber } from '../../objects/dictionaries';
import { extractWithPoppler } from '../../../../dev/testing/writtenPdf';
import { decodeText, listDictionaries, readTree } from '../pdfCollections';
import {
  assembleTestPdf,
  createMarkedPdf,
  dumpWithQpdf,
  runQpdf,
} from '../../../../dev/testing/markedPdf';
import { assemblePdf } from './assemblePdf';
import { loadSourcePdf } from './sourcePdf';

const MARKERS = ['ALPHA', 'BRAVO', 'CHARLIE', 'DELTA'];
const ALL_PAGES = [0, 1, 2, 3];

function listPageMarkers(bytes: Uint8Array): string[] {
  const pageTexts = extractWithPoppler(bytes).split('\f').slice(0, -1);
  return pageTexts.map((text) => text.trim().split(/\s/)[0]);
}

/** pdf-lib writes the values of fields as UTF-16 and their appearances as single bytes, in hex. */
function containsMarker(dump: string, marker: string): boolean {
  const encodings = [Buffer.from(marker), Buffer.from(marker, 'utf16le').swap16()];
  const forms = [marker, ...encodings.map((bytes) => bytes.toString('hex'))];
  return forms.some((form) => dump.toLowerCase().includes(form.toLowerCase()));
}

function listBookmarks(bytes: Uint8Array): [string, number][] {
  const { outlines } = JSON.parse(runQpdf(bytes, ['--json', '--json-key=outlines']));
  return outlines.map((item: { title: string; destpageposfrom1: number }) => [
    item.title,
    item.destpageposfrom1,
  ]);
}

/** Returns, for each page, the index of the page that each of its links leads to. */
async function listLinkTargets(bytes: Uint8Array): Promise<number[][]> {
  const { document, destinations } = await loadSourcePdf(bytes);
  const nodes: unknown[] = document.getPages().map(({ node }) => node);
  return document.getPages().map(({ node }) =>
    listDictionaries(node, 'Annots')
      .filter((annotation) => decodeText(lookUp(annotation, 'Subtype')) === 'Link')
      .map((link) => nodes.indexOf(destinations.findPage(link))),
  );
}

async function listFieldValues(bytes: Uint8Array): Promise<Record<string, string | undefined>> {
  const form = (await PDFDocument.load(bytes)).getForm();
  const names = form.getFields().map((field) => field.getName());
  return Object.fromEntries(names.map((name) => [name, form.getTextField(name).getText()]));
}

/** Returns the text of the tag that the parent tree gives for each page's content. */
async function listPageTags(bytes: Uint8Array): Promise<(string | undefined)[]> {
  const { document, structureParents } = await loadSourcePdf(bytes);
  return document.getPages().map(({ node }) => {
    const parents = structureParents.get(lookUpNumber(node, 'StructParents')!);
    const [element] = listElements(document.context.lookup(parents)) as PDFDict[];
    return lookUp(element, 'Pg') === node ? decodeText(lookUp(element, 'ActualText')) : undefined;
  });
}

describe('removing pages', () => {
  it('leaves the marker of a removed page in no object, for any selection and order', async () => {
    const source = await createMarkedPdf(MARKERS);
    const property = fc.asyncProperty(
      fc.shuffledSubarray(ALL_PAGES, { minLength: 1 }),
      async (pageIndexes) => {
        const bytes = await assembleTestPdf([source, pageIndexes]);
        const dump = dumpWithQpdf(bytes);
        const keptMarkers = pageIndexes.map((index) => MARKERS[index]);

        expect(listPageMarkers(bytes)).toEqual(keptMarkers);
        expect(MARKERS.filter((marker) => containsMarker(dump, marker))).toEqual(
          [...keptMarkers].sort(),
        );
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 12 });
  });

  it('keeps the bookmarks of the other pages', async () => {
    const bytes = await assembleTestPdf([await createMarkedPdf(MARKERS), [3, 0]]);

    expect(listBookmarks(bytes)).toEqual([
      ['ALPHA', 2],
      ['DELTA', 1],
    ]);
  });

  it('keeps the fields of the other pages', async () => {
    const bytes = await assembleTestPdf([await createMarkedPdf(MARKERS), [3, 0]]);

    expect(await listFieldValues(bytes)).toEqual({
      'applicant.name0': 'ALPHA',
      'applicant.name3': 'DELTA',
    });
  });

  it('keeps the tags of the other pages', async () => {
    const bytes = await assembleTestPdf([await createMarkedPdf(MARKERS), [3, 0]]);

    expect(await listPageTags(bytes)).toEqual(['DELTA', 'ALPHA']);
  });

  it('removes only the links to removed pages', async () => {
    const bytes = await assembleTestPdf([await createMarkedPdf(MARKERS), [0, 2, 3]]);

    expect(await listLinkTargets(bytes)).toEqual([[], [2], [0]]);
  });

  it('moves the children of a removed bookmark up a level', async () => {
    const source = await createMarkedPdf(MARKERS, ({ catalog }) => {
      const first = lookUpDictionary(lookUpDictionary(catalog, 'Outlines'), 'First')!;
      first.set(PDFName.of('First'), first.get(PDFName.of('Next'))!);
      first.delete(PDFName.of('Next'));
    });

    expect(listBookmarks(await assembleTestPdf([source, [1, 2]]))).toEqual([
      ['BRAVO', 1],
      ['CHARLIE', 2],
    ]);
  });

  it('keeps the resources that a form without its own takes from the page', async () => {
    const source = await createTestPdf(
      {
        content: '/Inner Do',
        customize({ doc: { context }, node }) {
          const form = context.stream(showText('Inherited', 50, 700, 'Bold'), {
            Subtype: 'Form',
            BBox: [0, 0, 600, 800],
          });
          node.setXObject(PDFName.of('Inner'), context.register(form));
        },
      },
      { content: showText('Removed', 50, 700, 'Mono') },
    );
    const dump = dumpWithQpdf(await assembleTestPdf([source, [0]]));

    expect(dump).toContain('Helvetica-Bold');
    expect(dump).not.toContain('Courier');
  });

  it('refuses to remove every page', async () => {
    await expect(assembleTestPdf([await createMarkedPdf(MARKERS), []])).rejects.toMatchObject({
      code: 'invalid_page_range',
    });
  });

  it('leaves the source unchanged for the next part of a split', async () => {
    const source = await loadSourcePdf(await createMarkedPdf(MARKERS));
    const pages = [{ pageIndex: 1, rotation: 90 as const }];
    const first = await assemblePdf([{ source, pages }]);
    await assemblePdf([{ source, pages: [{ pageIndex: 2, rotation: 0 }] }]);

    expect(await assemblePdf([{ source, pages }])).toEqual(first);
  });
});

describe('reordering and rotating', () => {
  it('keeps links on their targets', async () => {
    const bytes = await assembleTestPdf([await createMarkedPdf(MARKERS), [3, 2, 1, 0]]);

    expect(await listLinkTargets(bytes)).toEqual([[3], [0], [1], [2]]);
  });

  it('adds to a rotation that the page inherits', async () => {
    const bytes = await createMarkedPdf(['ALPHA', 'BRAVO'], ({ catalog, context }) =>
      catalog.Pages().set(PDFName.Rotate, context.obj(270)),
    );
    const pages = [
      { pageIndex: 0, rotation: 180 as const },
      { pageIndex: 1, rotation: 0 as const },
    ];
    const result = await PDFDocument.load(
      await assemblePdf([{ source: await loadSourcePdf(bytes), pages }]),
    );

    expect(result.getPages().map((page) => page.getRotation().angle)).toEqual([90, 270]);
  });

  it('copies a chain of bookmarks that is longer than the call stack', async () => {
    const source = await createMarkedPdf(['ALPHA'], ({ catalog, context }) => {
      let ref = context.register(context.obj({ Title: PDFString.of('Last') }));
      for (let count = 0; count < 20_000; count++)
        ref = context.register(context.obj({ Next: ref }));
      catalog.set(PDFName.of('Outlines'), context.obj({ First: ref }));
    });

    expect(Buffer.from(await assembleTestPdf([source, [0]])).includes('(Last)')).toBe(true);
  });
});

describe('merging', () => {
  async function mergeTwoFiles(
    customize?: Parameters<typeof createMarkedPdf>[1],
  ): Promise<Uint8Array> {
    return assembleTestPdf(
      [await createMarkedPdf(['ALPHA', 'BRAVO'], customize), [0, 1]],
      [await createMarkedPdf(['CHARLIE', 'DELTA'], customize), [0, 1]],
    );
  }

  it('writes a file in which qpdf finds no fault', async () => {
    expect(runQpdf(await mergeTwoFiles(), ['--check'])).toContain(
      'No syntax or stream encoding errors',
    );
  });

  it('keeps the values of fields with equal names separate', async () => {
    expect(await listFieldValues(await mergeTwoFiles())).toEqual({
      'applicant.name0': 'ALPHA',
      'applicant.name1': 'BRAVO',
      'applicant_2.name0': 'CHARLIE',
      'applicant_2.name1': 'DELTA',
    });
  });

  it('keeps fields separate when a merged file is merged again', async () => {
    const merged = await mergeTwoFiles();
    const values = await listFieldValues(
      await assembleTestPdf([merged, ALL_PAGES], [merged, ALL_PAGES]),
    );

    expect(Object.values(values)).toEqual([...MARKERS, ...MARKERS]);
  });

  it('points bookmarks at the new page numbers', async () => {
    expect(listBookmarks(await mergeTwoFiles())).toEqual(
      MARKERS.map((marker, index) => [marker, index + 1]),
    );
  });

  it('keeps links inside their own document when destinations have equal names', async () => {
    expect(await listLinkTargets(await mergeTwoFiles())).toEqual([[1], [0], [3], [2]]);
  });

  it('keeps every named destination, sorted by name', async () => {
    const { catalog } = await PDFDocument.load(await mergeTwoFiles());
    const entries = readTree(
      lookUpDictionary(lookUpDictionary(catalog, 'Names'), 'Dests'),
      'Names',
    );

    expect(entries.map(([name]) => decodeText(name))).toEqual([
      'section0',
      'section0_2',
      'section1',
      'section1_2',
    ]);
  });

  it('keeps each page with its own tags', async () => {
    expect(await listPageTags(await mergeTwoFiles())).toEqual(MARKERS);
  });

  it('keeps hidden layers hidden', async () => {
    const bytes = await mergeTwoFiles((document) => {
      const { catalog, context } = document;
      const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of('Notes') }));
      catalog.set(
        PDFName.of('OCProperties'),
        context.obj({ OCGs: [layer], D: { BaseState: 'OFF' } }),
      );
      const { node } = document.getPage(0);
      node.Resources()!.set(PDFName.of('Properties'), context.obj({ Notes: layer }));
      node.addContentStream(
        context.register(context.stream(`/OC /Notes BDC ${showText('Hidden', 50, 100)} EMC`)),
      );
    });

    expect(dumpWithQpdf(bytes)).toContain('(Hidden)');
    expect(extractWithPoppler(bytes)).not.toContain('Hidden');
  });
});
