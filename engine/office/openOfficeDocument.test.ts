import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';

import { nodeRuntime, silentCallContext } from '../../dev/node/nodeRuntime';
import { AppError } from '../../src/domain/errors';
import { rejectCompoundFile } from './openOfficeDocument';
import {
  MAX_ENTRY_COUNT,
  MAX_TAG_COUNT,
  MAX_UNPACKED_BYTES,
  MAX_XML_DEPTH,
} from './package/limits';
import { createXlsx } from './testing/excelFixtures';
import {
  readOfficeFile,
  readZipEntry,
  translateOfficeFile,
} from '../../dev/testing/officeTestDriver';
import { createPackage, createRoot, OFFICE_CONTENT_TYPE } from './testing/packageFixtures';
import { createPptx, createShape } from './testing/slideFixtures';
import { translatePages } from './testing/translatePages';
import {
  createDocx,
  createField,
  createParagraph,
  createRun,
  createTable,
} from './testing/wordFixtures';

const DOCUMENT = 'word/document.xml';
const HELLO = createParagraph('Hello');

async function replaceEntry(
  source: Promise<Uint8Array>,
  name: string,
  content: string | Uint8Array,
): Promise<Uint8Array> {
  const archive = await JSZip.loadAsync(await source);
  return archive.file(name, content).generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}

function expectErrorCode(bytes: Uint8Array | Promise<Uint8Array>, code: string): Promise<void> {
  return expect(readOfficeFile(bytes)).rejects.toMatchObject({ code });
}

describe('opening', () => {
  it('reads and writes strict files whatever their prefixes', async () => {
    const xml =
      '<document xmlns="http://purl.oclc.org/ooxml/wordprocessingml/main" xmlns:n="http://purl.oclc.org/ooxml/wordprocessingml/main"><body><p><r><t>Hi</t></r></p></body></document>';
    const { markups, readPart } = await translateOfficeFile(
      replaceEntry(createDocx(''), DOCUMENT, xml),
    );
    expect(markups).toEqual(['HI']);
    expect(await readPart(DOCUMENT)).toContain('<n:lang n:val="es-ES"/>');
  });

  it('reads a part in UTF-16', async () => {
    const xml = `\ufeff${createRoot('w:document', `<w:body>${createParagraph('Año')}</w:body>`)}`;
    const { markups } = await readOfficeFile(
      replaceEntry(createDocx(''), DOCUMENT, Buffer.from(xml, 'utf16le')),
    );
    expect(markups).toEqual(['Año']);
  });

  it.each([
    ['w:document', `${OFFICE_CONTENT_TYPE}.wordprocessingml.template.main+xml`, 'dotx'],
    ['workbook', 'application/vnd.ms-excel.sheet.macroEnabled.main+xml', 'xlsm'],
    ['p:presentation', `${OFFICE_CONTENT_TYPE}.presentationml.slideshow.main+xml`, 'ppsx'],
  ])('names the extension of a %s with type %s', async (rootName, contentType, expected) => {
    const { info } = await readOfficeFile(
      createPackage({ 'main.xml': { content: createRoot(rootName, ''), contentType } }),
    );
    expect(info.fileExtension).toBe(expected);
  });

  it('lists a picture before the next block and returns its pixels', async () => {
    const png = await nodeRuntime.imageCodec.encodeImage(
      { width: 2, height: 1, data: new Uint8Array(8) },
      'png',
    );
    const drawing =
      '<w:r><w:drawing><wp:extent cx="254000" cy="127000"/><a:blip r:embed="i"/></w:drawing></w:r>';
    const { pages, document } = await readOfficeFile(
      createDocx(HELLO + createParagraph(drawing) + HELLO, [['i', 'image', 'a.png']], {
        'word/a.png': { content: png },
      }),
    );
    expect(pages[0].figures).toMatchObject([{ width: 20, height: 10, blockIndex: 1 }]);
    expect(await document.readFigure(pages[0].figures[0].anchor)).toMatchObject({
      format: 'png',
      width: 2,
      height: 1,
    });
  });
});

describe('writing', () => {
  it('leaves parts without text byte-identical', async () => {
    const styles = createRoot('w:styles', "<!-- kept --><w:style  w:styleId='a' ></w:style>");
    const source = createDocx(HELLO, [['s', 'styles', 'styles.xml']], {
      'word/styles.xml': { content: styles },
    });
    const { readPart } = await translateOfficeFile(source, { language: 'ar' });
    expect(await readPart('word/styles.xml')).toBe(styles);
  });

  it('gives the same bytes when an opened document is written twice', async () => {
    const { document, info, pages } = await readOfficeFile(createDocx(HELLO));
    const translation = {
      pages: translatePages(info, pages, () => 'Hola'),
      targetLanguage: 'es',
      content: 'interleaved',
    } as const;
    const first = await document.writeTranslation(translation, silentCallContext);
    expect(await document.writeTranslation(translation, silentCallContext)).toEqual(first);
    expect(await document.readPages([0], silentCallContext)).toEqual(pages);
  });

  it('does not write a translation whose source text is not at its anchor', async () => {
    const other = await readOfficeFile(createDocx(createParagraph('Goodbye')));
    const { document } = await readOfficeFile(createDocx(HELLO));
    const pages = translatePages(other.info, other.pages, () => 'Adiós');
    const { bytes, report } = await document.writeTranslation(
      { pages, targetLanguage: 'es', content: 'translated' },
      silentCallContext,
    );
    expect(report).toEqual([{ pageIndex: 0, anchor: '0', outcome: 'untranslated' }]);
    expect((await readOfficeFile(bytes)).markups).toEqual(['Hello']);
  });
});

