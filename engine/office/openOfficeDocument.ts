import type { Block } from '../../src/domain/blocks';
import { classifyDirection } from '../../src/domain/direction';
import type { DocumentFormat, DocumentInfo, ReadPage } from '../../src/domain/engine/documentApi';
import { AppError } from '../../src/domain/errors';
import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';
import { readPicture } from './drawing/pictures';
import { readWorkbook } from './excel/workbook';
import type { OfficeContent, OfficePage, TextUnit } from './officeContent';
import { OfficePackage } from './package/officePackage';
import { getContentType, readPart, readRelationships, type Part } from './package/relationships';
import { readPresentation } from './powerpoint/presentation';
import { readWordDocument } from './word/wordDocument';
import { writeTranslation } from './writeTranslation';

export { rejectCompoundFile } from './compoundFile';

interface OfficeFormat {
  format: DocumentFormat;
  /** Extensions for templates, slideshows and files with macros start like the format's. */
  extensionPrefixes: { document: string; template: string };
  readContent(mainPart: Part): OfficeContent;
}

/** By the root element of the main part. */
const OFFICE_FORMATS = new Map<string, OfficeFormat>([
  [
    'w:document',
    {
      format: 'docx',
      extensionPrefixes: { document: 'doc', template: 'dot' },
      readContent: readWordDocument,
    },
  ],
  [
    'x:workbook',
    {
      format: 'xlsx',
      extensionPrefixes: { document: 'xls', template: 'xlt' },
      readContent: readWorkbook,
    },
  ],
  [
    'p:presentation',
    {
      format: 'pptx',
      extensionPrefixes: { document: 'ppt', template: 'pot' },
      readContent: readPresentation,
    },
  ],
]);

function findMainPartName(officePackage: OfficePackage): string {
  const relationships = readRelationships(officePackage, '');
  const partName = relationships.find(({ type }) => type === 'officeDocument')?.target;
  if (relationships.length === 0 || (partName && !officePackage.hasPart(partName))) {
    throw new AppError('damaged_file', `The main part partName=${partName} does not exist`);
  }
  if (!partName || !officePackage.isXmlPart(partName)) {
    throw new AppError('unsupported_type', 'The package has no main XML part');
  }
  return partName;
}

function getFileExtension({ extensionPrefixes }: OfficeFormat, mainPart: Part): string {
  const contentType = getContentType(mainPart.officePackage, mainPart.name) ?? '';
  const suffix = /macroEnabled/i.test(contentType) ? 'm' : 'x';
  if (/slideshow/i.test(contentType)) return `pps${suffix}`;
  return extensionPrefixes[/template/i.test(contentType) ? 'template' : 'document'] + suffix;
}

function toBlock(unit: TextUnit, index: number): Block {
  const { text, codes } = unit.richText;
  return {
    anchor: String(index),
    text,
    codes,
    kind: unit.kind,
    bbox: unit.bbox ?? null,
    geometry: null,
    tableRef: unit.tableRef ?? null,
    direction: classifyDirection(text),
    style: unit.style,
    ocrSource: 'native',
    confidence: null,
    isTranslatable: unit.writeTranslation !== undefined,
    continuesPrevious: false,
  };
}

function readPage(pages: OfficePage[], pageIndex: number): ReadPage {
  const page = pages[pageIndex];
  if (!page) {
    throw new AppError('invalid_page_range', `pageIndex=${pageIndex} is not below ${pages.length}`);
  }
  const blocks = page.units.map(toBlock);
  return { pageIndex, blocks, figures: page.figures, layout: null, needsOcr: false };
}

interface ParsedFile {
  info: DocumentInfo;
  mainPart: Part;
  officeContent: OfficeContent;
}

function parseFile(officePackage: OfficePackage): ParsedFile {
  const mainPart = readPart(officePackage, findMainPartName(officePackage));
  const officeFormat = OFFICE_FORMATS.get(mainPart.root.name);
  if (!officeFormat) {
    throw new AppError('unsupported_type', `The main part has root=${mainPart.root.name}`);
  }
  const officeContent = officeFormat.readContent(mainPart);
  const info = {
    format: officeFormat.format,
    fileExtension: getFileExtension(officeFormat, mainPart),
    pages: officeContent.pages.map(({ width, height, label }) => ({ width, height, label })),
    hasTrackedChanges: officeContent.hasTrackedChanges,
    sheetCount: officeContent.sheetCount,
  };
  return { info, mainPart, officeContent };
}

export async function openOfficeDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
): Promise<OpenedDocument> {
  const officePackage = await OfficePackage.open(bytes);
  let parsedFile: ParsedFile | undefined;
  const getParsedFile = (): ParsedFile => (parsedFile ??= parseFile(officePackage.reopen()));
  return {
    info: getParsedFile().info,
    bytes,
    readPages: async (pageIndexes) =>
      pageIndexes.map((pageIndex) => readPage(getParsedFile().officeContent.pages, pageIndex)),
    readFigure: (anchor) => readPicture(runtime, officePackage, anchor),
    async writeTranslation(translation, context) {
      const editedFile = getParsedFile();
      // Writing edits the trees, so they are released, and the next call parses the file again.
      parsedFile = undefined;
      return writeTranslation(runtime, editedFile, translation, context);
    },
  };
}