describe('refusing', () => {
  it('refuses a ZIP archive that is not an Office file', async () => {
    await expectErrorCode(
      new JSZip().file('a.txt', 'a').generateAsync({ type: 'uint8array' }),
      'unsupported_type',
    );
  });

  it('refuses a truncated archive', async () => {
    await expectErrorCode((await createDocx(HELLO)).slice(0, -60), 'damaged_file');
  });

  it('refuses truncated XML instead of dropping its end', async () => {
    const xml = createRoot('w:document', `<w:body>${HELLO}</w:body>`).replace(
      '</w:body></w:document>',
      '',
    );
    await expectErrorCode(replaceEntry(createDocx(''), DOCUMENT, xml), 'damaged_file');
  });

  it('refuses entity declarations', async () => {
    const xml = `<!DOCTYPE d [<!ENTITY a "b">]>${createRoot('w:document', createParagraph('&a;'))}`;
    await expectErrorCode(replaceEntry(createDocx(''), DOCUMENT, xml), 'damaged_file');
  });

  it('refuses XML that is too deep', async () => {
    await expectErrorCode(
      createDocx('<w:sdt>'.repeat(MAX_XML_DEPTH) + '</w:sdt>'.repeat(MAX_XML_DEPTH)),
      'file_too_complex',
    );
  });

  it('refuses too many tags', async () => {
    await expectErrorCode(createDocx('<a/>'.repeat(MAX_TAG_COUNT)), 'file_too_complex');
  });

  it('refuses too many entries', async () => {
    const archive = new JSZip();
    for (let index = 0; index <= MAX_ENTRY_COUNT; index += 1) archive.file(`${index}`, '');
    await expectErrorCode(archive.generateAsync({ type: 'uint8array' }), 'file_too_complex');
  });

  it('refuses a part that unpacks past the limit', async () => {
    await expectErrorCode(
      replaceEntry(createDocx(''), DOCUMENT, new Uint8Array(MAX_UNPACKED_BYTES + 1)),
      'file_too_complex',
    );
  });

  it.each([
    ['EncryptedPackage', 'encrypted_office_file'],
    ['WordDocument', 'legacy_office_format'],
    ['Workbook', 'legacy_office_format'],
    ['PowerPoint Document', 'legacy_office_format'],
    ['Catalog', 'unsupported_type'],
  ])('names the cause for a compound file with the stream %s', (streamName, code) => {
    const bytes = new Uint8Array(2048);
    bytes.set(Buffer.from(streamName, 'utf16le'), 1152);
    expect(() => rejectCompoundFile(bytes)).toThrow(expect.objectContaining({ code }));
  });
});

describe('unusual XML', () => {
  const attributeValues = fc.constantFrom(
    '',
    '-1',
    '0',
    '1e99',
    'NaN',
    '__proto__',
    'constructor',
    '99999999',
  );
  const tableSettings =
    '<mergeCells><mergeCell ref="A1:B2"/></mergeCells><cols><col min="1" max="2" width="3"/></cols>';

  it.each([
    [
      DOCUMENT,
      createDocx(
        createTable([
          [createParagraph(createRun('a', '<w:sz w:val="8"/>') + createField('REF a', 'b'))],
        ]),
      ),
    ],
    [
      'xl/sheet1.xml',
      createXlsx([
        {
          rows: [
            ['a', 1],
            [{ formula: 'A1&B1' }, 'b'],
          ],
          settings: tableSettings,
        },
      ]),
    ],
    [
      'ppt/slide1.xml',
      createPptx([
        { shapes: createShape('<a:pPr lvl="1"/><a:r><a:rPr sz="900"/><a:t>a</a:t></a:r>') },
      ]),
    ],
  ])('in %s is translated or refused with a known code', async (partName, source) => {
    const xml = await readZipEntry(await source, partName);
    const positions = [...xml.matchAll(/(?<=(?<!xmlns(?::\w+)?)=")[^"]*|<[\w:]+[^<>]*\/>/g)];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...positions),
        attributeValues,
        async ({ index, 0: match }, value) => {
          const mutated =
            xml.slice(0, index) +
            (match.startsWith('<') ? '' : value) +
            xml.slice(index + match.length);
          const error = await translateOfficeFile(replaceEntry(source, partName, mutated), {
            language: 'ar',
          }).then(
            () => null,
            (reason: unknown) => reason,
          );
          expect(error === null || error instanceof AppError).toBe(true);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});
